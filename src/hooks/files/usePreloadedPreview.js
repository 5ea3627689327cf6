import { getDisplayedFile } from '../../domain/documentFile';
import { useLoadState } from '../useRecords';
import { useImageUri } from './useImageUri';
import { useIsFileCached } from './useIsFileCached';

/**
 * Decrypts the preview of a cached `document` into memory, so that the viewer's first frame has it.
 * It waits for the documents to load, which keeps that work away from the first row.
 */
export function usePreloadedPreview(document) {
  const { fileKey, previewKey } = getDisplayedFile(document) ?? {};
  const isLoaded = useLoadState('document') === 'loaded';
  const isCached = useIsFileCached(fileKey);
  useImageUri(isLoaded && isCached ? previewKey : null);
}
