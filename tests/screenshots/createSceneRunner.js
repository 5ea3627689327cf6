import fs from 'node:fs';
import mapValues from 'lodash/mapValues';
import once from 'lodash/once';
import { SAMPLE_NOTE_PASSWORD, TEST_ACCOUNTS } from '../../dev/accounts/testAccounts';
import { seedSampleData } from '../../dev/sampleData';
import { HOME_TIME_ZONE } from '../../dev/sampleData/items';
import { toEpochMs } from '../../src/domain/time';
import { createAccountIdentity } from '../support/accounts';
import { captureDeviceSnapshot, restoreDeviceSnapshot } from '../support/browser/deviceSnapshot';
import { openApp } from '../support/browser/openApp';
import { backdateNotes } from './backdateNotes';
import { createSettleWaiter } from './waitUntilSettled';

const SNAPSHOT_PATH = '.cache/sample-device.json';
const SAMPLE_PINNED_COUNT = 3;
const DOWNLOAD_TIMEOUT_MS = 120_000;
const SCENE_TIME = '14:10';
const READ_CALL_PATTERN = /\/functions\/(list|get|download|createProfile|registerPushToken|s\/)/;
const FIRST_SYNC_SETTLING = { quietPeriodMs: 1000, timeoutMs: 30_000 };

const isWriteCall = (url) => url.includes('/functions/') && !READ_CALL_PATTERN.test(url);

async function waitForSampleFiles({ page, waitUntilSettled }) {
  const lastPinnedLabel = page.getByText('Offline', { exact: true }).nth(SAMPLE_PINNED_COUNT - 1);
  await lastPinnedLabel.waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });
  await waitUntilSettled(FIRST_SYNC_SETTLING);
}

/** Returns `openScene(scene)`, which resolves with an app in the state that `scene` describes. */
export function createSceneRunner(browser, contextOptions) {
  const getSharedSample = once(() => seedSampleData());

  async function openDevice({ sample, snapshot, prepareRoutes, ...options }) {
    let waitUntilSettled;
    const app = await openApp(browser, {
      ...contextOptions,
      ...options,
      nowMs: toEpochMs(`${sample.today}T${SCENE_TIME}`, HOME_TIME_ZONE),
      async beforeLoad({ page }) {
        if (snapshot) {
          await restoreDeviceSnapshot(page, snapshot);
        }
        await prepareRoutes?.(page);
        const isHeld = (url) => Boolean(snapshot) && isWriteCall(url);
        waitUntilSettled = createSettleWaiter(page, (request) => isHeld(request.url()));
        // A copy of the shared sample gets no answer to its writes, so no other scene sees them.
        await page.route(
          (url) => isHeld(url.href),
          () => {},
        );
      },
    });
    return { ...app, waitUntilSettled, sample: { ...sample, notePassword: SAMPLE_NOTE_PASSWORD } };
  }

  async function openSyncedDevice(options) {
    const app = await openDevice(options);
    await app.waitUntilSettled(FIRST_SYNC_SETTLING);
    return app;
  }

  // The snapshot is valid for as long as the emulators that issued its user id keep running.
  const getSampleSnapshot = once(async () => {
    const sample = await getSharedSample();
    const cachedSnapshot = fs.existsSync(SNAPSHOT_PATH)
      ? fs.readFileSync(SNAPSHOT_PATH, 'utf8')
      : '';
    if (cachedSnapshot.includes(sample.alex.userId)) {
      return cachedSnapshot;
    }
    const app = await openSyncedDevice({
      sample,
      account: TEST_ACCOUNTS.alex,
      prepareRoutes: (page) => backdateNotes(page, sample.today),
    });
    await waitForSampleFiles(app);
    const snapshot = await captureDeviceSnapshot(app.page);
    await app.close();
    fs.writeFileSync(SNAPSHOT_PATH, snapshot);
    return snapshot;
  });

  const deviceOpeners = {
    signedOut: async () => openDevice({ sample: await getSharedSample() }),
    empty: async () =>
      openDevice({
        sample: await getSharedSample(),
        account: createAccountIdentity(TEST_ACCOUNTS.alex),
      }),
    sample: async () =>
      openDevice({
        sample: await getSharedSample(),
        snapshot: await getSampleSnapshot(),
      }),
    async ownSample() {
      const accounts = mapValues(TEST_ACCOUNTS, (account) => createAccountIdentity(account));
      return openSyncedDevice({ sample: await seedSampleData(accounts), account: accounts.alex });
    },
  };

  return async function openScene({ name, account = 'sample', path = '/', prepare }) {
    const app = await deviceOpeners[account]();
    try {
      await app.evaluate(({ recordStore }) => recordStore?.waitUntilLoaded());
      if (path !== '/') {
        await app.navigate(path);
      }
      await prepare?.(app);
      await app.waitUntilSettled();
      return app;
    } catch (error) {
      await app.page.screenshot({ path: `.cache/failed-scenes/${name}.png` });
      await app.close();
      throw new Error([error.message, ...app.errors].join('\n'), { cause: error });
    }
  };
}
