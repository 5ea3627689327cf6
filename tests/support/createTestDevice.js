import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import pick from 'lodash/pick';
import { connectEmulators } from '../../dev/connectEmulators';
import { createFakeDependencies } from '../../dev/fakes';
import { createFakeIdentityProvider } from '../../dev/fakes/identityProvider';
import { createMediaAdapters } from '../../src/platform/files/mediaAdapters';
import { createAppServices } from '../../src/services/createAppServices';
import { createAccountIdentity } from './accounts';
import { createConnection } from './createConnection';

const openDevices = new Set();

afterEach(() => Promise.all([...openDevices].map((device) => device.close())));

/** Firebase Auth's AsyncStorage rows, apart from the app's so that storage faults spare them. */
function createAuthStorage() {
  const rows = new Map();
  return {
    rows,
    getItem: async (key) => rows.get(key) ?? null,
    setItem: async (key, value) => void rows.set(key, value),
    removeItem: async (key) => void rows.delete(key),
  };
}

/**
 * Starts the app's services on a fake phone whose authentication, API and media store are the
 * production adapters on the emulators. The device is closed after the test.
 * Other options are those of `createFakeDependencies`.
 */
export async function createTestDevice({ account = createAccountIdentity(), ...options } = {}) {
  const connection = await createConnection();
  const authStorage = createAuthStorage();
  const appName = randomUUID();
  const dependencies = createFakeDependencies({
    identityProvider: createFakeIdentityProvider(account),
    ...options,
  });
  const mediaOverrides = pick(options, ['mediaStore', 'rangeClient']);
  let runningApp = null;

  function start() {
    const { firebaseApp, adapters } = connectEmulators({
      origin: connection.origin,
      persistence: getReactNativePersistence(authStorage),
      network: dependencies.network,
      appName,
    });
    Object.assign(dependencies, adapters);
    Object.assign(dependencies, createMediaAdapters(dependencies), mediaOverrides);
    device.appServices = createAppServices({ ...dependencies });
    runningApp = firebaseApp;
    return device.appServices.session.waitForAccount();
  }

  async function stop() {
    const firebaseApp = runningApp;
    runningApp = null;
    if (firebaseApp) {
      await Promise.all([device.appServices.stop(), deleteApp(firebaseApp)]);
    }
  }

  const device = {
    account,
    connection,
    dependencies,
    appServices: null,
    start,
    /** Ends the process; storage, keychain, files and notifications remain. */
    stop,
    async restart() {
      await stop();
      await start();
    },
    getServices: () => ({
      ...device.appServices,
      ...device.appServices.session.store.getState().account,
    }),
    /** Resolves with the services once the first sync has finished. */
    async signIn() {
      await device.appServices.session.signIn();
      const services = device.getServices();
      await services.recordStore.waitUntilLoaded();
      await services.sync.run();
      return services;
    },
    setOnline(isOnline) {
      connection.setOnline(isOnline);
      dependencies.network.setOnline(isOnline);
    },
    /** Marks the persisted ID token as expired, which takes effect at the next start. */
    expireIdToken(ageMs = 0) {
      for (const [key, value] of authStorage.rows) {
        const user = JSON.parse(value);
        user.stsTokenManager.expirationTime = Date.now() - ageMs;
        authStorage.rows.set(key, JSON.stringify(user));
      }
    },
    async close() {
      openDevices.delete(device);
      await Promise.all([stop(), connection.close()]);
    },
  };

  openDevices.add(device);
  await start();
  return device;
}

/** Like `createTestDevice`, and resolves once the device has signed in and synced. */
export async function createSignedInDevice(options) {
  const device = await createTestDevice(options);
  await device.signIn();
  return device;
}
