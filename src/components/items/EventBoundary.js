import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useItemLabels } from '../../hooks/items/useItemLabels';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import Text from '../common/Text';
import ScheduleButton from './ScheduleButton';
import TimeZoneLabel from './TimeZoneLabel';

/** The date, time and zone of an event's `field` ('start' or 'end'). */
export default function EventBoundary({ draft, field, hasError, onOpenPicker }) {
  const { t } = useTranslation();
  const format = useFormat();
  const labels = useItemLabels();
  const value = draft[field];
  const dateText = value
    ? format.formatCompactDate(value, { hasWeekday: true })
    : t('tasks.form.notSet');
  const hasTime = value !== null && !draft.allDay;
  const zoneText = hasTime && labels.formatZone(draft[`${field}TimeZone`], value);
  const color = hasError ? 'danger' : 'textPrimary';

  return (
    <>
      <ScheduleButton
        label={t(`tasks.form.${field}Date`)}
        value={dateText}
        onPress={() => onOpenPicker(field, 'date')}
        style={[styles.date, !hasTime && styles.onlyDate]}
      >
        <Text variant="caption" color="textSecondary">
          {t(`tasks.form.${field}`)}
        </Text>
        <Text variant="bodyStrong" color={value ? color : 'textSecondary'}>
          {dateText}
        </Text>
      </ScheduleButton>
      {hasTime && (
        <>
          <ScheduleButton
            label={t(`tasks.form.${field}Time`)}
            value={format.formatTime(value)}
            onPress={() => onOpenPicker(field, 'time')}
          >
            <Text variant="display" color={color}>
              {format.formatTime(value)}
            </Text>
          </ScheduleButton>
          <ScheduleButton
            label={t(`tasks.timeZones.${field}TimeZone`)}
            value={zoneText}
            onPress={() => onOpenPicker(field, 'timeZone')}
            style={styles.zone}
          >
            <TimeZoneLabel>{zoneText}</TimeZoneLabel>
          </ScheduleButton>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  date: { paddingTop: spacing.md },
  onlyDate: { flexGrow: 1, justifyContent: 'flex-start', paddingBottom: spacing.md },
  zone: { justifyContent: 'flex-start', paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
