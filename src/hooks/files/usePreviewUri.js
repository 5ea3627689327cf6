import { useEffect, useEffectEvent, useState } from 'react';
import { getDisplayedFile } from '../../domain/documentFile';
import { reportStorageError } from '../../services/errorReporting';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';
import { useIsFileCached } from './useIsFileCached';

/** Returns the data URI of the preview of `document`, or null while there is none. */
export function usePreviewUri(document) {
  const { files, errorReporter } = useServices();
  const isOnline = useIsOnline();
  const { fileKey, previewKey } = getDisplayedFile(document) ?? {};
  const isPreviewCached = useIsFileCached(previewKey);
  const isFileCached = useIsFileCached(fileKey);
  const [preview, setPreview] = useState(null);
  const readPreviewUri = useEffectEvent(() => files.readPreviewUri(document));

  // A reconnect or a successful download is the moment to try a missing preview again.
  useEffect(() => {
    let isCurrent = true;
    readPreviewUri().then(
      (uri) => isCurrent && setPreview({ previewKey, uri }),
      (error) => reportStorageError(errorReporter, error),
    );
    return () => {
      isCurrent = false;
    };
  }, [errorReporter, previewKey, isOnline, isPreviewCached, isFileCached]);

  const isCurrentPreview = preview !== null && preview.previewKey === previewKey;
  return isCurrentPreview ? preview.uri : files.getLoadedImageUri(previewKey);
}
