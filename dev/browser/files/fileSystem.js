import { createStore, delMany, entries, get, keys, set } from 'idb-keyval';
import { AppError } from '../../../src/domain/errors';
import { countCalls } from '../../fakes/countCalls';

const TEMPORARY_URI_PREFIX = 'file:///temporary/';

/** Files as blobs in IndexedDB. Temporary files hold plaintext, so they stay in memory. */
export function createBrowserFileSystem() {
  const database = createStore('valise-files', 'files');
  const temporaryBlobs = new Map();
  // A file that is still being written stays here until it is moved, which keeps appends linear.
  const isTemporary = (path) => path.startsWith(TEMPORARY_URI_PREFIX) || path.endsWith('.partial');

  async function findBlob(path) {
    return isTemporary(path) ? temporaryBlobs.get(path) : get(path, database);
  }

  async function getBlob(path) {
    const blob = await findBlob(path);
    if (!blob) {
      throw new AppError('not-found', `No file exists at ${path}`);
    }
    return blob;
  }

  async function setBlob(path, blob) {
    try {
      await (isTemporary(path) ? temporaryBlobs.set(path, blob) : set(path, blob, database));
    } catch (cause) {
      const code = cause.name === 'QuotaExceededError' ? 'storage-full' : 'storage-failed';
      throw new AppError(code, `Writing ${path} failed`, { cause });
    }
  }

  async function removePaths(paths) {
    paths.forEach((path) => temporaryBlobs.delete(path));
    await delMany(paths, database);
  }

  async function removeByPrefix(prefix) {
    const paths = [...temporaryBlobs.keys(), ...(await keys(database))];
    await removePaths(paths.filter((path) => path.startsWith(prefix)));
  }

  const copyFile = async (sourcePath, targetPath) => setBlob(targetPath, await getBlob(sourcePath));

  return {
    ...countCalls({
      getSize: async (path) => (await findBlob(path))?.size ?? null,
      async readRange(path, start, end) {
        return new Uint8Array(await (await getBlob(path)).slice(start, end).arrayBuffer());
      },
      async writeRange(path, start, bytes) {
        const blob = (await findBlob(path)) ?? new Blob();
        await setBlob(
          path,
          new Blob([blob.slice(0, start), bytes, blob.slice(start + bytes.length)]),
        );
      },
      copyFile,
      async moveFile(sourcePath, targetPath) {
        await copyFile(sourcePath, targetPath);
        await removePaths([sourcePath]);
      },
      async listFiles(directoryPath) {
        return (await entries(database))
          .filter(([path]) => path.startsWith(`${directoryPath}/`))
          .map(([path, blob]) => ({
            name: path.slice(directoryPath.length + 1),
            sizeBytes: blob.size,
          }));
      },
      removeFile: (path) => removePaths([path]),
      removeDirectory: (path) => removeByPrefix(path.replace(/\/?$/, '/')),
      getTemporaryUri: (...names) => TEMPORARY_URI_PREFIX + names.join('/'),
      removeTemporaryFiles: () => removeByPrefix(TEMPORARY_URI_PREFIX),
    }),
    getBlob,
    setBlob,
  };
}
