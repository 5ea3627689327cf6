import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatTags } from '../../domain/tags';
import { useFormat } from '../../hooks/useFormat';
import { sizes, spacing } from '../../theme';
import Icon from '../common/Icon';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import NoteTagsForm from './NoteTagsForm';

/** The note's tags, which open their sheet, and whether the draft is saved. */
export default function NoteMetadataRow({ editor, note, hasError }) {
  const { t } = useTranslation();
  const format = useFormat();
  const tags = useStore(editor.store, (state) => state.metadata.tags);
  const isDirty = useStore(editor.store, (state) => state.isDirty);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const tagsText = formatTags(tags);
  const closeSheet = () => setIsSheetOpen(false);

  const openSheet = () => setIsSheetOpen(true);

  function getStatusText() {
    if (hasError) {
      return t('notes.editor.unsaved');
    }
    if (isDirty) {
      return t('notes.editor.saving');
    }
    return note
      ? t('notes.editor.saved', { time: format.formatInstant(note.updatedAt) })
      : t('notes.editor.newNote');
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={
          tagsText ? t('notes.editor.editTags', { tags: tagsText }) : t('notes.editor.addTags')
        }
        onPress={openSheet}
        style={styles.tags}
      >
        <Icon name="pricetag-outline" size={sizes.iconSmall} color="accent" />
        <Text variant="bodySmall" color="accent" numberOfLines={2} style={styles.shrinkable}>
          {tagsText || t('notes.editor.addTags')}
        </Text>
      </Touchable>
      <Text
        variant="caption"
        color={hasError ? 'danger' : 'textSecondary'}
        align="right"
        style={styles.status}
      >
        {getStatusText()}
      </Text>
      <Sheet isOpen={isSheetOpen} title={t('notes.editor.tagsTitle')} onClose={closeSheet}>
        <NoteTagsForm
          initialTags={tags}
          onChange={(nextTags) => editor.setMetadata({ tags: nextTags })}
          onDone={closeSheet}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tags: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.chipGap,
    minHeight: sizes.minTouchTargetSize,
  },
  shrinkable: { flexShrink: 1 },
  status: { maxWidth: '60%' },
});
