import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import ConfirmDialog from '../common/ConfirmDialog';

export default function DeleteDocumentDialog({ document, isOpen, onClose, onDeleted }) {
  const { t } = useTranslation();
  const { records, haptics } = useServices();
  const { showToast, showErrorToast } = useToast();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteDocument() {
    setIsDeleting(true);
    try {
      await records.deleteRecord('document', document.id);
      haptics.playWarning();
      showToast(t('documents.delete.done'));
      onDeleted?.();
    } catch (error) {
      showErrorToast(error);
    }
    setIsDeleting(false);
    onClose();
  }

  return (
    <ConfirmDialog
      isOpen={isOpen}
      isDestructive
      isLoading={isDeleting}
      icon="trash-outline"
      title={t('documents.delete.title', { title: document.title })}
      message={t('documents.delete.message')}
      confirmLabel={t('documents.delete.confirm')}
      onConfirm={deleteDocument}
      onCancel={onClose}
    />
  );
}
