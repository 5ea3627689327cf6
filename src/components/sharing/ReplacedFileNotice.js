import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useNowMs } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import ConfirmDialog from '../common/ConfirmDialog';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';

/** Tells the owner that an editor replaced the file, for as long as it can be restored. */
export default function ReplacedFileNotice({ document }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nowMs = useNowMs();
  const { sharing } = useServices();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => sharing.restorePreviousFile(document),
    onSuccess: () => showToast(t('sharing.replace.restored')),
    onSettled: () => setIsConfirming(false),
  });

  const { previousFile } = document;
  if (!previousFile || Date.parse(previousFile.expiresAt) <= nowMs || document.local.upload) {
    return null;
  }
  const name = previousFile.replacedByName ?? t('sharing.replace.deletedEditor');
  return (
    <>
      <Notice
        tone="info"
        icon="swap-horizontal-outline"
        title={t('sharing.replace.replacedTitle', { name })}
        message={t('sharing.replace.replacedMessage', {
          time: format.formatInstant(previousFile.replacedAt),
          expiryDate: format.formatInstantDate(previousFile.expiresAt),
        })}
        actionLabel={t('sharing.replace.restore')}
        onAction={() => setIsConfirming(true)}
      />
      <ErrorNotice error={error} onRetry={() => mutate()} />
      <ConfirmDialog
        isOpen={isConfirming}
        isLoading={isPending}
        icon="arrow-undo-outline"
        title={t('sharing.replace.restoreTitle')}
        message={t('sharing.replace.restoreMessage')}
        confirmLabel={t('sharing.replace.restoreConfirm')}
        onConfirm={() => mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
