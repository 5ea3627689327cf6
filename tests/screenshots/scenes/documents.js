import { addDays } from '../../../src/domain/time';
import { chooseSpecimen, clickControl, editDocument, failCalls } from '../documentSceneSteps';

const LONG_FIELDS = {
  title: 'Certificado de registo de cidadão da União Europeia, renovação de 2027 (frente)',
  tags: ['immigration-office', 'family-reunion', 'lisbon', 'renewal', 'original-in-drawer'],
  docNumber: 'PT-SEF-2027-000417-8890-3321-AZ-55012',
  notes: 'Bring the original, two photos and proof of address. '.repeat(4),
};

function setSyncState({ evaluate }, state) {
  return evaluate(({ sync }, nextState) => {
    sync.stop();
    sync.store.setState(nextState);
  }, state);
}

function longPressRow({ page }) {
  return page.getByRole('button', { name: /^Work visa/ }).click({ delay: 700 });
}

async function openCustomFolder(app) {
  await app.evaluate(({ records }) => records.saveRecord('folder', 'home', { name: 'Home' }));
  await editDocument(app, 'tenancy-agreement', { folderId: 'home' });
  await clickControl(app, /^Home/, 'radio');
}

async function chooseFilters(app) {
  await clickControl(app, 'Filter');
  await clickControl(app, 'Visa', 'checkbox');
  await clickControl(app, '#trip', 'checkbox');
}

async function saveNewDocument(app) {
  await chooseSpecimen(app);
  await clickControl(app, 'Save document');
}

const listScenes = [
  { name: 'documents-list', hasSmallVariant: true },
  { name: 'documents-empty', account: 'empty', hasSmallVariant: true },
  {
    name: 'documents-loading',
    account: 'empty',
    prepare: (app) => setSyncState(app, { hasSyncedOnce: false, status: 'syncing' }),
  },
  {
    name: 'documents-first-sync-offline',
    account: 'empty',
    prepare: (app) =>
      setSyncState(app, { hasSyncedOnce: false, status: 'offline', error: { code: 'offline' } }),
  },
  {
    name: 'documents-sync-timeout',
    async prepare(app) {
      await failCalls(app, 'listChanges', 'timeout');
      await app.evaluate(({ sync }) => sync.run());
    },
  },
  {
    name: 'documents-offline-long-text',
    hasSmallVariant: true,
    async prepare(app) {
      await app.setOnline(false);
      await editDocument(app, 'work-visa', { ...LONG_FIELDS, pinnedAt: new Date(0).toISOString() });
    },
  },
  {
    name: 'documents-no-pins',
    async prepare(app) {
      for (const id of ['passport', 'boarding-pass', 'national-id']) {
        await editDocument(app, id, { pinnedAt: null });
      }
    },
  },
  {
    name: 'documents-no-results',
    async prepare({ page }) {
      await page.getByRole('searchbox').fill('birth certificate');
      await page.getByText('No matching documents').waitFor();
    },
  },
  { name: 'documents-filter-sheet', hasSmallVariant: true, prepare: chooseFilters },
  {
    name: 'documents-filtered',
    async prepare(app) {
      await chooseFilters(app);
      await clickControl(app, 'Show 1 document');
    },
  },
  { name: 'documents-row-menu', prepare: longPressRow },
  { name: 'documents-folder', prepare: openCustomFolder },
  {
    name: 'documents-folder-empty',
    account: 'empty',
    prepare: (app) => clickControl(app, /^Travel/),
  },
  { name: 'documents-folder-new', prepare: (app) => clickControl(app, 'New folder') },
  {
    name: 'documents-folder-invalid',
    async prepare(app) {
      await clickControl(app, 'New folder');
      await app.waitUntilSettled();
      await app.page.getByRole('textbox', { name: 'Folder name' }).fill('Travel');
      await clickControl(app, 'Create folder');
    },
  },
  {
    name: 'documents-folder-delete',
    async prepare(app) {
      await openCustomFolder(app);
      await clickControl(app, 'Edit folder');
      await clickControl(app, 'Delete folder');
    },
  },
];

const formScenes = [
  { name: 'document-form', path: '/document/form', hasSmallVariant: true },
  {
    name: 'document-form-invalid',
    path: '/document/form',
    prepare: (app) => clickControl(app, 'Save document'),
  },
  {
    name: 'document-form-reminder-past',
    async prepare(app) {
      await editDocument(app, 'work-visa', { expiryDate: addDays(app.sample.today, 3) });
      await app.navigate('/document/form?id=work-visa');
    },
  },
  {
    name: 'document-form-optional-fields',
    path: '/document/form?id=passport',
    prepare: ({ page }) => page.getByRole('textbox', { name: 'Notes' }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'document-form-save-failed',
    isErrorExpected: true,
    path: '/document/form',
    async prepare(app) {
      await chooseSpecimen(app);
      await app.evaluate(({ storage }) => {
        storage.multiSet = () => Promise.reject(new Error('database or disk is full'));
      });
      await clickControl(app, 'Save document');
    },
  },
  { name: 'document-form-not-found', path: '/document/form?id=unknown' },
  {
    name: 'document-form-discard',
    path: '/document/form',
    async prepare(app) {
      await app.page.getByRole('textbox', { name: 'Title' }).fill('Study visa');
      await clickControl(app, 'Close');
    },
  },
];

const detailScenes = [
  {
    name: 'document-detail',
    path: '/document/passport',
    hasSmallVariant: true,
    prepare: ({ page }) => page.getByText('Shared with Sam').waitFor(),
  },
  { name: 'document-detail-linked-event', path: '/document/boarding-pass' },
  { name: 'document-detail-expired', path: '/document/driving-licence' },
  {
    name: 'document-detail-offline-long-text',
    hasSmallVariant: true,
    async prepare(app) {
      await app.setOnline(false);
      await editDocument(app, 'work-visa', LONG_FIELDS);
      await app.navigate('/document/work-visa');
    },
  },
  { name: 'document-detail-uploading', path: '/document/form', prepare: saveNewDocument },
  {
    name: 'document-detail-delete',
    path: '/document/passport',
    prepare: (app) => clickControl(app, 'Delete'),
  },
  {
    name: 'document-detail-refused',
    async prepare(app) {
      await failCalls(app, 'saveDocument', 'permission-denied');
      await editDocument(app, 'tax-card', { notes: 'The original is in the desk drawer.' });
      await app.navigate('/document/tax-card');
      await app.page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'document-detail-loading',
    path: '/document/unknown',
    prepare: ({ evaluate }) =>
      evaluate(({ recordStore: { state } }) => state.setState({ isLoaded: false })),
  },
  { name: 'document-detail-not-found', path: '/document/unknown' },
];

export const scenes = [...listScenes, ...formScenes, ...detailScenes];
