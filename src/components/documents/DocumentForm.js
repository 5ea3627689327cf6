import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createDocumentFormSchema } from '../../domain/documentForm';
import { useDocumentFormSession } from '../../hooks/documents/useDocumentFormSession';
import { useFolderNames } from '../../hooks/documents/useFolderNames';
import { useSaveDocument } from '../../hooks/documents/useSaveDocument';
import { useServices } from '../../hooks/useServices';
import FormScreen from '../common/FormScreen';
import Notice from '../common/Notice';
import SaveFooter from '../common/SaveFooter';
import StackHeader from '../common/StackHeader';
import { useDiscardPrompt } from '../common/useDiscardPrompt';
import DocumentFields from './DocumentFields';

/** Edits `document`, or adds one when it is null or `isDeleted` is set. */
export default function DocumentForm({ document, isDeleted, folderId }) {
  const { t } = useTranslation();
  const { haptics, fileImporter, errorReporter } = useServices();
  const scrollRef = useRef(null);
  const [isImporting, setIsImporting] = useState(false);
  const folderNames = useFolderNames();
  const presetFolderId = folderNames.has(folderId) ? folderId : null;
  const formSession = useDocumentFormSession({
    document,
    isDeleted,
    folderId: presetFolderId,
    folderNames,
  });
  const { documentId, isNew, initialValues, values } = formSession;

  const form = useForm({
    defaultValues: values,
    resolver: zodResolver(createDocumentFormSchema({ isFileRequired: isNew })),
  });
  const { isDirty, isSubmitting } = form.formState;
  const isResumed = values !== initialValues;
  const { discardPrompt, allowLeaving } = useDiscardPrompt(isDirty || isResumed || isImporting, {
    isSaving: isSubmitting,
    onDiscard: () =>
      fileImporter.discardParts(form.getValues('fileParts')).catch(errorReporter.report),
  });
  const { saveDocument, saveError } = useSaveDocument(formSession, () => {
    allowLeaving();
    router.dismissTo(`/document/${documentId}`);
  });

  // An invalid text field takes focus by itself; the others have to be scrolled into view.
  function revealErrors(errors) {
    haptics.playWarning();
    if (errors.fileParts || errors.expiryDate) {
      scrollRef.current?.scrollTo({ y: 0 });
    } else if (errors.tags) {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <FormScreen
      scrollRef={scrollRef}
      header={
        <StackHeader isModal title={t(isNew ? 'documents.add' : 'documents.form.editTitle')} />
      }
      footer={
        <SaveFooter
          error={saveError}
          label={t(isDeleted ? 'documents.form.saveAsNew' : 'documents.form.save')}
          isLoading={isSubmitting}
          disabled={isImporting}
          onPress={() => form.handleSubmit(saveDocument, revealErrors)()}
        />
      }
    >
      {isDeleted && (
        <Notice
          tone="warning"
          title={t('documents.form.deletedTitle')}
          message={t('documents.form.deletedMessage')}
        />
      )}
      <DocumentFields
        form={form}
        document={isDeleted ? null : document}
        folderNames={folderNames}
        isFolderPreset={!isNew || isResumed || presetFolderId !== null}
        onDraft={formSession.saveDraft}
        onBusyChange={setIsImporting}
      />
      {discardPrompt}
    </FormScreen>
  );
}
