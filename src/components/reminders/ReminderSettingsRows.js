import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REMINDER_STYLES } from '../../domain/schemas/fields';
import { useReminderChecks } from '../../hooks/reminders/useReminderChecks';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useToast } from '../../hooks/useToast';
import Badge from '../common/Badge';
import ListRow from '../common/ListRow';
import SegmentedControl from '../common/SegmentedControl';
import QuietHoursSheet from './QuietHoursSheet';

/** The reminder rows of Settings, for use inside a Card. */
export default function ReminderSettingsRows() {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { settings } = useServices();
  const { showErrorToast } = useToast();
  const { defaultStyle, quietStart, quietEnd } = useSettings((state) => state);
  const { failingCount } = useReminderChecks();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const quietHoursText = quietStart
    ? t('reminders.quietHours.range', { start: formatTime(quietStart), end: formatTime(quietEnd) })
    : t('reminders.quietHours.off');
  const styleOptions = REMINDER_STYLES.map((value) => ({
    value,
    label: t(`common.reminderStyles.${value}.label`),
  }));

  return (
    <>
      <ListRow
        icon="notifications-outline"
        title={t('reminders.settings.defaultStyle')}
        isTrailingInteractive
        trailing={
          <SegmentedControl
            isCompact
            label={t('reminders.settings.defaultStyle')}
            options={styleOptions}
            value={defaultStyle}
            onChange={(value) => settings.update({ defaultStyle: value }).catch(showErrorToast)}
          />
        }
      />
      <ListRow
        hasDivider
        hasChevron
        icon="moon-outline"
        tone="info"
        title={t('reminders.quietHours.title')}
        value={quietHoursText}
        onPress={() => setIsSheetOpen(true)}
      />
      <ListRow
        hasDivider
        hasChevron
        icon="pulse-outline"
        tone="success"
        title={t('reminders.status.title')}
        trailing={
          failingCount > 0 && (
            <Badge tone="warning" label={t('reminders.settings.toFix', { count: failingCount })} />
          )
        }
        onPress={() => router.navigate('/settings/reminders')}
      />
      <QuietHoursSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
