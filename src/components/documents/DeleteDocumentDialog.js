import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import ConfirmDialog from '../common/ConfirmDialog';

/** `onConfirm` runs before the deletion, so a screen can leave while it still has its document. */
export default function DeleteDocumentDialog({ document, isOpen, onClose, onConfirm }) {
  const { t } = useTranslation();
  const { records, haptics } = useServices();
  const { showToast, showErrorToast } = useToast();

  async function deleteDocument() {
    onClose();
    onConfirm?.();
    try {
      await records.deleteRecord('document', document.id);
      haptics.playWarning();
      showToast(t('documents.delete.done'));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      isDestructive
      icon="trash-outline"
      title={t('documents.delete.title', { title: document.title })}
      message={t('documents.delete.message')}
      confirmLabel={t('documents.delete.confirm')}
      onConfirm={deleteDocument}
      onCancel={onClose}
    />
  );
}
