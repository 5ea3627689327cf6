import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { collectTags } from '../../domain/tags';
import { useRecords } from '../../hooks/useRecords';
import ChipRow from '../common/ChipRow';
import ControlledTextField from '../common/ControlledTextField';
import Field from '../common/Field';
import TagInput from '../common/TagInput';

export const OPTIONAL_FIELD_NAMES = ['folderId', 'tags', 'docNumber', 'notes'];

export default function OptionalFields({ control, folderNames, onChooseFolder }) {
  const { t } = useTranslation();
  const documents = useRecords('document');
  const knownTags = useMemo(() => collectTags(documents), [documents]);
  const { field: folderId } = useController({ control, name: 'folderId' });
  const tags = useController({ control, name: 'tags' });

  return (
    <>
      <Field label={t('documents.form.folder')}>
        <ChipRow
          label={t('documents.form.folder')}
          options={[...folderNames].map(([value, label]) => ({ value, label }))}
          value={folderId.value}
          onChange={(value) => {
            folderId.onChange(value);
            onChooseFolder();
          }}
        />
      </Field>
      <TagInput
        value={tags.field.value}
        onChange={tags.field.onChange}
        knownTags={knownTags}
        error={tags.fieldState.error?.message}
      />
      <ControlledTextField
        control={control}
        name="docNumber"
        label={t('documents.form.number')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
      />
      <ControlledTextField
        control={control}
        name="notes"
        multiline
        label={t('documents.fields.notes')}
        placeholder={t('documents.form.notesPlaceholder')}
      />
    </>
  );
}
