import { useTranslation } from 'react-i18next';
import { getUploadStatus } from '../../domain/documentFile';
import { useSync } from '../useSync';

const BADGE_STYLES = {
  failed: { key: 'failed', icon: 'alert-circle', tone: 'danger' },
  rejected: { key: 'notSynced', icon: 'alert-circle', tone: 'danger' },
  uploading: { key: 'uploading', icon: 'cloud-upload', tone: 'info' },
  waiting: { key: 'waiting', icon: 'cloud-offline', tone: 'neutral' },
  delayed: { key: 'notSynced', icon: 'cloud-offline', tone: 'neutral' },
};

function getTransferState(document, syncStatus) {
  const uploadStatus = getUploadStatus(document);
  if (uploadStatus === 'failed') {
    return 'failed';
  }
  if (document.syncError) {
    return 'rejected';
  }
  if (uploadStatus === 'uploading') {
    return syncStatus === 'offline' ? 'waiting' : 'uploading';
  }
  // A change that is on its way gets no badge, which would flash after every edit.
  const isDelayed = document.isPending && (syncStatus === 'offline' || syncStatus === 'failed');
  return isDelayed ? 'delayed' : null;
}

/** Returns the Badge props for the upload or sync state of `document`, or null when it has none. */
export function useTransferBadge(document) {
  const { t } = useTranslation();
  const transferState = useSync(({ status }) => getTransferState(document, status));
  if (transferState === null) {
    return null;
  }
  const { key, icon, tone } = BADGE_STYLES[transferState];
  return { label: t(`documents.status.${key}`), icon, tone };
}
