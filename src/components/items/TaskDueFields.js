import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isRepeating } from '../../domain/recurrence';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import ColumnPair from '../common/ColumnPair';
import Text from '../common/Text';
import ScheduleButton from './ScheduleButton';

export default function TaskDueFields({ draft, onOpenPicker }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { start, allDay } = draft;

  function renderCell({ mode, caption, label, value, placeholder }) {
    return (
      <ScheduleButton
        label={label}
        value={value ?? placeholder}
        onPress={() => onOpenPicker('start', mode)}
        style={styles.cell}
      >
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        <Text variant="title" color={value ? 'textPrimary' : 'textSecondary'}>
          {value ?? placeholder}
        </Text>
      </ScheduleButton>
    );
  }

  return (
    <ColumnPair
      left={renderCell({
        mode: 'date',
        caption: t(isRepeating(draft) ? 'tasks.form.firstDue' : 'tasks.form.due'),
        label: t('tasks.form.dueDate'),
        value: start && format.formatRelativeDate(start, { hasWeekday: true }),
        placeholder: t('tasks.noDate'),
      })}
      right={renderCell({
        mode: 'time',
        caption: t('tasks.form.time'),
        label: t('tasks.form.dueTime'),
        value: start && !allDay ? format.formatTime(start) : null,
        placeholder: t('tasks.form.anyTime'),
      })}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, justifyContent: 'flex-start', paddingVertical: spacing.md },
});
