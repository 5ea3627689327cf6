import { buildNoteFields } from '../../../dev/recordFields';
import { failCalls } from '../documentSceneSteps';

const NOTES_PATH = '/notes';
const EDITOR_PATH = '/note/visa-steps';
const LONG_TEXT = 'Everything to remember about the residence permit appointment at the consulate';

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

function saveNote({ evaluate }, id, fields, options) {
  return evaluate(
    ({ records }, note) => records.saveRecord('note', note.id, note.fields, note.options),
    { id, fields: buildNoteFields(fields), options },
  );
}

async function saveConflictCopies(app) {
  const visaSteps = { title: 'Visa renewal steps', body: 'Two photos, the letter and the fee' };
  await saveNote(app, 'copy', { ...visaSteps, conflictOf: 'visa-steps' });
  const bankCodes = { title: 'Bank recovery codes', body: 'Ask the bank for new codes' };
  await saveNote(app, 'held', { ...bankCodes, conflictOf: 'bank-codes' }, { isHeld: true });
}

async function enterPassword(page, password) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, /^Unlock$/);
}

async function unlockNote({ page, sample }) {
  await pressButton(page, /^Bank recovery codes/);
  await enterPassword(page, sample.notePassword);
  await page.getByRole('button', { name: 'Lock options' }).waitFor();
}

const listScenes = [
  { name: 'notes-list', hasSmallVariant: true },
  { name: 'notes-empty', account: 'empty' },
  {
    name: 'notes-loading',
    account: 'empty',
    prepare: ({ evaluate }) =>
      evaluate(({ recordStore: { state } }) =>
        state.setState({ loadStates: { ...state.getState().loadStates, note: 'loading' } }),
      ),
  },
  {
    name: 'notes-no-results',
    async prepare({ page }) {
      await page.getByRole('searchbox', { name: 'Search unlocked notes' }).fill('door');
      await page.getByText('No notes found').waitFor();
    },
  },
  {
    name: 'notes-conflicts-and-long-text',
    async prepare(app) {
      const fields = { title: LONG_TEXT, body: LONG_TEXT, tags: ['residence-permit', 'consulate'] };
      await saveNote(app, 'long', fields);
      await saveNote(app, 'packing-list', { ...fields, pinnedAt: new Date().toISOString() });
      await saveConflictCopies(app);
    },
  },
  {
    name: 'notes-refused',
    async prepare(app) {
      await failCalls(app, 'saveNote', 'permission-denied');
      await saveNote(app, 'refused', { title: 'Train times', body: 'Rossio to Sintra, 09:41' });
      await app.page.getByText('Not synced').waitFor();
    },
  },
  { name: 'notes-unlock', prepare: ({ page }) => pressButton(page, /^Bank recovery codes/) },
  {
    name: 'notes-unlock-wrong-password',
    async prepare({ page }) {
      await pressButton(page, /^Bank recovery codes/);
      await enterPassword(page, 'wrong');
      await page.getByText(/^Wrong password/).waitFor();
    },
  },
  {
    name: 'notes-unlock-wait',
    hasSmallVariant: true,
    async prepare({ page, evaluate }) {
      await evaluate(async ({ noteLocks, recordStore }) => {
        for (let attempt = 0; attempt < 5; attempt += 1) {
          await noteLocks.unlockWithPassword(recordStore.getRecord('note', 'bank-codes'), 'wrong');
        }
      });
      await pressButton(page, /^Bank recovery codes/);
      await page.getByRole('timer').waitFor();
    },
  },
  {
    name: 'notes-unlock-biometrics-unavailable',
    async prepare({ page, evaluate }) {
      await evaluate(({ records }) =>
        records.saveRecord('note', 'bank-codes', { lockType: 'biometric' }),
      );
      await pressButton(page, /^Bank recovery codes/);
    },
  },
  { name: 'note-editor-unlocked', prepare: unlockNote },
  {
    name: 'note-editor-lock-options',
    async prepare(app) {
      await unlockNote(app);
      await pressButton(app.page, 'Lock options');
    },
  },
  {
    name: 'note-editor-remove-lock',
    async prepare(app) {
      await unlockNote(app);
      await pressButton(app.page, 'Lock options');
      await pressButton(app.page, 'Remove lock');
    },
  },
].map((scene) => ({ path: NOTES_PATH, ...scene }));

const editorScenes = [
  { name: 'note-editor', path: EDITOR_PATH, hasSmallVariant: true },
  { name: 'note-editor-new', path: '/note/new' },
  { name: 'note-editor-locked', path: '/note/bank-codes' },
  { name: 'note-editor-not-found', path: '/note/unknown' },
  {
    name: 'note-editor-tags',
    path: EDITOR_PATH,
    prepare: ({ page }) => pressButton(page, /^Edit tags/),
  },
  {
    name: 'note-editor-lock',
    path: EDITOR_PATH,
    hasSmallVariant: true,
    prepare: ({ page }) => pressButton(page, 'Lock this note'),
  },
  {
    name: 'note-editor-too-long',
    path: EDITOR_PATH,
    prepare: ({ page }) => page.getByLabel('Note text').fill(`${LONG_TEXT}. `.repeat(1300)),
  },
  {
    name: 'note-editor-save-failed',
    isErrorExpected: true,
    path: EDITOR_PATH,
    async prepare({ page, evaluate }) {
      await evaluate(({ storage }) => {
        storage.setItem = () => Promise.reject(new Error('database or disk is full'));
        storage.multiSet = storage.setItem;
      });
      await page.getByLabel('Note text').fill('Two photos');
      await page.getByText('Your last changes aren’t saved').waitFor();
    },
  },
  ...['copy', 'held'].map((id) => ({
    name: `note-editor-conflict-${id}`,
    async prepare(app) {
      await saveConflictCopies(app);
      await app.navigate(`/note/${id}`);
    },
  })),
];

export const scenes = [...listScenes, ...editorScenes];
