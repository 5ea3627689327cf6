import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createDocumentFormSchema } from '../../domain/documentForm';
import { useDocumentFormSession } from '../../hooks/documents/useDocumentFormSession';
import { useFolderNames } from '../../hooks/documents/useFolderNames';
import { useSaveDocument } from '../../hooks/documents/useSaveDocument';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import FormScreen from '../common/FormScreen';
import StackHeader from '../common/StackHeader';
import { useDiscardPrompt } from '../common/useDiscardPrompt';
import DocumentFields from './DocumentFields';

/** Edits `document`, or adds one when it is null. */
export default function DocumentForm({ document, folderId }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const folderNames = useFolderNames();
  const presetFolderId = folderNames.has(folderId) ? folderId : null;
  const formSession = useDocumentFormSession({ document, folderId: presetFolderId, folderNames });
  const { documentId, isNew, initialValues, values } = formSession;

  const form = useForm({
    defaultValues: values,
    resolver: zodResolver(createDocumentFormSchema({ isFileRequired: isNew })),
  });
  const { isDirty, isSubmitting } = form.formState;
  const isResumed = values !== initialValues;
  const { discardPrompt, allowLeaving } = useDiscardPrompt(isDirty || isResumed);
  const { saveDocument, saveError } = useSaveDocument(formSession, () => {
    allowLeaving();
    router.dismissTo(`/document/${documentId}`);
  });

  return (
    <FormScreen
      header={
        <StackHeader isModal title={t(isNew ? 'documents.add' : 'documents.form.editTitle')} />
      }
      footer={
        <View style={styles.footer}>
          <ErrorNotice title={t('documents.form.saveFailed')} error={saveError} />
          <Button
            label={t('documents.form.save')}
            isLoading={isSubmitting}
            onPress={form.handleSubmit(saveDocument, () => haptics.playWarning())}
          />
        </View>
      }
    >
      <DocumentFields
        form={form}
        document={document}
        folderNames={folderNames}
        isFolderPreset={!isNew || isResumed || presetFolderId !== null}
        onDraft={formSession.saveDraft}
      />
      {discardPrompt}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
