import { Directory, File, FileMode, Paths } from 'expo-file-system';
import chunk from 'lodash/chunk';
import { AppError } from '../../domain/errors';
import { createWriteError } from './fileErrors';

const ROOT_DIRECTORY_NAME = 'accounts';
const TEMPORARY_DIRECTORY_NAME = 'Temporary';
/** The cache subdirectories in which this app and its libraries write plaintext. */
const PLAINTEXT_DIRECTORY_NAMES = [
  TEMPORARY_DIRECTORY_NAME,
  'ImagePicker',
  'DocumentPicker',
  'ImageManipulator',
];
const LISTING_BATCH_SIZE = 100;
const CREATE_OPTIONS = { intermediates: true, idempotent: true };

/** A path is a `file:` URI, or is relative to a directory that the OS never purges. */
function resolvePath(path) {
  return path.startsWith('file:') ? [path] : [Paths.document, ROOT_DIRECTORY_NAME, path];
}

function getExistingFile(path) {
  const file = new File(...resolvePath(path));
  if (!file.exists) {
    throw new AppError('not-found', 'No file exists at the given path');
  }
  return file;
}

function withHandle(file, mode, offset, task) {
  const handle = file.open(mode);
  try {
    handle.offset = offset;
    return task(handle);
  } finally {
    handle.close();
  }
}

/** Runs `write` on the file at `path`, after creating its parent directories. */
async function writeTarget(operation, path, write) {
  try {
    const file = new File(...resolvePath(path));
    file.parentDirectory.create(CREATE_OPTIONS);
    await write(file);
  } catch (cause) {
    throw createWriteError(operation, cause);
  }
}

function removeIfPresent(entry) {
  if (entry.exists) {
    entry.delete();
  }
}

/** The native calls are synchronous, so a long loop of them has to let frames render. */
function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function createFileSystem() {
  return {
    /** Returns null for an absent file, whose native size is 0. */
    async getSize(path) {
      const file = new File(...resolvePath(path));
      return file.exists ? file.size : null;
    },

    /** Returns the bytes from `start` up to `end` or the end of the file. */
    async readRange(path, start, end) {
      return withHandle(getExistingFile(path), FileMode.ReadOnly, start, (handle) =>
        handle.readBytes(end - start),
      );
    },

    /** Writes `bytes` at `start`, which is at most the size of the file, creating it if needed. */
    writeRange(path, start, bytes) {
      return writeTarget('writeRange', path, (file) => {
        if (!file.exists) {
          file.create();
        }
        // Unlike `File.write` with `append`, a handle reports a full disk on iOS as a catchable error.
        withHandle(file, FileMode.ReadWrite, start, (handle) => handle.writeBytes(bytes));
      });
    },

    async copyFile(sourcePath, targetPath) {
      const source = getExistingFile(sourcePath);
      await writeTarget('copyFile', targetPath, (file) => source.copy(file, { overwrite: true }));
    },

    async moveFile(sourcePath, targetPath) {
      const source = getExistingFile(sourcePath);
      await writeTarget('moveFile', targetPath, (file) => source.move(file, { overwrite: true }));
    },

    /** Returns [{ name, sizeBytes }] for a directory that contains only files. */
    async listFiles(path) {
      const directory = new Directory(...resolvePath(path));
      const files = [];
      for (const batch of chunk(directory.exists ? directory.list() : [], LISTING_BATCH_SIZE)) {
        files.push(...batch.map((file) => ({ name: file.name, sizeBytes: file.size })));
        await yieldToEventLoop();
      }
      return files;
    },

    async removeFile(path) {
      removeIfPresent(new File(...resolvePath(path)));
    },

    async removeDirectory(path) {
      removeIfPresent(new Directory(...resolvePath(path)));
    },

    /** Returns the URI for plaintext that `removeTemporaryFiles` covers. */
    getTemporaryUri(...names) {
      // `Paths.join` leaves these characters unescaped, and Android's `URI.create` rejects them.
      const uri = Paths.join(Paths.cache, TEMPORARY_DIRECTORY_NAME, ...names);
      return uri.replace(/[[\]^|]/g, encodeURIComponent);
    },

    async removeTemporaryFiles() {
      for (const name of PLAINTEXT_DIRECTORY_NAMES) {
        removeIfPresent(new Directory(Paths.cache, name));
      }
    },
  };
}
