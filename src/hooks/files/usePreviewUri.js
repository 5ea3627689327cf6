import { useEffect, useEffectEvent, useState } from 'react';
import { getDisplayedFile } from '../../domain/documentFile';
import { reportUnexpectedError } from '../../services/files/reportUnexpectedError';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';
import { useIsFileCached } from './useIsFileCached';

/** Returns the data URI of the preview of `document`, or null while there is none. */
export function usePreviewUri(document) {
  const { files, errorReporter } = useServices();
  const isOnline = useIsOnline();
  const previewKey = getDisplayedFile(document)?.previewKey;
  const isCached = useIsFileCached(previewKey);
  const [preview, setPreview] = useState(null);
  const readPreviewUri = useEffectEvent(() => files.readPreviewUri(document));

  // A reconnect or a background download can make a missing preview available.
  useEffect(() => {
    let isCurrent = true;
    readPreviewUri().then(
      (uri) => isCurrent && setPreview({ previewKey, uri }),
      (error) => reportUnexpectedError(errorReporter, error),
    );
    return () => {
      isCurrent = false;
    };
  }, [errorReporter, previewKey, isOnline, isCached]);

  const isCurrentPreview = preview !== null && preview.previewKey === previewKey;
  return isCurrentPreview ? preview.uri : files.getLoadedImageUri(previewKey);
}
