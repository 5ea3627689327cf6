import { createFakeDependencies } from '../../../dev/fakes';
import { createFakeIdentityProvider } from '../../../dev/fakes/identityProvider';
import { startAppProcess } from './appProcess';
import { createConnection } from './connection';
import { createSeededCrypto } from './seededCrypto';
import { sleep } from './virtualTime';

// A cached account opens first and closes once Auth reports that its session has expired.
const SIGN_IN_DELAY_MS = 1000;

/** A fake device of `user`, whose data outlives the app processes that `launch` starts on it. */
export function createPhone(world, { name, user, platformName }) {
  const { uid: subject, email, displayName } = user;
  const dependencies = createFakeDependencies({
    platformName,
    crypto: createSeededCrypto(world.random),
    identityProvider: createFakeIdentityProvider({ subject, email, displayName }),
  });
  let appProcess = null;

  /** Starts the app, signs in when needed, and resolves with whether its records have loaded. */
  async function launch() {
    appProcess?.kill();
    appProcess = startAppProcess(world, phone);
    phone.openNote = null;
    const { appServices } = appProcess;
    phone.appServices = appServices;
    const { status } = await appProcess.runAction(async () => {
      if (dependencies.authClient.getUserId() === null) {
        await sleep(SIGN_IN_DELAY_MS);
      }
      if ((await appServices.session.waitForAccount()) === null) {
        await appServices.session.signIn();
      }
      phone.services = { ...appServices, ...(await appServices.session.waitForAccount()) };
      await phone.services.recordStore.waitUntilLoaded();
    });
    if (status !== 'succeeded') {
      appProcess.kill();
    }
    return status === 'succeeded';
  }

  const phone = {
    name,
    userId: user.uid,
    dependencies,
    connection: createConnection(world, {
      phoneName: name,
      userId: user.uid,
      network: dependencies.network,
      getShownNote: (id) =>
        phone.appServices.session.store.getState().account.recordStore.getRecord('note', id),
    }),
    disk: {
      latencyRate: world.random.pickValue([0.02, 0.3, 0.9]),
      fullRate: 0,
      writesUntilKill: 0,
    },
    appServices: null,
    services: null,
    openNote: null,
    launch,
    isRunning: () => !appProcess.isKilled(),
    kill: () => appProcess?.kill(),
    runAction: (action) => appProcess.runAction(action),
    listRecords: (type) => phone.services.recordStore.listRecords(type),
  };
  return phone;
}
