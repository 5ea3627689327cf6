import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { getDisplayedFile } from '../../domain/documentFile';
import { isTransientError } from '../../domain/errors';
import { reportStorageError } from '../../services/errorReporting';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';
import { useIsFileCached } from './useIsFileCached';

function getMissingReason({ document, fileKey, error, isOnline }) {
  if (!fileKey) {
    return 'not-uploaded';
  }
  if (document.local.upload) {
    return 'file-corrupt';
  }
  if (!isOnline && (!error || isTransientError(error))) {
    return 'offline';
  }
  return error && error.code !== 'offline' ? (error.code ?? 'unknown') : 'not-downloaded';
}

function getStatus({ fileKey, isCached, download }) {
  if (isCached) {
    return 'available';
  }
  if (download && !download.error) {
    return 'downloading';
  }
  return fileKey && isCached === undefined ? 'checking' : 'missing';
}

/**
 * Returns { status, progress, reason, hasPreviousVersion, retry } for the file of `document`.
 * `status` is 'checking', 'available', 'downloading' or 'missing'; `reason` explains the last.
 */
export function useFileState(document) {
  const { files, errorReporter } = useServices();
  const isOnline = useIsOnline();
  const fileKey = getDisplayedFile(document)?.fileKey;
  const isCached = useIsFileCached(fileKey);
  const download = useStore(files.downloadStore, (state) => state.downloads[fileKey]);
  const [keyWithPreviousVersion, setKeyWithPreviousVersion] = useState(null);

  useEffect(() => {
    if (!isCached) {
      files.checkFile(document).then(
        ({ hasPreviousVersion }) => setKeyWithPreviousVersion(hasPreviousVersion ? fileKey : null),
        (error) => reportStorageError(errorReporter, error),
      );
    }
  }, [files, errorReporter, document, fileKey, isCached]);

  // A failure becomes the `reason` of the state.
  const retry = useCallback(
    () => files.downloadFile(document).catch((error) => reportStorageError(errorReporter, error)),
    [files, errorReporter, document],
  );

  const status = getStatus({ fileKey, isCached, download });
  const isMissing = status === 'missing';
  return {
    status,
    progress: download?.progress ?? 0,
    reason: isMissing
      ? getMissingReason({ document, fileKey, error: download?.error, isOnline })
      : null,
    hasPreviousVersion: isMissing && keyWithPreviousVersion === fileKey,
    retry,
  };
}
