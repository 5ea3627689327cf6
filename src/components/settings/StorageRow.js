import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStorageUsage } from '../../hooks/settings/useStorageUsage';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import Button from '../common/Button';
import ConfirmDialog from '../common/ConfirmDialog';
import ListRow from '../common/ListRow';

export default function StorageRow() {
  const { t } = useTranslation();
  const { formatFileSize } = useFormat();
  const { files } = useServices();
  const { showToast, showErrorToast } = useToast();
  const { data: usage, isError, refetch } = useStorageUsage();
  const [isConfirming, setIsConfirming] = useState(false);

  async function clearStorage() {
    setIsConfirming(false);
    try {
      await files.clearCache();
      showToast(t('settings.storage.cleared'));
    } catch (error) {
      showErrorToast(error);
    }
    await refetch();
  }

  const subtitle = usage
    ? t('settings.storage.used', { size: formatFileSize(usage.totalBytes) })
    : t(isError ? 'settings.storage.unknown' : 'common.loading');
  return (
    <>
      <ListRow
        hasDivider
        icon="server-outline"
        tone="success"
        title={t('settings.storage.title')}
        subtitle={subtitle}
        isTrailingInteractive
        trailing={
          <Button
            isSmall
            variant="tinted"
            label={t('common.clear')}
            aria-label={t('settings.storage.clearLabel')}
            disabled={!usage?.clearableBytes}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmDialog
        isOpen={isConfirming}
        icon="server-outline"
        title={t('settings.storage.confirmTitle')}
        message={t('settings.storage.confirmMessage')}
        confirmLabel={t('common.clear')}
        onConfirm={clearStorage}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
