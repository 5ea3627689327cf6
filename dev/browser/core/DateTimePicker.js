/** The browser's own date or time input in place of the native picker. */
export default function DateTimePicker({ mode, value, isDark, accentColor, onChange }) {
  return (
    <input
      type={mode}
      aria-label={mode === 'date' ? 'Date' : 'Time'}
      data-testid="date-time-picker"
      defaultValue={value}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        ...INPUT_STYLE,
        borderColor: accentColor,
        color: isDark ? '#F0F1F2' : '#1A1A1A',
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}

DateTimePicker.isDialog = false;

const INPUT_STYLE = {
  boxSizing: 'border-box',
  width: '100%',
  height: 72,
  padding: '0 20px',
  borderRadius: 16,
  borderStyle: 'solid',
  borderWidth: 2,
  outline: 'none',
  background: 'transparent',
  font: '22px WorkSans_600SemiBold, sans-serif',
};
