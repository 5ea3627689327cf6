import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { tagsSchema } from '../../domain/schemas/fields';
import { collectTags } from '../../domain/tags';
import { useRecords } from '../../hooks/useRecords';
import Button from '../common/Button';
import TagInput from '../common/TagInput';

/** Edits tags. Every valid state goes to `onChange`, so closing the sheet loses nothing. */
export default function NoteTagsForm({ initialTags, onChange, onDone }) {
  const { t } = useTranslation();
  const notes = useRecords('note');
  // Frozen at mount, so that autosaved prefixes of the typed tag are not suggested.
  const [initialNotes] = useState(notes);
  const knownTags = useMemo(() => collectTags(initialNotes), [initialNotes]);
  const [tags, setTags] = useState(initialTags);

  function changeTags(nextTags) {
    setTags(nextTags);
    const result = tagsSchema.safeParse(nextTags);
    if (result.success) {
      onChange(result.data);
    }
  }

  return (
    <>
      <TagInput value={tags} onChange={changeTags} knownTags={knownTags} />
      <Button
        label={t('common.done')}
        disabled={!tagsSchema.safeParse(tags).success}
        onPress={onDone}
      />
    </>
  );
}
