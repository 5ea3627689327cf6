import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { buildDocumentFields, buildItemFields, buildNoteFields } from '../../dev/recordFields';
import { getTheme } from '../../src/theme';
import { uploadDocument } from '../support/documentSteps';
import { launchApp } from '../support/launchApp';
import { pressControl } from '../support/screenSteps';

jest.mock('expo-linking', () => {
  const linking = jest.requireActual('expo-linking');
  return { ...linking, addEventListener: jest.fn(linking.addEventListener) };
});

const findHeading = (name) => screen.findByRole('heading', { name });

function saveDocument(device) {
  return device
    .getServices()
    .records.saveRecord('document', 'passport', buildDocumentFields({ title: 'My passport' }));
}

describe('sign-in', () => {
  it('stays on sign-in with a message when it fails', async () => {
    const app = await launchApp({ isSignedIn: false });
    app.dependencies.identityProvider.failNextRequest();

    await pressControl('Continue with Google');

    expect(await screen.findByText('Sign-in failed, try again')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/sign-in');
  });

  it('shows no error when the prompt is cancelled', async () => {
    const app = await launchApp({ isSignedIn: false });
    app.dependencies.identityProvider.setAccount(null);

    await pressControl('Continue with Google');

    expect(
      await screen.findByRole('button', { name: 'Continue with Google', busy: false }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Sign-in failed, try again')).toBeNull();
  });

  it('explains an expired session', async () => {
    const app = await launchApp({ url: '/settings' });
    await findHeading('Settings');

    await act(() => app.dependencies.authClient.signOut());

    expect(await screen.findByText('You’ve been signed out')).toBeOnTheScreen();
  });
});

describe('links', () => {
  function openLink(url) {
    return act(async () => {
      Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url }));
    });
  }

  it('resumes the launch link after sign-in, above the Documents tab', async () => {
    const app = await launchApp({ isSignedIn: false, url: '/settings/privacy' });

    await pressControl('Continue with Google');
    await findHeading('Your data and privacy');
    await pressControl('Back');

    expect(app.getPathname()).toBe('/');
  });

  it('resumes a link that arrived while signed out', async () => {
    Linking.addEventListener.mockClear();
    await launchApp({ isSignedIn: false });
    await screen.findByRole('button', { name: 'Continue with Google' });
    await openLink('valise://settings/privacy');

    await pressControl('Continue with Google');

    expect(await findHeading('Your data and privacy')).toBeOnTheScreen();
  });

  it('goes back to Documents from a link that arrived on another tab', async () => {
    Linking.addEventListener.mockClear();
    const app = await launchApp({ url: '/settings' });
    await findHeading('Settings');
    await openLink('valise://settings/privacy');
    await findHeading('Your data and privacy');

    await pressControl('Back');

    expect(app.getPathname()).toBe('/');
  });

  it('goes back from an unknown link to the Documents tab', async () => {
    await launchApp({ url: '/unknown/route' });

    await pressControl('Go back');

    expect(await findHeading('Documents')).toBeOnTheScreen();
  });
});

describe('storage', () => {
  it('retries after the device key could not be read', async () => {
    const app = await launchApp({ prepare: saveDocument });
    const { keychain } = app.dependencies;
    await app.restart({
      whileStopped: () => keychain.setReadError(new Error('Keychain is locked')),
    });
    await screen.findByText('Your data didn’t load');

    keychain.setReadError(null);
    await pressControl('Retry');

    expect(await screen.findByText('My passport')).toBeOnTheScreen();
  });

  it.each([
    ['/document/viewer?id=passport', 'My passport'],
    ['/document/passport', 'My passport'],
    ['/item/pack', 'Pack'],
  ])('offers Retry on %s when the device key could not be read', async (url, title) => {
    const app = await launchApp({
      async prepare(device) {
        await saveDocument(device);
        await device
          .getServices()
          .records.saveRecord('item', 'pack', buildItemFields({ title: 'Pack' }));
      },
    });
    const { keychain } = app.dependencies;
    await app.restart({
      url,
      whileStopped: () => keychain.setReadError(new Error('Keychain is locked')),
    });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    keychain.setReadError(null);
    await act(async () => fireEvent.press(retryButton));

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('offers Retry on the screen of a note that could not be read', async () => {
    const app = await launchApp({
      async prepare(device) {
        device.setOnline(false);
        await device
          .getServices()
          .records.saveRecord('note', 'codes', buildNoteFields({ title: 'Codes' }));
      },
    });
    let isReadFailing = true;
    const failNoteRead = async (key) => {
      if (isReadFailing && key.endsWith('note/codes')) {
        throw new Error('Injected read failure');
      }
    };
    await app.restart({
      url: '/note/codes',
      whileStopped: () => app.dependencies.storage.interceptReads(failNoteRead),
    });
    await screen.findByText('Your data didn’t load');

    isReadFailing = false;
    await pressControl('Retry');

    expect(await screen.findByDisplayValue('Codes')).toBeOnTheScreen();
  });
});

describe('a rendering error', () => {
  it('is reported and shows the crash screen, from which Try again opens Documents', async () => {
    const app = await launchApp({
      async prepare(device) {
        await saveDocument(device);
        device.setOnline(false);
        const { records, recordStore, sync } = device.getServices();
        await sync.run();
        const record = { ...recordStore.getEntry('document', 'passport').record, id: 'malformed' };
        await records.applyServerRecords('document', [
          { ...record, title: 'Visa', issueDate: '?' },
        ]);
      },
    });
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

    await pressControl(/^Visa/);
    await findHeading('Something went wrong');
    await pressControl('Try again');

    expect(await screen.findByText('My passport')).toBeOnTheScreen();
    expect(app.dependencies.errorReporter.errors).toMatchObject([{ name: 'RangeError' }]);
    consoleError.mockRestore();
  });
});

describe('app lock', () => {
  async function enableAppLock(device) {
    await device.getServices().appLock.setEnabled(true);
    device.dependencies.biometrics.setDefaultResult('cancelled');
  }

  it('mounts a link target only after unlocking', async () => {
    const app = await launchApp({ prepare: enableAppLock });
    await app.restart({ url: '/settings/privacy' });
    await findHeading('Valise is locked');
    expect(screen.queryByText('Your data and privacy', { includeHiddenElements: true })).toBeNull();

    app.dependencies.biometrics.queueResults('success');
    await pressControl('Unlock');

    expect(await findHeading('Your data and privacy')).toBeOnTheScreen();
  });

  it('hides an open dialog until it is unlocked again', async () => {
    const { dependencies } = await launchApp({ url: '/settings', prepare: enableAppLock });
    await pressControl('Sign out');

    act(() => dependencies.appState.setState('background'));
    expect(screen.queryByText('Sign out?')).toBeNull();
    dependencies.biometrics.queueResults('success');
    act(() => dependencies.appState.setState('active'));

    expect(await findHeading('Sign out?')).toBeOnTheScreen();
  });

  it('explains that it needs a screen lock', async () => {
    const app = await launchApp({ url: '/settings' });
    app.dependencies.biometrics.setSecurityLevel('none');

    fireEvent.press(await screen.findByRole('switch', { name: 'App lock' }));

    expect(await screen.findByText('Set up a screen lock first')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });
});

describe('settings', () => {
  function launchWithUnsyncedChange() {
    return launchApp({
      url: '/settings',
      async prepare(device) {
        await device.getServices().sync.run();
        device.setOnline(false);
        await saveDocument(device);
      },
    });
  }

  it('counts pending changes until they have synced', async () => {
    const app = await launchWithUnsyncedChange();
    expect(await screen.findByText('1 change waiting')).toBeOnTheScreen();

    act(() => app.setOnline(true));

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('warns about unsynced changes before signing out', async () => {
    await launchWithUnsyncedChange();

    await pressControl('Sign out');
    expect(screen.getByText('1 change hasn’t synced')).toBeOnTheScreen();
    await pressControl('Sign out anyway');

    expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
  });

  it('clears offline storage except for pinned and unuploaded files', async () => {
    const documents = [];
    const app = await launchApp({
      url: '/settings',
      async prepare(device) {
        documents.push(await uploadDocument(device));
        documents.push(await uploadDocument(device, { pinnedAt: '2027-01-01T00:00:00.000Z' }));
        device.setOnline(false);
        documents.push(await uploadDocument(device));
      },
    });
    await screen.findByRole('button', { name: 'Clear offline storage', disabled: false });

    await pressControl('Clear offline storage');
    await pressControl('Clear');

    await screen.findByRole('button', { name: 'Clear offline storage', disabled: true });
    const openings = documents.map(app.getServices().files.openFile);
    const statuses = (await Promise.allSettled(openings)).map(({ status }) => status);
    expect(statuses).toEqual(['rejected', 'fulfilled', 'fulfilled']);
  });

  it('applies the chosen appearance', async () => {
    await launchApp({ url: '/settings' });
    await pressControl(/^Appearance/);

    await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Dark' })));

    expect(await findHeading('Settings')).toHaveStyle({
      color: getTheme({ isDark: true }).colors.textPrimary,
    });
  });

  it('enables account deletion only for the exact word', async () => {
    await launchApp({ url: '/settings/delete-account' });

    fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), 'DELET');

    expect(screen.getByRole('button', { name: 'Delete my account and data' })).toBeDisabled();
  });

  it('deletes nothing while offline and says so', async () => {
    const app = await launchApp({ url: '/settings/delete-account' });
    act(() => app.setOnline(false));
    fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), 'DELETE');

    await pressControl('Delete my account and data');

    expect(await screen.findByText(/nothing was deleted/)).toBeOnTheScreen();
    expect(app.getServices().session.store.getState().status).toBe('signedIn');
  });
});
