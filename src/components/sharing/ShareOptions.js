import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShares } from '../../hooks/sharing/useShares';
import { useIsOnline } from '../../hooks/useIsOnline';
import ErrorNotice from '../common/ErrorNotice';
import ListSkeleton from '../common/ListSkeleton';
import Notice from '../common/Notice';
import SegmentedControl from '../common/SegmentedControl';
import PrivateSharing from './PrivateSharing';
import PublicSharing from './PublicSharing';

/** The content of the share sheet. It always opens on Private. */
export default function ShareOptions({ document, grantForm }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { shares, error, refetch } = useShares(document);
  const [mode, setMode] = useState('private');
  // Until a replacement has uploaded, others would get a file that the owner no longer sees.
  const isUploading = !document.fileKey || Boolean(document.local.upload);
  const isDisabled = !isOnline || isUploading;

  return (
    <>
      <SegmentedControl
        label={t('sharing.sheet.mode')}
        options={[
          { value: 'private', label: t('sharing.sheet.private'), icon: 'lock-closed-outline' },
          { value: 'public', label: t('sharing.sheet.public'), icon: 'link-outline' },
        ]}
        value={mode}
        onChange={setMode}
      />
      {isDisabled && (
        <Notice
          tone="info"
          icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
          title={t(isOnline ? 'sharing.sheet.uploadingTitle' : 'sharing.sheet.offlineTitle')}
          message={t(isOnline ? 'sharing.sheet.uploadingMessage' : 'sharing.sheet.offlineMessage')}
        />
      )}
      {mode === 'private' ? (
        <PrivateSharing
          document={document}
          shares={shares}
          form={grantForm}
          isDisabled={isDisabled}
        />
      ) : (
        <PublicSharing document={document} links={shares?.links ?? []} isDisabled={isDisabled} />
      )}
      {isOnline && !shares && !error && <ListSkeleton rowCount={1} />}
      {isOnline && (
        <ErrorNotice title={t('sharing.sheet.loadFailedTitle')} error={error} onRetry={refetch} />
      )}
    </>
  );
}
