import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from '../support/launchApp';

async function pressSignIn() {
  fireEvent.press(await screen.findByRole('button', { name: 'Continue with Google' }));
}

test('the first sign-in shows "No documents yet" and the three system folders', async () => {
  await launchApp({ isSignedIn: false });

  await pressSignIn();

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  for (const folderName of ['Travel', 'Identity', 'Other']) {
    expect(screen.getByText(folderName)).toBeOnTheScreen();
  }
});

test('an unreachable service shows "Sign-in failed, try again" and stays on Sign-in', async () => {
  const app = await launchApp({ isSignedIn: false });
  app.setOnline(false);

  await pressSignIn();

  expect(await screen.findByText('Sign-in failed, try again')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/sign-in');
});

test('a cancelled prompt shows no error', async () => {
  const { dependencies } = await launchApp({ isSignedIn: false });
  dependencies.identityProvider.setAccount(null);

  await pressSignIn();

  await screen.findByRole('button', { name: 'Continue with Google', busy: false });
  expect(dependencies.identityProvider.callCounts.requestIdToken).toBe(1);
  expect(screen.queryByText('Sign-in failed, try again')).toBeNull();
});

test('a restart without a network opens Documents without signing in again', async () => {
  const app = await launchApp();
  app.setOnline(false);

  await app.restart();

  expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
});
