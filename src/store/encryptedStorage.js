import { AppError } from '../domain/errors';
import {
  addFormatVersion,
  getAccountPrefix,
  removeFormatVersion,
  toStorageError,
} from './storedFormat';

const DEVICE_KEY_BYTES = 32;

/** JSON values of one account, encrypted with its device key and addressed by name. */
export function createEncryptedStorage({ storage, keychain, crypto, userId }) {
  const prefix = getAccountPrefix(userId);
  let deviceKeyPromise = null;

  async function loadDeviceKey() {
    const secretName = `${prefix}device-key`;
    const storedKey = await keychain.getSecret(secretName);
    if (storedKey !== null) {
      return crypto.decodeBase64(storedKey);
    }
    const deviceKey = await crypto.getRandomBytes(DEVICE_KEY_BYTES);
    await keychain.setSecret(secretName, crypto.encodeBase64(deviceKey));
    return deviceKey;
  }

  /** A keychain error is not cached and never creates a new key, so a later call can recover. */
  function getDeviceKey() {
    deviceKeyPromise ??= loadDeviceKey().catch((error) => {
      deviceKeyPromise = null;
      throw toStorageError(error);
    });
    return deviceKeyPromise;
  }

  function decodeValue(deviceKey, storedText) {
    if (storedText === null) {
      return { value: null };
    }
    try {
      return { value: JSON.parse(crypto.decryptText(deviceKey, removeFormatVersion(storedText))) };
    } catch (cause) {
      if (cause.code === 'newer-format') {
        return { error: cause };
      }
      return { error: new AppError('storage-corrupt', 'Stored value is inauthentic', { cause }) };
    }
  }

  // AsyncStorage merges the `multiGet` calls of one tick into one that fails as a whole; it never
  // merges `getItem`.
  function readSingleValue(deviceKey, name) {
    return storage.getItem(prefix + name).then(
      (storedText) => decodeValue(deviceKey, storedText),
      (error) => ({ error: toStorageError(error) }),
    );
  }

  /** Resolves with `{ value }` or `{ error }` for each of `names`, in order. */
  async function readValues(names) {
    const deviceKey = await getDeviceKey();
    const readSingly = () => Promise.all(names.map((name) => readSingleValue(deviceKey, name)));
    if (names.length === 1) {
      return readSingly();
    }
    try {
      const storedTexts = new Map(await storage.multiGet(names.map((name) => prefix + name)));
      return names.map((name) => decodeValue(deviceKey, storedTexts.get(prefix + name) ?? null));
    } catch {
      // One unreadable row fails a whole batch on Android; single reads isolate it.
      return readSingly();
    }
  }

  /** Stores `[name, value]` pairs. A null value removes its key. */
  async function writeValues(pairs) {
    const deviceKey = await getDeviceKey();
    const removedKeys = pairs.filter(([, value]) => value === null).map(([name]) => prefix + name);
    const storedPairs = pairs
      .filter(([, value]) => value !== null)
      .map(([name, value]) => [
        prefix + name,
        addFormatVersion(crypto.encryptText(deviceKey, JSON.stringify(value))),
      ]);
    try {
      if (storedPairs.length > 0) {
        await storage.multiSet(storedPairs);
      }
      if (removedKeys.length > 0) {
        await storage.multiRemove(removedKeys);
      }
    } catch (error) {
      throw toStorageError(error);
    }
  }

  async function listNames() {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  return { getDeviceKey, readValues, writeValues, listNames };
}
