import { AppError } from '../../../src/domain/errors';
import { countCalls } from '../countCalls';

export const CACHE_DIRECTORY_URI = 'file:///cache/';

/** An in-memory file system. Like the real one, a write that fills the disk leaves a torn file. */
export function createFakeFileSystem() {
  const files = new Map();
  const byteCounts = { read: 0, written: 0 };
  let capacityBytes = Infinity;

  function getFile(path) {
    if (!files.has(path)) {
      throw new AppError('not-found', `No file exists at ${path}`);
    }
    return files.get(path);
  }

  function getUsedBytes() {
    return [...files.values()].reduce((sum, bytes) => sum + bytes.length, 0);
  }

  /** Grows by doubling, so that appending to a large file does not copy it each time. */
  function resizeFile(bytes, length) {
    if (bytes.byteOffset + length <= bytes.buffer.byteLength) {
      return new Uint8Array(bytes.buffer, bytes.byteOffset, length);
    }
    const resizedBytes = new Uint8Array(Math.max(length, bytes.length * 2)).subarray(0, length);
    resizedBytes.set(bytes);
    return resizedBytes;
  }

  async function writeRange(path, start, bytes) {
    const file = files.get(path) ?? new Uint8Array();
    if (start > file.length) {
      throw new Error(`start ${start} is past the end of ${path}; iOS and Android differ there`);
    }
    const freeBytes =
      capacityBytes === Infinity ? Infinity : Math.max(0, capacityBytes - getUsedBytes());
    const writtenBytes = bytes.subarray(0, Math.min(bytes.length, file.length - start + freeBytes));
    const updatedFile = resizeFile(file, Math.max(file.length, start + writtenBytes.length));
    updatedFile.set(writtenBytes, start);
    files.set(path, updatedFile);
    byteCounts.written += writtenBytes.length;
    if (writtenBytes.length < bytes.length) {
      throw new AppError('storage-full', `Writing ${bytes.length} bytes exceeds the capacity`);
    }
  }

  function removeByPrefix(prefix) {
    [...files.keys()]
      .filter((path) => path.startsWith(prefix))
      .forEach((path) => files.delete(path));
  }

  return {
    ...countCalls({
      getSize: async (path) => files.get(path)?.length ?? null,
      async readRange(path, start, end) {
        const bytes = new Uint8Array(getFile(path).subarray(start, end));
        byteCounts.read += bytes.length;
        return bytes;
      },
      writeRange,
      async copyFile(sourcePath, targetPath) {
        const bytes = getFile(sourcePath);
        files.delete(targetPath);
        await writeRange(targetPath, 0, bytes);
      },
      async moveFile(sourcePath, targetPath) {
        files.set(targetPath, getFile(sourcePath));
        files.delete(sourcePath);
      },
      listFiles: async (directoryPath) =>
        [...files]
          .filter(([path]) => path.startsWith(`${directoryPath}/`))
          .map(([path, bytes]) => ({
            name: path.slice(directoryPath.length + 1),
            sizeBytes: bytes.length,
          })),
      async removeFile(path) {
        files.delete(path);
      },
      removeDirectory: async (path) => removeByPrefix(path.replace(/\/?$/, '/')),
      getTemporaryUri: (...names) => `${CACHE_DIRECTORY_URI}Temporary/${names.join('/')}`,
      removeTemporaryFiles: async () => removeByPrefix(CACHE_DIRECTORY_URI),
    }),
    files,
    byteCounts,
    getUsedBytes,
    listTemporaryUris: () =>
      [...files.keys()].filter((path) => path.startsWith(CACHE_DIRECTORY_URI)),
    /** Does what the OS does when it needs space. */
    purgeCache: () => removeByPrefix(CACHE_DIRECTORY_URI),
    setCapacityBytes(value) {
      capacityBytes = value;
    },
  };
}
