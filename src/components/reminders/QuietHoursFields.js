import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_QUIET_HOURS } from '../../domain/reminderTimes';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import Card from '../common/Card';
import DateField from '../common/DateField';
import ErrorNotice from '../common/ErrorNotice';
import SwitchRow from '../common/SwitchRow';

const NO_QUIET_HOURS = { quietStart: null, quietEnd: null };

/** Saves each valid change at once, so closing the sheet loses nothing. */
export default function QuietHoursFields() {
  const { t } = useTranslation();
  const { settings } = useServices();
  const [values, setValues] = useState(() => {
    const { quietStart, quietEnd } = settings.store.getState();
    return quietStart
      ? { isEnabled: true, quietStart, quietEnd }
      : { isEnabled: false, ...DEFAULT_QUIET_HOURS };
  });
  const [saveError, setSaveError] = useState(null);

  function saveChanges(changes) {
    const nextValues = { ...values, ...changes };
    const { isEnabled, ...quietHours } = nextValues;
    setValues(nextValues);
    setSaveError(null);
    if (!isEnabled || quietHours.quietStart !== quietHours.quietEnd) {
      settings.update(isEnabled ? quietHours : NO_QUIET_HOURS).catch(setSaveError);
    }
  }

  return (
    <>
      <Card>
        <SwitchRow
          icon="moon-outline"
          tone="info"
          title={t('reminders.quietHours.toggle')}
          value={values.isEnabled}
          onChange={(isEnabled) => saveChanges({ isEnabled })}
        />
      </Card>
      {values.isEnabled && (
        <View style={styles.times}>
          <View style={styles.time}>
            <DateField
              mode="time"
              label={t('reminders.quietHours.start')}
              value={values.quietStart}
              onChange={(quietStart) => saveChanges({ quietStart })}
            />
          </View>
          <View style={styles.time}>
            <DateField
              mode="time"
              label={t('reminders.quietHours.end')}
              value={values.quietEnd}
              onChange={(quietEnd) => saveChanges({ quietEnd })}
              error={
                values.quietStart === values.quietEnd ? 'validation.quietHoursEmpty' : undefined
              }
            />
          </View>
        </View>
      )}
      <ErrorNotice error={saveError} onRetry={() => saveChanges({})} />
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: spacing.md },
  time: { flex: 1 },
});
