import { act, screen } from '@testing-library/react-native';
import { launchApp } from '../support/launchApp';
import { pressControl, typeText } from '../support/screenSteps';
import { getNoonTimeZone } from '../support/timeZones';

async function enterPassword(password) {
  await typeText('Password', password);
  await pressControl('Unlock');
}

test('five wrong passwords enforce a 60-second wait, and the list shows no preview', async () => {
  const app = await launchApp({ url: '/notes', nowMs: Date.now(), timeZone: getNoonTimeZone() });
  await pressControl('Add note');
  await typeText('Title', 'Bank codes');
  await typeText('Note text', 'quartz-7731');
  await pressControl('Lock this note');
  await typeText('Password', 'correct horse');
  await typeText('Repeat password', 'correct horse');
  await pressControl('Lock note');
  await screen.findByText('Note locked');
  await pressControl('Back');

  expect(await screen.findByText('Today · Locked')).toBeOnTheScreen();
  expect(screen.queryByText(/quartz/, { includeHiddenElements: true })).toBeNull();

  await pressControl(/^Bank codes/);
  for (const remainingCount of [4, 3, 2, 1]) {
    await enterPassword('wrong');
    await screen.findByText(new RegExp(`^Wrong password. ${remainingCount} more`));
  }
  await enterPassword('wrong');

  expect(await screen.findByText('Five wrong passwords in a row.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Unlock in 60 s' })).toBeDisabled();
  act(() => app.dependencies.clock.advance(59_000));
  expect(await screen.findByRole('button', { name: 'Unlock in 1 s' })).toBeDisabled();

  act(() => app.dependencies.clock.advance(1000));
  await screen.findByRole('button', { name: 'Unlock' });
  await enterPassword('correct horse');
  expect(await screen.findByDisplayValue('quartz-7731')).toBeOnTheScreen();
});
