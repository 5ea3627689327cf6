import { act, screen, waitFor } from '@testing-library/react-native';
import { buildNoteFields } from '../../dev/recordFields';
import { LIMITS } from '../../src/domain/limits';
import { launchApp } from '../support/launchApp';
import { NOTE_PASSWORD, saveLockedNote } from '../support/notes';
import { pressControl, runRowAction, typeText } from '../support/screenSteps';
import { getNoonTimeZone } from '../support/timeZones';

const SECRET_TEXT = 'Door 2741';

/** Launches the app offline with the plain note `list` and the locked note `codes`. */
function launchWithNotes({ url = '/notes', usesBiometrics = false, prepare } = {}) {
  return launchApp({
    url,
    timeZone: getNoonTimeZone(),
    async prepare(device) {
      const services = device.getServices();
      device.setOnline(false);
      await services.records.saveRecord('note', 'list', buildNoteFields({ body: 'Door stop' }));
      await saveLockedNote(
        services,
        'codes',
        { title: 'Codes', body: SECRET_TEXT },
        { usesBiometrics },
      );
      await prepare?.(services);
    },
  });
}

const getNote = (app, id) => app.getServices().recordStore.getRecord('note', id);
const querySecretText = () =>
  screen.queryByDisplayValue(SECRET_TEXT, { includeHiddenElements: true });

async function enterPassword() {
  await typeText('Password', NOTE_PASSWORD);
  await pressControl('Unlock');
  await screen.findByDisplayValue(SECRET_TEXT);
}

async function openLockedNote() {
  await pressControl(/^Codes/);
  await enterPassword();
}

describe('the list', () => {
  test('a first note appears after Back, with its last keystroke', async () => {
    await launchApp({ url: '/notes', timeZone: getNoonTimeZone() });
    expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
    await pressControl('Add note');
    await typeText('Note text', 'Adapter');
    await pressControl('Back');
    expect(
      await screen.findByRole('button', { name: 'Untitled, Today, Adapter' }),
    ).toBeOnTheScreen();
  });

  test('search skips locked notes', async () => {
    await launchWithNotes();
    await typeText('Search unlocked notes', 'door');
    await screen.findByText('Results');
    expect(screen.getByText('Packing list')).toBeOnTheScreen();
    expect(screen.queryByText('Codes')).toBeNull();
  });

  test('a pinned note moves to its own section', async () => {
    await launchWithNotes();
    await runRowAction(/^Packing list/, 'togglePin');
    expect(await screen.findByRole('heading', { name: 'Pinned' })).toBeOnTheScreen();
  });

  test('a conflict copy is labelled', async () => {
    const copy = buildNoteFields({ conflictOf: 'list' });
    await launchWithNotes({ prepare: ({ records }) => records.saveRecord('note', 'copy', copy) });
    expect(await screen.findByText('Conflict copy')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  test('Undo restores a deleted note with its last keystroke', async () => {
    const app = await launchWithNotes();
    await pressControl(/^Packing list/);
    await typeText('Note text', 'Door stop, hat');
    await pressControl('Delete note');
    await screen.findByText('Note deleted');
    expect(getNote(app, 'list')).toBeNull();
    await pressControl('Undo');
    expect(await screen.findByText('Today · Door stop, hat')).toBeOnTheScreen();
  });

  test('a tag is saved with the note', async () => {
    const app = await launchWithNotes({ url: '/note/list' });
    await pressControl('Add tags');
    await typeText('Tags', 'trip');
    await pressControl('Done');
    await waitFor(() => expect(getNote(app, 'list').tags).toEqual(['trip']));
  });

  test('an overlong text names the limit and Back asks before losing it', async () => {
    const app = await launchWithNotes();
    await pressControl(/^Packing list/);
    await typeText('Note text', 'x'.repeat(LIMITS.noteBodyLength + 1));
    expect(screen.getByText(/100,000/)).toBeOnTheScreen();
    await pressControl('Back');
    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/note/list');
  });

  test('passwords that differ do not lock the note', async () => {
    const app = await launchWithNotes({ url: '/note/list' });
    await pressControl('Lock this note');
    expect(screen.getByText('A forgotten password can’t be recovered.')).toBeOnTheScreen();
    await typeText('Password', 'one');
    await typeText('Repeat password', 'two');
    await pressControl('Lock note');
    expect(await screen.findByText('The passwords don’t match')).toBeOnTheScreen();
    expect(getNote(app, 'list').locked).toBe(false);
  });

  test('an unknown id shows the not-found state', async () => {
    await launchApp({ url: '/note/unknown' });
    expect(await screen.findByText('This note is gone')).toBeOnTheScreen();
  });
});

describe('a locked note', () => {
  test('a deep link shows neither its text nor its lock options until it is unlocked', async () => {
    await launchWithNotes({ url: '/note/codes' });
    await screen.findByText('This note is locked');
    expect(querySecretText()).toBeNull();
    expect(screen.queryByRole('button', { name: 'Lock options' })).toBeNull();
    await pressControl('Unlock note');
    await enterPassword();
  });

  test('it locks again on leaving the editor', async () => {
    const app = await launchWithNotes();
    await openLockedNote();
    await pressControl('Back');
    await app.navigate('/note/codes');
    expect(await screen.findByText('This note is locked')).toBeOnTheScreen();
    expect(querySecretText()).toBeNull();
  });

  test('it is hidden in the app switcher and locks again in the background', async () => {
    const app = await launchWithNotes();
    await openLockedNote();
    expect(app.dependencies.screenPrivacy.isEnabled()).toBe(true);
    await act(async () => app.dependencies.appState.setState('background'));
    expect(querySecretText()).toBeNull();
  });

  test('its lock can be removed once it is open', async () => {
    const app = await launchWithNotes();
    await openLockedNote();
    await pressControl('Lock options');
    await pressControl('Remove lock');
    await pressControl('Remove lock');
    await screen.findByText('Lock removed');
    expect(getNote(app, 'codes')).toMatchObject({ locked: false, body: SECRET_TEXT });
    expect(app.dependencies.screenPrivacy.isEnabled()).toBe(false);
  });

  test('biometrics open it in one tap', async () => {
    await launchWithNotes({ usesBiometrics: true });
    await pressControl(/^Codes/);
    expect(await screen.findByDisplayValue(SECRET_TEXT)).toBeOnTheScreen();
  });

  test('an invalidated keychain entry is explained, then the password opens it (N4)', async () => {
    await launchWithNotes({
      usesBiometrics: true,
      prepare: ({ keychain }) => keychain.invalidateBiometricSecrets(),
    });
    await pressControl(/^Codes/);
    expect(
      await screen.findByText('Face or fingerprint can’t open this note here.'),
    ).toBeOnTheScreen();
    await enterPassword();
  });
});
