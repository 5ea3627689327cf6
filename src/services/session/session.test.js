import { createFakeDependencies } from '../../../dev/fakes';
import { buildDocumentFields } from '../../../dev/recordFields';
import { AppError } from '../../domain/errors';
import { createAppServices } from '../createAppServices';

const OTHER_ACCOUNT = { subject: 'user-2', email: 'user-2@example.com', displayName: 'Other' };

let device;
let appServices;
let session;

const flushTimers = () => jest.advanceTimersByTimeAsync(0);
const getStatus = () => session.store.getState().status;

function listAccountData() {
  const names = [...device.storage.rows.keys(), ...device.keychain.secrets.keys()];
  return names.filter((name) => name.includes('user-1'));
}

async function restartApp() {
  await appServices?.stop();
  appServices = createAppServices(device);
  ({ session } = appServices);
  await flushTimers();
}

async function listDocuments() {
  const { recordStore } = await session.waitForAccount();
  await recordStore.waitUntilLoaded();
  return recordStore.listRecords('document');
}

async function signInWithDocument() {
  await session.signIn();
  const { records } = await session.waitForAccount();
  await records.saveRecord('document', 'passport', buildDocumentFields());
}

async function expireSession() {
  device.authClient.expireSession();
  await flushTimers();
}

/** Writes the plaintext copy that a system share leaves on Android, and resolves with its URI. */
async function writeSharedCopy() {
  await flushTimers();
  const uri = device.fileSystem.getTemporaryUri('share', 'Passport.pdf');
  await device.fileSystem.writeRange(uri, 0, new Uint8Array([1]));
  return uri;
}

function throwAccountDeleted() {
  throw new AppError('account-deleted', 'The account is deleted');
}

beforeEach(async () => {
  jest.useFakeTimers();
  device = createFakeDependencies();
  device.api.handlers.createProfile = () => ({});
  device.api.handlers.getAccountStatus = () => ({ status: 'active' });
  await restartApp();
});

afterEach(async () => {
  await appServices.stop();
  jest.useRealTimers();
});

describe('sign-in', () => {
  it('stays signed out without an error when the prompt is cancelled', async () => {
    device.identityProvider.setAccount(null);

    await session.signIn();

    expect(getStatus()).toBe('signedOut');
  });

  it('stays signed out when the profile cannot be created', async () => {
    delete device.api.handlers.createProfile;

    await expect(session.signIn()).rejects.toMatchObject({ code: 'unavailable' });
    await restartApp();

    expect(getStatus()).toBe('signedOut');
  });

  it('restores the account while Firebase Auth never answers (D3)', async () => {
    await signInWithDocument();
    device.authClient.subscribe = () => jest.fn();

    await restartApp();

    expect(await listDocuments()).toHaveLength(1);
  });
});

describe('sign-out', () => {
  it('erases the records and keys of the account', async () => {
    await signInWithDocument();

    await session.signOut();

    expect(listAccountData()).toEqual([]);
  });

  it('removes the plaintext copy of a shared file', async () => {
    await signInWithDocument();
    const uri = await writeSharedCopy();

    await session.signOut();

    expect(device.fileSystem.files.has(uri)).toBe(false);
  });

  it('erases on a full disk', async () => {
    await signInWithDocument();
    device.storage.setFull(true);

    await session.signOut().catch(device.errorReporter.report);

    expect(listAccountData()).toEqual([]);
  });

  it('finishes an interrupted erasure at the next start', async () => {
    await signInWithDocument();
    device.storage.interceptWrites((_key, value) => value === null && new Promise(jest.fn()));
    session.signOut();
    await flushTimers();
    device.storage.interceptWrites(null);

    await restartApp();

    expect([getStatus(), listAccountData()]).toEqual(['signedOut', []]);
  });
});

describe('expired session', () => {
  it('keeps unsynced records for the same account', async () => {
    await signInWithDocument();
    await expireSession();
    expect(session.store.getState()).toMatchObject({ status: 'signedOut', hasExpired: true });

    await session.signIn();

    expect(await listDocuments()).toHaveLength(1);
  });

  it('removes the plaintext copy of a shared file', async () => {
    await signInWithDocument();
    const uri = await writeSharedCopy();

    await expireSession();

    expect(device.fileSystem.files.has(uri)).toBe(false);
  });

  it('shows another account none of the records', async () => {
    await signInWithDocument();
    await expireSession();
    device.identityProvider.setAccount(OTHER_ACCOUNT);

    await session.signIn();

    expect(await listDocuments()).toEqual([]);
  });

  it('erases nothing while the account status is unknown', async () => {
    await signInWithDocument();
    delete device.api.handlers.getAccountStatus;

    await expireSession();

    expect(listAccountData()).toContain('valise/user-1/document/passport');
  });

  it('erases the account when the server says that it is deleted', async () => {
    await signInWithDocument();
    device.api.handlers.getAccountStatus = () => ({ status: 'deleted' });

    await expireSession();

    expect(listAccountData()).toEqual([]);
  });
});

describe('account deletion', () => {
  it('deletes nothing when offline', async () => {
    await signInWithDocument();
    device.network.setOnline(false);

    await expect(session.deleteAccount()).rejects.toMatchObject({ code: 'offline' });

    expect(await listDocuments()).toHaveLength(1);
  });

  it('erases the device when an earlier attempt already succeeded', async () => {
    await signInWithDocument();
    device.api.handlers.deleteAccount = throwAccountDeleted;

    await session.deleteAccount();

    expect([getStatus(), listAccountData()]).toEqual(['signedOut', []]);
  });

  it('erases the device when any call is refused as account-deleted', async () => {
    await signInWithDocument();
    device.api.handlers.listChanges = throwAccountDeleted;

    await (await session.waitForAccount()).sync.run();
    await flushTimers();

    expect([getStatus(), listAccountData()]).toEqual(['signedOut', []]);
  });
});

describe('restoring an account', () => {
  it('has the first rows when it signs in, without waiting for the other records', async () => {
    await signInWithDocument();
    const { records, startupIndex } = await session.waitForAccount();
    await startupIndex.update();
    await records.saveRecord('document', 'visa', buildDocumentFields());
    let releaseRead;
    const blockedRead = new Promise((resolve) => {
      releaseRead = resolve;
    });
    device.storage.interceptReads((key) => key.endsWith('/visa') && blockedRead);

    await restartApp();

    const { recordStore } = session.store.getState().account;
    expect(recordStore.listRecords('document').map(({ id }) => id)).toEqual(['passport']);
    releaseRead();
  });

  it('signs in with a load error when the keychain cannot be read', async () => {
    await signInWithDocument();
    device.keychain.setReadError(new Error('The keychain is locked'));

    await restartApp();

    const { recordStore } = session.store.getState().account;
    expect(recordStore.state.getState().loadError).toMatchObject({ code: 'storage-failed' });
  });
});
