import NotFoundState from '../src/components/common/NotFoundState';
import ScrollScreen from '../src/components/common/ScrollScreen';
import StackHeader from '../src/components/common/StackHeader';

export default function NotFoundScreen() {
  return (
    <ScrollScreen header={<StackHeader />}>
      <NotFoundState />
    </ScrollScreen>
  );
}
