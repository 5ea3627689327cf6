import { DAY_MS } from '../../../src/domain/time';
import { chooseSpecimen, clickControl, failCalls } from '../documentSceneSteps';

const PASSPORT_PATH = '/document/passport';

function openSharedDocument(app, documentId) {
  return app.navigate(`/document/${app.sample.sam.userId}_${documentId}`);
}

/** Returns a `prepare` that opens the Shared tab while `listShared` fails with `code`. */
function createListingFailure(code) {
  return async (app) => {
    await failCalls(app, 'listShared', code);
    await app.navigate('/shared');
  };
}

/** Returns a `prepare` that submits the private form while `grantAccess` fails with `code`. */
function createGrantFailure(code) {
  return async (app) => {
    await failCalls(app, 'grantAccess', code);
    await clickControl(app, 'Share');
    await app.page.getByRole('textbox', { name: 'Their account e-mail' }).fill('jo@example.com');
    await clickControl(app, 'Give access');
  };
}

async function markFileReplaced({ evaluate }) {
  await evaluate(({ recordStore, records, clock }, retentionMs) => {
    const { record } = recordStore.getEntry('document', 'passport');
    const previousFile = {
      replacedByName: 'Sam Demo',
      replacedAt: new Date(clock.getNowMs()).toISOString(),
      expiresAt: new Date(clock.getNowMs() + retentionMs).toISOString(),
    };
    return records.applyServerRecord('document', { ...record, previousFile });
  }, 30 * DAY_MS);
}

const tabScenes = [
  {
    name: 'shared-list',
    path: '/shared',
    hasSmallVariant: true,
    prepare: ({ page }) => page.getByTestId('shared-list').locator('img').nth(2).waitFor(),
  },
  { name: 'shared-empty', account: 'empty', path: '/shared' },
  {
    name: 'shared-loading',
    account: 'empty',
    async prepare(app) {
      await failCalls(app, 'listShared');
      await app.restart('/shared');
    },
  },
  { name: 'shared-unavailable', account: 'empty', prepare: createListingFailure('unavailable') },
  { name: 'shared-timeout', prepare: createListingFailure('timeout') },
  { name: 'shared-offline', path: '/shared', prepare: ({ setOnline }) => setOnline(false) },
  {
    name: 'shared-no-results',
    path: '/shared',
    async prepare({ page }) {
      await page.getByRole('searchbox', { name: 'Search shared with me' }).fill('tax');
      await page.getByText('No matching documents').waitFor();
    },
  },
];

const recipientScenes = [
  {
    name: 'shared-comments-loading',
    async prepare(app) {
      await failCalls(app, 'listComments');
      await openSharedDocument(app, 'return-flights');
    },
  },
  { name: 'shared-detail-view', prepare: (app) => openSharedDocument(app, 'sam-passport') },
  {
    name: 'shared-detail-edit',
    hasSmallVariant: true,
    prepare: (app) => openSharedDocument(app, 'return-flights'),
  },
  {
    name: 'shared-detail-offline',
    async prepare(app) {
      await app.setOnline(false);
      await openSharedDocument(app, 'travel-insurance');
    },
  },
  {
    name: 'shared-comment-failed',
    async prepare(app) {
      await failCalls(app, 'addComment', 'timeout');
      await openSharedDocument(app, 'return-flights');
      await app.page.getByRole('textbox', { name: 'Add a comment' }).fill('Window for me, please');
      await clickControl(app, 'Send comment');
      await app.page.getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'shared-replace-file',
    async prepare(app) {
      await openSharedDocument(app, 'return-flights');
      await clickControl(app, 'Replace file');
      await chooseSpecimen(app);
    },
  },
];

const ownerScenes = [
  {
    name: 'share-private',
    path: PASSPORT_PATH,
    hasSmallVariant: true,
    prepare: (app) => clickControl(app, 'Share'),
  },
  {
    name: 'share-public',
    path: PASSPORT_PATH,
    hasSmallVariant: true,
    async prepare(app) {
      await clickControl(app, 'Share');
      await clickControl(app, 'Public', 'tab');
    },
  },
  {
    name: 'share-no-account',
    path: '/document/tax-card',
    prepare: createGrantFailure('recipient-not-found'),
  },
  {
    name: 'share-refused',
    path: '/document/tax-card',
    prepare: createGrantFailure('permission-denied'),
  },
  {
    name: 'share-timeout',
    async prepare(app) {
      await failCalls(app, 'listShares', 'timeout');
      await app.navigate(PASSPORT_PATH);
      await clickControl(app, 'Share');
    },
  },
  {
    name: 'share-offline',
    path: PASSPORT_PATH,
    async prepare(app) {
      await app.setOnline(false);
      await clickControl(app, 'Share');
    },
  },
  {
    name: 'share-uploading',
    path: '/document/form',
    async prepare(app) {
      await chooseSpecimen(app);
      await clickControl(app, 'Save document');
      await clickControl(app, 'Share');
    },
  },
  { name: 'share-file-replaced', path: PASSPORT_PATH, prepare: markFileReplaced },
  {
    name: 'share-restore-file',
    path: PASSPORT_PATH,
    async prepare(app) {
      await markFileReplaced(app);
      await clickControl(app, 'Restore');
    },
  },
];

export const scenes = [...tabScenes, ...recipientScenes, ...ownerScenes];
