import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { collectTags } from '../../domain/tags';
import { useRecords } from '../../hooks/useRecords';
import ControlledTextField from '../common/ControlledTextField';
import TagInput from '../common/TagInput';

export default function ItemExtraFields({ control }) {
  const { t } = useTranslation();
  const items = useRecords('item');
  const knownTags = useMemo(() => collectTags(items), [items]);
  const { field, fieldState } = useController({ control, name: 'tags' });

  return (
    <>
      <ControlledTextField
        multiline
        control={control}
        name="description"
        label={t('tasks.form.description')}
        placeholder={t('tasks.form.descriptionPlaceholder')}
      />
      <TagInput
        value={field.value}
        onChange={field.onChange}
        knownTags={knownTags}
        error={fieldState.error?.message}
      />
    </>
  );
}
