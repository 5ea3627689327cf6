import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getUploadStatus } from '../../domain/documentFile';
import { getPinnedAt, isSharedDocument } from '../../domain/documentList';
import { useTogglePin } from '../../hooks/documents/useTogglePin';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import ActionSheet from '../common/ActionSheet';
import DeleteDocumentDialog from './DeleteDocumentDialog';

/** The menu of a long-pressed row or pinned card. */
export default function DocumentActionSheet({ document, isOpen, onClose }) {
  const { t } = useTranslation();
  const { uploads } = useServices();
  const { showErrorToast } = useToast();
  const togglePin = useTogglePin();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isPinned = getPinnedAt(document) !== null;
  const isOwner = !isSharedDocument(document);

  const actions = [
    {
      label: t(isPinned ? 'common.unpin' : 'common.pin'),
      icon: isPinned ? 'bookmark' : 'bookmark-outline',
      onPress: () => togglePin(document),
    },
    getUploadStatus(document) === 'failed' && {
      label: t('documents.actions.retryUpload'),
      icon: 'cloud-upload-outline',
      onPress: () => uploads.retry(document).catch(showErrorToast),
    },
    {
      label: t('documents.actions.details'),
      icon: 'information-circle-outline',
      onPress: () => router.navigate(`/document/${document.id}`),
    },
    isOwner && {
      label: t('common.edit'),
      icon: 'create-outline',
      onPress: () => router.navigate(`/document/form?id=${document.id}`),
    },
    isOwner && {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => setIsConfirmingDeletion(true),
    },
  ].filter(Boolean);

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={document.title}
        subtitle={t(`documents.types.${document.type}`)}
        actions={actions}
      />
      <DeleteDocumentDialog
        document={document}
        isOpen={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}
