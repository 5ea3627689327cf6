import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TWO_COLUMN_WIDTH, useIsNarrow } from '../../hooks/useIsNarrow';
import { sizes, spacing } from '../../theme';
import Badge from '../common/Badge';
import Divider from '../common/Divider';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const CHANNEL_LABEL_KEYS = {
  gentle: 'common.reminderStyles.gentle.label',
  urgent: 'common.reminderStyles.urgent.label',
  quiet: 'reminders.status.silent',
};

/** One reminder, which opens its item or document. A missed reminder has no `channel`. */
export default function ReminderRow({ reminder, timeText, dateText, timeWidth, hasDivider }) {
  const { t } = useTranslation();
  const { title, sourceType, sourceId, channel, kind } = reminder;
  const isStacked = useIsNarrow(MIN_TWO_COLUMN_WIDTH);
  const label =
    channel && t(kind === 'snooze' ? 'reminders.status.snoozed' : CHANNEL_LABEL_KEYS[channel]);
  return (
    <View>
      {hasDivider && <Divider inset={spacing.lg + (isStacked ? 0 : timeWidth + spacing.sm)} />}
      <Touchable
        feedback="highlight"
        aria-label={[timeText, dateText, title, label].filter(Boolean).join(', ')}
        style={[styles.row, isStacked && styles.stacked]}
        onPress={() => router.navigate(`/${sourceType}/${sourceId}`)}
      >
        <View style={!isStacked && [styles.time, { minWidth: timeWidth }]}>
          <Text variant="bodyStrong">{timeText}</Text>
          {dateText && (
            <Text variant="caption" color="textSecondary">
              {dateText}
            </Text>
          )}
        </View>
        <Text numberOfLines={2} style={!isStacked && styles.title}>
          {title}
        </Text>
        {channel === 'urgent' && <Badge tone="accent" icon="alarm-outline" label={label} />}
        {label && channel !== 'urgent' && (
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {label}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.minTouchTargetSize,
    paddingLeft: spacing.lg,
    paddingRight: spacing.rowPadding,
    paddingVertical: spacing.chipGap,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: 0 },
  time: { maxWidth: '40%' },
  title: { flex: 1 },
  label: { paddingRight: spacing.sm },
});
