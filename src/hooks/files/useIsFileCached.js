import { useStore } from 'zustand';
import { useServices } from '../useServices';

/** Returns whether `fileKey` is cached, or undefined until the cache has checked or changed it. */
export function useIsFileCached(fileKey) {
  const { files } = useServices();
  return useStore(files.cacheStore, (state) => state.presence[fileKey]);
}
