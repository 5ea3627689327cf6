import { useEffect, useState } from 'react';
import { reportStorageError } from '../../services/errorReporting';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

/** Returns the data URI of the thumbnail `imageKey`, or null while it is unavailable. */
export function useImageUri(imageKey) {
  const { files, errorReporter } = useServices();
  const isOnline = useIsOnline();
  // The key is part of the state because a list recycles one component for many documents.
  const [image, setImage] = useState(null);
  const uri = image && image.imageKey === imageKey ? image.uri : files.getLoadedImageUri(imageKey);
  const isLoaded = uri !== null;

  useEffect(() => {
    if (!imageKey || isLoaded) {
      return undefined;
    }
    const controller = new AbortController();
    files.loadImageUri(imageKey, controller.signal).then(
      (loadedUri) => !controller.signal.aborted && setImage({ imageKey, uri: loadedUri }),
      (error) => reportStorageError(errorReporter, error),
    );
    return () => controller.abort();
  }, [files, errorReporter, imageKey, isLoaded, isOnline]);

  return uri;
}
