import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../domain/limits';
import { tagsSchema } from '../../domain/schemas/fields';
import { addTag, formatTags, suggestTags } from '../../domain/tags';
import { spacing } from '../../theme';
import Chip from './Chip';
import ChipScroller from './ChipScroller';
import TextField from './TextField';

/**
 * Edits a list of tags. The text being typed is already part of `value`, so a form that is saved
 * while this field has focus keeps that tag, or shows its error.
 */
export default function TagInput({ value, onChange, knownTags = [], error }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState({ text: '', tag: null });
  const committedTags = value.filter((tag) => tag !== draft.tag);
  const validationError = tagsSchema.safeParse(value).error?.issues[0].message;
  const suggestions =
    committedTags.length < LIMITS.tagCount ? suggestTags(knownTags, committedTags, draft.text) : [];

  function updateTags(tags, text) {
    const nextValue = addTag(tags, text, knownTags);
    setDraft({ text, tag: nextValue[tags.length] ?? null });
    onChange(nextValue);
  }

  function handleChangeText(text) {
    const parts = text.split(',');
    const draftText = parts.pop();
    updateTags(
      parts.reduce((tags, part) => addTag(tags, part, knownTags), committedTags),
      draftText,
    );
  }

  function commitDraft() {
    if (!validationError) {
      setDraft({ text: '', tag: null });
    }
  }

  return (
    <View style={styles.container}>
      <TextField
        label={t('common.tags')}
        hint={t('common.countOfLimit', { used: value.length, limit: LIMITS.tagCount })}
        error={validationError ?? error}
        icon="pricetag-outline"
        placeholder={t('common.tagInput.placeholder')}
        value={draft.text}
        onChangeText={handleChangeText}
        onSubmitEditing={commitDraft}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
      />
      {committedTags.length > 0 && (
        <View style={styles.selectedTags}>
          {committedTags.map((tag) => (
            <Chip
              key={tag}
              label={formatTags([tag])}
              style={styles.selectedTag}
              onRemove={() =>
                updateTags(
                  committedTags.filter((other) => other !== tag),
                  draft.text,
                )
              }
            />
          ))}
        </View>
      )}
      {suggestions.length > 0 && (
        <ChipScroller>
          {suggestions.map((tag) => (
            <Chip
              key={tag}
              icon="add"
              label={formatTags([tag])}
              aria-label={t('common.tagInput.addNamed', { tag })}
              onPress={() => updateTags([...committedTags, tag], '')}
            />
          ))}
        </ChipScroller>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  selectedTags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.chipGap },
  selectedTag: { maxWidth: '100%' },
});
