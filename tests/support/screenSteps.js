import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the control with the accessible `name`, once it is there and enabled. */
export async function pressControl(name, role = 'button') {
  await screen.findByRole(role, { name, disabled: false });
  // A render can replace the control while `findByRole` resolves, and a press on it would be lost.
  await act(async () => {
    fireEvent.press(screen.getByRole(role, { name }));
  });
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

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

/** Runs a swipe action of the row `rowName`, as a screen reader does. */
export async function runRowAction(rowName, actionName) {
  const row = await screen.findByRole('button', { name: rowName });
  await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }));
}

/** Moves `app` to the background and back to the foreground. */
export async function resumeApp({ dependencies: { appState } }) {
  await act(async () => appState.setState('background'));
  await act(async () => appState.setState('active'));
}
