import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TWO_COLUMN_WIDTH, useIsNarrow } from '../../hooks/useIsNarrow';
import { spacing } from '../../theme';
import SectionHeader from '../common/SectionHeader';
import TabList from '../common/TabList';
import NoteRow from './NoteRow';
import PinnedNoteCard from './PinnedNoteCard';

function addHeading(heading, rows) {
  return rows.length === 0
    ? []
    : [{ key: `heading/${heading}`, type: 'heading', heading }, ...rows];
}

function createRows(notes, isSearching, columnCount) {
  const [pinnedNotes, otherNotes] = partition(notes, (note) => note.pinnedAt && !isSearching);
  const cardRows = chunk(pinnedNotes, columnCount).map((cardNotes) => ({
    key: cardNotes[0].id,
    type: 'cards',
    notes: cardNotes,
  }));
  const noteRows = otherNotes.map((note, index) => ({
    key: note.id,
    type: 'note',
    note,
    isFirst: index === 0,
    isLast: index === otherNotes.length - 1,
  }));
  return [
    ...addHeading('pinned', cardRows),
    ...addHeading(isSearching ? 'results' : 'all', noteRows),
  ];
}

export default function NoteList({ notes, isSearching, actions, placeholder }) {
  const { t } = useTranslation();
  const columnCount = useIsNarrow(MIN_TWO_COLUMN_WIDTH) ? 1 : 2;
  const rows = useMemo(
    () => createRows(notes, isSearching, columnCount),
    [notes, isSearching, columnCount],
  );

  const renderRow = useCallback(
    ({ item: row }) => {
      if (row.type === 'heading') {
        return <SectionHeader title={t(`notes.headings.${row.heading}`)} style={styles.heading} />;
      }
      if (row.type === 'cards') {
        return (
          <View style={styles.cards}>
            {row.notes.map((note) => (
              <PinnedNoteCard key={note.id} note={note} actions={actions} />
            ))}
            {row.notes.length < columnCount && <View style={styles.emptyColumn} />}
          </View>
        );
      }
      return (
        <NoteRow note={row.note} isFirst={row.isFirst} isLast={row.isLast} actions={actions} />
      );
    },
    [actions, columnCount, t],
  );

  return <TabList rows={rows} renderRow={renderRow} placeholder={placeholder} />;
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: spacing.screenGutter + spacing.xs,
    paddingBottom: spacing.sm,
  },
  cards: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.screenGutter,
    paddingBottom: spacing.sectionGap,
  },
  emptyColumn: { flex: 1 },
});
