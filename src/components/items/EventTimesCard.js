import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getOccurrenceEnd } from '../../domain/recurrence';
import { MINUTE_MS, isValidTimeZone, toEpochMs, toWallClock } from '../../domain/time';
import { useItemLabels } from '../../hooks/items/useItemLabels';
import { useFormat } from '../../hooks/useFormat';
import { useTimeZone } from '../../hooks/useNow';
import { spacing } from '../../theme';
import Card from '../common/Card';
import ColumnPair from '../common/ColumnPair';
import Divider from '../common/Divider';
import ListRow from '../common/ListRow';
import Text from '../common/Text';
import TimeZoneLabel from './TimeZoneLabel';

/** The start, end and duration of one `occurrence` of `event`. */
export default function EventTimesCard({ event, occurrence }) {
  const { t } = useTranslation();
  const format = useFormat();
  const labels = useItemLabels();
  const deviceZone = useTimeZone();
  const end = getOccurrenceEnd(event, occurrence);
  const getInstant = (value, zone) =>
    value && isValidTimeZone(zone) ? toEpochMs(value, zone) : null;
  const startMs = getInstant(occurrence, event.startTimeZone);
  const endMs = getInstant(end, event.endTimeZone);

  function renderBoundary(field, value, instant) {
    const deviceWallClock = instant === null ? value : toWallClock(instant, deviceZone);
    return (
      <View accessible style={styles.boundary}>
        <Text variant="caption" color="textSecondary">
          {t(`tasks.form.${field}`)}
        </Text>
        <Text variant="bodyStrong">{format.formatCompactDate(value, { hasWeekday: true })}</Text>
        {!event.allDay && (
          <>
            <Text variant="display">{format.formatTime(value)}</Text>
            <TimeZoneLabel>{labels.formatZone(event[`${field}TimeZone`], value)}</TimeZoneLabel>
          </>
        )}
        {deviceWallClock !== value && (
          <Text variant="caption" color="textSecondary">
            {t('tasks.detail.deviceTime', { time: format.formatDateTime(deviceWallClock) })}
          </Text>
        )}
      </View>
    );
  }

  const start = renderBoundary('start', occurrence, startMs);
  return (
    <Card>
      {end ? <ColumnPair left={start} right={renderBoundary('end', end, endMs)} /> : start}
      {startMs !== null && endMs > startMs && (
        <>
          <Divider />
          <ListRow
            title={t('tasks.detail.duration')}
            value={format.formatDuration(Math.round((endMs - startMs) / MINUTE_MS))}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  boundary: {
    gap: spacing.xs / 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.rowPadding,
  },
});
