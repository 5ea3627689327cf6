import { useRecyclingState } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import GroupedRow from '../common/GroupedRow';
import SwipeableRow from '../common/SwipeableRow';
import Touchable from '../common/Touchable';
import DateTile from './DateTile';
import ItemRowContent from './ItemRowContent';
import TaskCheckbox from './TaskCheckbox';
import { useItemRowSummary } from './useItemRowSummary';

const CHECKBOX_COLUMN_WIDTH = 54;

function ItemRow({ item, occurrence, status, isFirst, isLast, actions, acceptTap }) {
  const { t } = useTranslation();
  const summary = useItemRowSummary({ item, occurrence, status });
  // The checkbox shows its new state while the change is still being stored.
  const [isToggling, setIsToggling] = useRecyclingState(false, [item.id, occurrence, status]);
  const isTask = item.kind === 'task';
  const isDone = status === 'done';
  const isChecked = isDone !== isToggling;

  async function toggleDone() {
    if (!acceptTap()) {
      return;
    }
    setIsToggling(true);
    await actions.setTaskDone(item, occurrence, !isDone);
    setIsToggling(false);
  }

  const deleteAction = {
    name: 'delete',
    label: t('common.delete'),
    icon: 'trash-outline',
    tone: 'danger',
    onPress: () => actions.deleteItem(item),
  };

  return (
    <GroupedRow
      isFirst={isFirst}
      isLast={isLast}
      dividerInset={isTask ? CHECKBOX_COLUMN_WIDTH : undefined}
    >
      <SwipeableRow recyclingKey={item.id} actions={[deleteAction]}>
        {(accessibilityProps) => (
          <View>
            <Touchable
              feedback="highlight"
              aria-label={summary.label}
              onPress={() => router.navigate(`/item/${item.id}`)}
              style={[styles.row, isTask && styles.taskRow]}
              {...accessibilityProps}
            >
              {!isTask && <DateTile date={occurrence} isMuted={status === 'past'} />}
              <ItemRowContent
                title={item.title}
                summary={summary}
                isMuted={isChecked || status === 'past'}
                isStruck={isChecked}
              />
            </Touchable>
            {isTask && (
              <TaskCheckbox
                label={t(isDone ? 'tasks.row.reopen' : 'tasks.row.complete', { title: item.title })}
                isChecked={isChecked}
                isOverdue={status === 'overdue'}
                onPress={toggleDone}
                style={styles.checkbox}
              />
            )}
          </View>
        )}
      </SwipeableRow>
    </GroupedRow>
  );
}

export default memo(ItemRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.taskRowHeight,
    paddingVertical: spacing.sm + 2,
    paddingLeft: spacing.md,
    paddingRight: spacing.rowPadding,
  },
  taskRow: { paddingLeft: CHECKBOX_COLUMN_WIDTH },
  checkbox: { position: 'absolute', top: 0, bottom: 0, left: 0, width: CHECKBOX_COLUMN_WIDTH },
});
