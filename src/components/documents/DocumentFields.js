import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getDefaultFolderId } from '../../domain/folders';
import { DOCUMENT_TYPES } from '../../domain/schemas/document';
import ChipRow from '../common/ChipRow';
import ControlledTextField from '../common/ControlledTextField';
import Disclosure from '../common/Disclosure';
import Field from '../common/Field';
import FileField from '../files/FileField';
import ExpiryFields from './ExpiryFields';
import OptionalFields, { OPTIONAL_FIELD_NAMES } from './OptionalFields';

/** The folder follows the type unless `isFolderPreset` is set or the user chooses a folder. */
export default function DocumentFields({
  form,
  document,
  folderNames,
  isFolderPreset,
  onDraft,
  onBusyChange,
}) {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const { errors } = useFormState({ control, name: OPTIONAL_FIELD_NAMES });
  const fileParts = useController({ control, name: 'fileParts' });
  const { field: type } = useController({ control, name: 'type' });
  const [isExpanded, setIsExpanded] = useState(Boolean(document));
  const [isFolderChosen, setIsFolderChosen] = useState(isFolderPreset);
  const hasOptionalError = OPTIONAL_FIELD_NAMES.some((name) => errors[name]);

  function suggestTitle(title) {
    if (getValues('title').trim() === '') {
      setValue('title', title, { shouldDirty: true, shouldValidate: true });
      onDraft(getValues());
    }
  }

  function changeFileParts(parts) {
    fileParts.field.onChange(parts);
    onDraft(getValues());
  }

  function changeType(nextType) {
    type.onChange(nextType);
    if (!isFolderChosen) {
      setValue('folderId', getDefaultFolderId(nextType), { shouldDirty: true });
    }
  }

  return (
    <>
      <ControlledTextField
        control={control}
        name="title"
        label={t('documents.fields.title')}
        hint={t('common.required')}
        placeholder={t('documents.form.titlePlaceholder')}
        returnKeyType="done"
      />
      <FileField
        value={fileParts.field.value}
        onChange={changeFileParts}
        onSuggestTitle={suggestTitle}
        onBeforePick={() => onDraft(getValues())}
        onBusyChange={onBusyChange}
        currentDocument={document}
        error={fileParts.fieldState.error?.message}
      />
      <Field label={t('documents.fields.type')}>
        <ChipRow
          label={t('documents.fields.type')}
          options={DOCUMENT_TYPES.map((value) => ({ value, label: t(`documents.types.${value}`) }))}
          value={type.value}
          onChange={changeType}
        />
      </Field>
      <ExpiryFields control={control} />
      <Disclosure
        title={t('documents.form.more')}
        icon="folder-outline"
        isOpen={isExpanded || hasOptionalError}
        onToggle={() => setIsExpanded(!isExpanded)}
      >
        <OptionalFields
          control={control}
          folderNames={folderNames}
          onChooseFolder={() => setIsFolderChosen(true)}
        />
      </Disclosure>
    </>
  );
}
