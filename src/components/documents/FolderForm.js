import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isFolderNameTaken } from '../../domain/folders';
import { folderSchema } from '../../domain/schemas/folder';
import { useServices } from '../../hooks/useServices';
import Button from '../common/Button';
import ControlledTextField from '../common/ControlledTextField';
import ErrorNotice from '../common/ErrorNotice';

/** Renames `folderId`, or creates a folder when it is null. */
export default function FolderForm({ folderId, folderNames, onSaved }) {
  const { t } = useTranslation();
  const { records, crypto } = useServices();
  const [recordId] = useState(() => folderId ?? crypto.createId());
  const [saveError, setSaveError] = useState(null);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: folderNames.get(folderId) ?? '' },
    resolver: zodResolver(
      folderSchema.refine(({ name }) => !isFolderNameTaken(name, recordId, folderNames), {
        path: ['name'],
        error: 'validation.folderNameTaken',
      }),
    ),
  });

  const saveFolder = handleSubmit(async (fields) => {
    try {
      await records.saveRecord('folder', recordId, fields);
      onSaved(recordId);
    } catch (error) {
      setSaveError(error);
    }
  });

  return (
    <>
      <ControlledTextField
        control={control}
        name="name"
        label={t('documents.folders.name')}
        placeholder={t('documents.folders.namePlaceholder')}
        icon="folder-outline"
        autoFocus={folderId === null}
        returnKeyType="done"
        onSubmitEditing={saveFolder}
      />
      <ErrorNotice error={saveError} />
      <Button
        label={t(folderId === null ? 'documents.folders.create' : 'common.save')}
        isLoading={formState.isSubmitting}
        onPress={saveFolder}
      />
    </>
  );
}
