import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getCurrentOccurrence } from '../../domain/itemOccurrence';
import { LIMITS } from '../../domain/limits';
import { addOffset, listReminders } from '../../domain/reminderOffsets';
import { useItemLabels } from '../../hooks/items/useItemLabels';
import { useFormat } from '../../hooks/useFormat';
import { useCurrentTime } from '../../hooks/useNow';
import { spacing } from '../../theme';
import Chip from '../common/Chip';
import Field from '../common/Field';
import Notice from '../common/Notice';
import ReminderStylePicker from '../common/ReminderStylePicker';
import ReminderOffsetSheet from './ReminderOffsetSheet';

/** The reminder offsets and style of `draft`, with a note about those whose time has passed. */
export default function ReminderField({ draft, error, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const labels = useItemLabels();
  const now = useCurrentTime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const offsets = draft.reminderOffsetsMin;
  const label = t('tasks.reminders.label');

  if (draft.start === null) {
    return <Field label={label} error={error} helpText={t('tasks.reminders.needsDate')} />;
  }

  const passedTimes = listReminders(draft, getCurrentOccurrence(draft, now), now)
    .filter(({ hasPassed }) => hasPassed)
    .map(({ offsetMin, fireAt }) =>
      t('tasks.reminders.passedTime', {
        offset: labels.formatOffset(offsetMin, draft.allDay),
        time: format.formatInstant(fireAt),
      }),
    );

  const openSheet = () => setIsSheetOpen(true);

  function selectOffset(offsetMin) {
    setIsSheetOpen(false);
    onChange({ reminderOffsetsMin: addOffset(offsets, offsetMin) });
  }

  function renderOffset(offsetMin) {
    const offset = labels.formatOffset(offsetMin, draft.allDay);
    return (
      <Chip
        key={offsetMin}
        isSelected
        label={offset}
        aria-label={t('tasks.reminders.remove', { offset })}
        onRemove={() =>
          onChange({ reminderOffsetsMin: offsets.filter((kept) => kept !== offsetMin) })
        }
      />
    );
  }

  const limit = LIMITS.reminderOffsetCount;
  return (
    <>
      <Field
        label={label}
        hint={t('tasks.reminders.count', { count: offsets.length, limit })}
        error={error}
      >
        <View style={styles.chips}>
          {offsets.map(renderOffset)}
          {offsets.length < limit && (
            <Chip
              icon="add"
              label={t('common.add')}
              aria-label={t('tasks.reminders.add')}
              onPress={openSheet}
            />
          )}
        </View>
      </Field>
      {passedTimes.length > 0 && (
        <Notice
          icon="time-outline"
          title={t('tasks.reminders.passedTitle', { count: passedTimes.length })}
          message={t('tasks.reminders.passedMessage', {
            count: passedTimes.length,
            times: passedTimes.join(', '),
          })}
        />
      )}
      <ReminderStylePicker
        value={draft.reminderStyle}
        onChange={(reminderStyle) => onChange({ reminderStyle })}
      />
      <ReminderOffsetSheet
        isOpen={isSheetOpen}
        draft={draft}
        onSelect={selectOffset}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.chipGap },
});
