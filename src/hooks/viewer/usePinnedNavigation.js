import { useRouter } from 'expo-router';
import { usePinnedDocuments } from '../documents/usePinnedDocuments';
import { useServices } from '../useServices';

/** Returns the position of document `id` among the pinned ones (-1 if unpinned) and its neighbours. */
export function usePinnedNavigation(id) {
  const router = useRouter();
  const { haptics } = useServices();
  const documents = usePinnedDocuments();
  const index = documents.findIndex((document) => document.id === id);
  const count = documents.length;
  const hasNeighbours = index !== -1 && count > 1;

  // The order wraps around, so that one thumb reaches every document in one direction.
  const getNeighbour = (step) => (hasNeighbours ? documents[(index + step + count) % count] : null);

  function showNeighbour(step) {
    if (!hasNeighbours) return;
    haptics.playSelection();
    router.setParams({ id: getNeighbour(step).id });
  }

  return { index, count, nextDocument: getNeighbour(1), showNeighbour };
}
