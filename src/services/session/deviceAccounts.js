import pLimit from 'p-limit';
import { getAccountPrefix, readAppValue, writeAppValue } from '../../store/storedFormat';

const ACCOUNTS_VALUE = 'accounts';

/**
 * The accounts that have data on this device, as `{ user, deviceId, state }`. `state` is 'active',
 * 'expired' (kept until that user signs in again) or 'erasing' (resumed after an interruption).
 */
export function createDeviceAccounts({ storage, keychain, fileSystem }) {
  const runExclusively = pLimit(1);

  async function listAccounts() {
    return (await readAppValue(storage, ACCOUNTS_VALUE)) ?? [];
  }

  /** Replaces the account with `getNextAccount(account)`; undefined means absent. */
  function updateAccount(userId, getNextAccount) {
    return runExclusively(async () => {
      const accounts = await listAccounts();
      const account = getNextAccount(accounts.find(({ user }) => user.id === userId));
      const otherAccounts = accounts.filter(({ user }) => user.id !== userId);
      await writeAppValue(storage, ACCOUNTS_VALUE, otherAccounts.concat(account ?? []));
      return account;
    });
  }

  function setAccountState(userId, state) {
    return updateAccount(userId, (account) => account && { ...account, state });
  }

  async function eraseAccountData(userId) {
    const prefix = getAccountPrefix(userId);
    await keychain.removeSecrets(prefix);
    await storage.multiRemove((await storage.getAllKeys()).filter((key) => key.startsWith(prefix)));
    await fileSystem.removeDirectory(userId);
    await updateAccount(userId, () => undefined);
  }

  return { listAccounts, updateAccount, setAccountState, eraseAccountData };
}
