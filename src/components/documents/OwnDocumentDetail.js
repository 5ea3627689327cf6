import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import Button from '../common/Button';
import Card from '../common/Card';
import OwnerComments from '../sharing/OwnerComments';
import ReplacedFileNotice from '../sharing/ReplacedFileNotice';
import ShareSheet from '../sharing/ShareSheet';
import ShareStatusRow from '../sharing/ShareStatusRow';
import DeleteDocumentDialog from './DeleteDocumentDialog';
import DocumentDetailScreen from './DocumentDetailScreen';
import ExpiryReminderRow from './ExpiryReminderRow';
import LinkedItems from './LinkedItems';

export default function OwnDocumentDetail({ document }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const hasIcons = !useIsNarrow();
  const [isSharing, setIsSharing] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const openForm = () => router.navigate(`/document/form?id=${document.id}`);

  return (
    <DocumentDetailScreen
      document={document}
      notice={<ReplacedFileNotice document={document} />}
      footer={
        <>
          <Button
            variant="danger"
            label={t('common.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
          <Button
            variant="secondary"
            icon={hasIcons ? 'create-outline' : undefined}
            label={t('common.edit')}
            onPress={openForm}
          />
          <Button
            icon={hasIcons ? 'share-outline' : undefined}
            label={t('common.share')}
            onPress={() => setIsSharing(true)}
            style={hasIcons && styles.shareButton}
          />
        </>
      }
    >
      <Card>
        <ExpiryReminderRow document={document} onPress={openForm} />
        <ShareStatusRow document={document} onPress={() => setIsSharing(true)} />
      </Card>
      <OwnerComments document={document} />
      <LinkedItems documentId={document.id} />
      <ShareSheet document={document} isOpen={isSharing} onClose={() => setIsSharing(false)} />
      <DeleteDocumentDialog
        document={document}
        isOpen={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
        onConfirm={goBack}
      />
    </DocumentDetailScreen>
  );
}

const styles = StyleSheet.create({
  shareButton: { flexGrow: 1.6 },
});
