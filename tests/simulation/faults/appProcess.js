import mapValues from 'lodash/mapValues';
import { AppError } from '../../../src/domain/errors';
import { createMediaStore } from '../../../src/platform/files/mediaStore';
import { createRangeClient } from '../../../src/platform/files/rangeClient';
import { createAppServices } from '../../../src/services/createAppServices';
import { hangForever, sleep } from './virtualTime';

const SYNCHRONOUS_METHODS = ['getTemporaryUri'];

/**
 * Starts the real app services on `phone`'s fake device. After `kill()`, no call of the process
 * reaches the device or the network, and none returns.
 */
export function startAppProcess(world, phone) {
  const { random, oracle } = world;
  const { dependencies, connection, disk } = phone;
  const killListeners = new Set();
  let isKilled = false;

  function kill() {
    if (!isKilled) {
      isKilled = true;
      world.log(() => `${phone.name} is killed`);
      appServices.stop();
      killListeners.forEach((listener) => listener());
    }
  }

  const waitIfKilled = () => isKilled && hangForever();

  function guardMethod(method) {
    return async (...args) => {
      await waitIfKilled();
      return method(...args).finally(waitIfKilled);
    };
  }

  function guardAdapter(adapter) {
    return mapValues(adapter, (method, name) =>
      typeof method === 'function' && !SYNCHRONOUS_METHODS.includes(name)
        ? guardMethod(async (...args) => method(...args))
        : method,
    );
  }

  /** Runs `write` after the disk's latency. A kill strikes before, during or after it. */
  async function writeToDisk(write, writePartially) {
    if (random.isChosen(disk.latencyRate)) {
      await sleep(random.getInteger(1, random.pickValue([20, 400])));
    }
    await waitIfKilled();
    disk.writesUntilKill -= 1;
    if (disk.writesUntilKill === 0) {
      world.incrementCount('killAtWrite');
      const writeLast = random.pickValue([null, writePartially, write]);
      await Promise.allSettled([writeLast?.()]);
      kill();
      return hangForever();
    }
    return write();
  }

  function isDiskFull() {
    const isFull = random.isChosen(disk.fullRate);
    if (isFull) {
      world.incrementCount('fullDiskWrite');
    }
    return isFull;
  }

  function writeRow(key, value) {
    return writeToDisk(() => {
      dependencies.storage.setFull(isDiskFull());
      return dependencies.storage.setItem(key, value);
    });
  }

  const storage = {
    ...dependencies.storage,
    setItem: writeRow,
    async multiSet(rows) {
      for (const [key, value] of rows) {
        await writeRow(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        await writeToDisk(() => dependencies.storage.multiRemove([key]));
      }
    },
  };

  const { writeRange, copyFile, moveFile, removeFile } = dependencies.fileSystem;

  function writeFile(write, writePartially) {
    return writeToDisk(async () => {
      if (isDiskFull()) {
        await writePartially?.();
        throw new AppError('storage-full', 'No space left on the device');
      }
      return write();
    }, writePartially);
  }

  const fileSystem = {
    ...dependencies.fileSystem,
    writeRange: (path, start, bytes) =>
      writeFile(
        () => writeRange(path, start, bytes),
        () => writeRange(path, start, bytes.subarray(0, bytes.length >> 1)),
      ),
    copyFile: (sourcePath, targetPath) => writeFile(() => copyFile(sourcePath, targetPath)),
    moveFile: (sourcePath, targetPath) => writeToDisk(() => moveFile(sourcePath, targetPath)),
    removeFile: (path) => writeToDisk(() => removeFile(path)),
  };

  const api = { baseUrl: '', call: guardMethod(connection.call) };
  const appServices = createAppServices({
    ...dependencies,
    api,
    mediaStore: createMediaStore({ api, crypto: dependencies.crypto }),
    rangeClient: createRangeClient({ fetch: guardMethod(connection.fetch) }),
    storage: guardAdapter(storage),
    fileSystem: guardAdapter(fileSystem),
    keychain: guardAdapter(dependencies.keychain),
    errorReporter: { report: (error) => !isKilled && oracle.observeError(error) },
  });

  /** Resolves with `{ status: 'succeeded', value }`, or with the status 'failed' or 'killed'. */
  function runAction(action) {
    return new Promise((resolve) => {
      const handleKill = () => resolve({ status: 'killed' });
      killListeners.add(handleKill);
      guardMethod(async () => action())()
        .then(
          (value) => resolve({ status: 'succeeded', value }),
          (error) => {
            oracle.observeError(error);
            world.log(() => `${phone.name} action failed: ${error.code} ${error.message}`);
            resolve({ status: 'failed', error });
          },
        )
        .finally(() => killListeners.delete(handleKill));
      if (isKilled) {
        handleKill();
      }
    });
  }

  return { appServices, runAction, kill, isKilled: () => isKilled };
}
