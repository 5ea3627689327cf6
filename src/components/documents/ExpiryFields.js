import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findFutureReminderDays } from '../../domain/documentForm';
import { EXPIRY_REMINDER_DAYS } from '../../domain/schemas/document';
import { useDocumentReminder } from '../../hooks/documents/useDocumentReminder';
import { useFormat } from '../../hooks/useFormat';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useCurrentTime } from '../../hooks/useNow';
import { spacing } from '../../theme';
import ChipRow from '../common/ChipRow';
import DateField from '../common/DateField';
import Field from '../common/Field';
import Notice from '../common/Notice';
import ReminderStylePicker from '../common/ReminderStylePicker';

const NO_REMINDER = 'none';

/** The issue and expiry dates, and the reminder that depends on them. */
export default function ExpiryFields({ control }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useCurrentTime();
  const isStacked = useIsNarrow();
  const issueDate = useController({ control, name: 'issueDate', rules: { deps: 'expiryDate' } });
  const expiryDate = useController({ control, name: 'expiryDate' });
  const { field: reminderDays } = useController({ control, name: 'expiryReminderDays' });
  const { field: reminderStyle } = useController({ control, name: 'reminderStyle' });
  const reminder = useDocumentReminder({
    expiryDate: expiryDate.field.value,
    expiryReminderDays: reminderDays.value,
  });

  const formatDays = (count) => t('documents.form.reminderDays', { count });
  const reminderOptions = [
    ...EXPIRY_REMINDER_DAYS.map((value) => ({ value, label: formatDays(value) })),
    { value: NO_REMINDER, label: t('common.none') },
  ];

  function getPastMessage() {
    const time = format.formatDateTime(reminder.wallClock);
    const futureDays = findFutureReminderDays(expiryDate.field.value, now);
    return futureDays === null
      ? t('documents.form.reminderPastMessage', { time })
      : t('documents.form.reminderPastAdvice', { time, offset: formatDays(futureDays) });
  }

  return (
    <>
      <View style={isStacked ? styles.stackedDates : styles.dates}>
        {[issueDate, expiryDate].map(({ field, fieldState }) => (
          <View key={field.name} style={!isStacked && styles.date}>
            <DateField
              isClearable
              label={t(`documents.fields.${field.name}`)}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          </View>
        ))}
      </View>
      <Field
        label={t('documents.form.reminder')}
        helpText={expiryDate.field.value ? undefined : t('documents.form.reminderNeedsDate')}
      >
        <ChipRow
          columns={3}
          label={t('documents.form.reminder')}
          options={reminderOptions}
          value={reminderDays.value ?? NO_REMINDER}
          onChange={(value) => reminderDays.onChange(value === NO_REMINDER ? null : value)}
        />
      </Field>
      {reminder?.isPast && (
        <Notice
          icon="time-outline"
          title={t('documents.form.reminderPastTitle')}
          message={getPastMessage()}
        />
      )}
      {reminderDays.value !== null && (
        <Field label={t('documents.form.reminderStyle')}>
          <ReminderStylePicker value={reminderStyle.value} onChange={reminderStyle.onChange} />
        </Field>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', gap: spacing.sm },
  stackedDates: { gap: spacing.sectionGap },
  date: { flex: 1 },
});
