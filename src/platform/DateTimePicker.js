import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' };

// Values are wall-clock strings, so the native picker runs in UTC, where none of them is skipped.
function toDate(mode, value) {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function toValue(mode, date) {
  const isoString = date.toISOString();
  return mode === 'date' ? isoString.slice(0, 10) : isoString.slice(11, 16);
}

/** `value` is `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
export default function DateTimePicker({ mode, value, isDark, accentColor, onChange, onDismiss }) {
  // Android reopens its dialog, discarding the selection, whenever a callback changes identity.
  const callbacksRef = useRef(null);
  useLayoutEffect(() => {
    callbacksRef.current = { onChange, onDismiss };
  });
  const handleValueChange = useCallback(
    (event, date) => callbacksRef.current.onChange(toValue(mode, date)),
    [mode],
  );
  const handleDismiss = useCallback(() => callbacksRef.current.onDismiss?.(), []);

  const platformProps = DateTimePicker.isDialog
    ? { is24Hour: getCalendars()[0].uses24hourClock ?? true }
    : { display: IOS_DISPLAYS[mode], themeVariant: isDark ? 'dark' : 'light', accentColor };

  return (
    <NativeDateTimePicker
      mode={mode}
      value={toDate(mode, value)}
      timeZoneName="UTC"
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      {...platformProps}
    />
  );
}

DateTimePicker.isDialog = Platform.OS === 'android';
