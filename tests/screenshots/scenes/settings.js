const SETTINGS_PATH = '/settings';
const DELETE_ACCOUNT_PATH = '/settings/delete-account';

function clickButton({ page }, name) {
  return page.getByRole('button', { name }).last().click();
}

function setSyncState({ evaluate }, state) {
  return evaluate(async ({ sync }, nextState) => {
    await sync.run();
    sync.store.setState(nextState);
  }, state);
}

async function editOffline({ evaluate, setOnline }) {
  await setOnline(false);
  await evaluate(async ({ records, recordStore }) => {
    for (const { id } of recordStore.listRecords('document').slice(0, 2)) {
      await records.saveRecord('document', id, { notes: 'Edited offline' });
    }
  });
}

function confirmDeletion({ page }) {
  return page.getByLabel('Type DELETE to confirm').fill('DELETE');
}

export const scenes = [
  { name: 'settings', path: SETTINGS_PATH, hasSmallVariant: true },
  {
    name: 'settings-end',
    path: SETTINGS_PATH,
    hasSmallVariant: true,
    prepare: ({ page }) => page.getByText('Version').scrollIntoViewIfNeeded(),
  },
  { name: 'settings-offline', path: SETTINGS_PATH, hasSmallVariant: true, prepare: editOffline },
  {
    name: 'settings-syncing',
    path: SETTINGS_PATH,
    prepare: (app) => setSyncState(app, { status: 'syncing', pendingCount: 3 }),
  },
  {
    name: 'settings-timed-out',
    path: SETTINGS_PATH,
    prepare: (app) =>
      setSyncState(app, { status: 'failed', error: { code: 'timeout' }, pendingCount: 1 }),
  },
  {
    name: 'settings-refused',
    path: SETTINGS_PATH,
    prepare: (app) => setSyncState(app, { pendingCount: 1, rejectedCount: 1 }),
  },
  {
    name: 'settings-long-name',
    hasSmallVariant: true,
    async prepare({ evaluate, navigate }) {
      await evaluate(({ user }) => {
        user.displayName = 'Maximiliana Wolfeschlegelsteinhausen de la Cruz y Fernández';
        user.email = 'maximiliana.wolfeschlegelsteinhausen@departures.example.com';
      });
      await navigate(SETTINGS_PATH);
    },
  },
  {
    name: 'settings-appearance',
    path: SETTINGS_PATH,
    prepare: (app) => clickButton(app, 'Appearance'),
  },
  {
    name: 'settings-no-screen-lock',
    path: SETTINGS_PATH,
    async prepare({ page, evaluate }) {
      await evaluate(({ biometrics }) => {
        biometrics.getSecurityLevel = async () => 'none';
      });
      await page.getByRole('switch', { name: 'App lock' }).click();
    },
  },
  {
    name: 'settings-clear-storage',
    async prepare(app) {
      await app.evaluate(({ files }) => {
        files.getUsage = async () => ({ totalBytes: 48_000_000, clearableBytes: 31_000_000 });
      });
      await app.navigate(SETTINGS_PATH);
      await clickButton(app, 'Clear offline storage');
    },
  },
  {
    name: 'settings-sign-out',
    path: SETTINGS_PATH,
    prepare: (app) => clickButton(app, 'Sign out'),
  },
  {
    name: 'settings-sign-out-unsynced',
    path: SETTINGS_PATH,
    hasSmallVariant: true,
    async prepare(app) {
      await editOffline(app);
      await clickButton(app, 'Sign out');
    },
  },
  { name: 'settings-privacy', path: '/settings/privacy' },
  { name: 'settings-delete-account', path: DELETE_ACCOUNT_PATH, hasSmallVariant: true },
  {
    name: 'settings-delete-account-offline',
    path: DELETE_ACCOUNT_PATH,
    async prepare(app) {
      await app.setOnline(false);
      await confirmDeletion(app);
      await clickButton(app, 'Delete my account and data');
    },
  },
  {
    name: 'settings-account-deleted',
    account: 'empty',
    path: DELETE_ACCOUNT_PATH,
    async prepare(app) {
      await confirmDeletion(app);
      await clickButton(app, 'Delete my account and data');
      await app.page.getByText('Your account has been deleted').waitFor();
    },
  },
];
