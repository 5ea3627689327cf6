import { useLoadState } from '../../hooks/useRecords';
import ListSkeleton from './ListSkeleton';
import NotFoundState from './NotFoundState';
import ScrollScreen from './ScrollScreen';
import StackHeader from './StackHeader';

/** The screen of a record of `type` that is not in the store: still loading, or deleted. */
export default function MissingRecord({ type, title, message }) {
  const isLoaded = useLoadState(type) === 'loaded';

  return (
    <ScrollScreen header={<StackHeader />}>
      {isLoaded ? <NotFoundState title={title} message={message} /> : <ListSkeleton rowCount={4} />}
    </ScrollScreen>
  );
}
