import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from './documentSteps';

/** Opens the date or time picker behind the button `name` and chooses `value`. */
export async function pickValue(name, value) {
  await pressControl(name);
  const menuItem = screen.queryByRole('button', { name: 'Change' });
  if (menuItem) {
    fireEvent.press(menuItem);
  }
  await act(async () => fireEvent(screen.getByTestId('date-time-picker'), 'change', value));
  if (screen.queryByTestId('date-time-picker')) {
    await pressControl('Done');
  }
}

export async function addReminder(presetName) {
  await pressControl('Add reminder');
  await pressControl(presetName, 'radio');
}

/** Runs a swipe action of the row `rowName`, as a screen reader does. */
export async function runRowAction(rowName, actionName) {
  const row = await screen.findByRole('button', { name: rowName });
  await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }));
}
