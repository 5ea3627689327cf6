import ListSkeleton from './ListSkeleton';
import MissingRecordState from './MissingRecordState';
import ScrollScreen from './ScrollScreen';
import StackHeader from './StackHeader';

/** The screen of a record that is not in the store. `stateProps` go to `MissingRecordState`. */
export default function MissingRecord({ headerTitle, ...stateProps }) {
  return (
    <ScrollScreen header={<StackHeader title={headerTitle} />}>
      <MissingRecordState {...stateProps} loadingIndicator={<ListSkeleton rowCount={4} />} />
    </ScrollScreen>
  );
}
