import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateTimePicker from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'NativeDateTimePicker');
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: false }] }));

const getNativeProps = () => screen.root.props;

test.each([
  ['date', '2031-03-01', '2031-03-01T12:00:00.000Z'],
  ['time', '02:30', '2000-01-01T02:30:00.000Z'],
])('shows a %s in UTC, whatever the zone of the device (D1)', (mode, value, isoString) => {
  render(<DateTimePicker mode={mode} value={value} />);
  expect(getNativeProps()).toMatchObject({ mode, value: new Date(isoString), timeZoneName: 'UTC' });
});

test.each([
  ['date', '2031-03-01', '2027-03-14'],
  ['time', '09:00', '02:30'],
])('reports the picked %s as a string', (mode, value, expectedValue) => {
  const onChange = jest.fn();
  render(<DateTimePicker mode={mode} value={value} onChange={onChange} />);
  getNativeProps().onValueChange({}, new Date('2027-03-14T02:30:00Z'));
  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test('keeps its callbacks across renders, so that the Android dialog does not reopen', () => {
  render(<DateTimePicker mode="time" value="09:00" onChange={() => {}} onDismiss={() => {}} />);
  const { onValueChange, onDismiss } = getNativeProps();
  screen.rerender(
    <DateTimePicker mode="time" value="09:00" onChange={() => {}} onDismiss={() => {}} />,
  );
  expect(getNativeProps()).toMatchObject({ onValueChange, onDismiss });
});

test('is a dialog on Android and an inline, themed view on iOS', () => {
  render(<DateTimePicker mode="date" value="2031-03-01" isDark accentColor="#DBA0C1" />);
  const expectedProps = {
    android: { isDialog: true, is24Hour: false },
    ios: { isDialog: false, display: 'inline', themeVariant: 'dark', accentColor: '#DBA0C1' },
  };
  expect({ ...getNativeProps(), isDialog: DateTimePicker.isDialog }).toMatchObject(
    expectedProps[Platform.OS],
  );
});
