import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNoteSummary } from '../../hooks/notes/useNoteSummary';
import { sizes, spacing } from '../../theme';
import BadgeRow from '../common/BadgeRow';
import GroupedRow from '../common/GroupedRow';
import IconTile from '../common/IconTile';
import SwipeableRow from '../common/SwipeableRow';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

function NoteRow({ note, isFirst, isLast, actions }) {
  const { t } = useTranslation();
  const { title, preview, date, tagsText, badges, label } = useNoteSummary(note);
  const swipeActions = [
    {
      name: 'togglePin',
      label: t(note.pinnedAt ? 'common.unpin' : 'common.pin'),
      icon: note.pinnedAt ? 'bookmark' : 'bookmark-outline',
      tone: 'accent',
      onPress: () => actions.togglePin(note),
    },
    {
      name: 'delete',
      label: t('common.delete'),
      icon: 'trash-outline',
      tone: 'danger',
      onPress: () => actions.deleteNote(note),
    },
  ];

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast} dividerInset={spacing.lg}>
      <SwipeableRow recyclingKey={note.id} actions={swipeActions}>
        {(accessibilityProps) => (
          <Touchable
            feedback="highlight"
            testID="note-row"
            aria-label={label}
            onPress={() => actions.openNote(note)}
            style={styles.row}
            {...accessibilityProps}
          >
            <View style={styles.texts}>
              <View style={styles.heading}>
                <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
                  {title}
                </Text>
                <Text variant="bodySmall" color="accent" numberOfLines={1} style={styles.tags}>
                  {tagsText}
                </Text>
              </View>
              <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
                {`${date} · ${preview}`}
              </Text>
              <BadgeRow badges={badges} />
            </View>
            {note.locked && <IconTile isSmall icon="lock-closed" tone="accent" />}
          </Touchable>
        )}
      </SwipeableRow>
    </GroupedRow>
  );
}

export default memo(NoteRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.listRowHeight,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.rowPadding,
  },
  texts: { flex: 1, gap: spacing.xs / 2 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flexShrink: 1 },
  tags: { flexShrink: 0, maxWidth: '40%' },
});
