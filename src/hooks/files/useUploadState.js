import { useStore } from 'zustand';
import { getUploadStatus } from '../../domain/documentFile';
import { useServices } from '../useServices';

/** Returns { status, progress, error } for the upload of `document`. */
export function useUploadState(document) {
  const { uploads } = useServices();
  const { upload } = document.local;
  const progress = useStore(uploads.store, (state) => state.progress[upload?.fileKey] ?? 0);
  return { status: getUploadStatus(document), progress, error: upload?.error ?? null };
}
