import { createStore } from 'zustand/vanilla';
import { FILE_CHUNK_BYTES } from '../../domain/limits';

const PARTIAL_SUFFIX = '.partial';

/**
 * The account's encrypted files by key. The directory is the index, so the two cannot disagree. A
 * file is written under a partial name and then moved, so an entry is either complete or absent.
 * `store.presence[fileKey]` tells whether a key that has been checked or changed is cached.
 */
export function createFileCache({ user, fileSystem, encryptedFiles }) {
  const directoryPath = `${user.id}/files`;
  const store = createStore(() => ({ presence: {} }));
  // Stored sizes by file name. `listing` merges the directory into it once.
  const sizes = new Map();
  let listing = null;

  // Ids contain no underscore, so the mapping between keys and names is reversible.
  const getName = (fileKey) => fileKey.replaceAll('/', '_');
  const getPath = (fileKey) => `${directoryPath}/${getName(fileKey)}`;
  const getPartialPath = (fileKey) => getPath(fileKey) + PARTIAL_SUFFIX;

  function setPresence(fileKey, isCached) {
    store.setState(({ presence }) => ({ presence: { ...presence, [fileKey]: isCached } }));
  }

  async function hasFile(fileKey) {
    if (store.getState().presence[fileKey] === undefined) {
      const sizeBytes = await fileSystem.getSize(getPath(fileKey));
      // A write or removal that finished in the meantime has the newer answer.
      setPresence(fileKey, store.getState().presence[fileKey] ?? sizeBytes !== null);
    }
    return store.getState().presence[fileKey];
  }

  /** Turns the partial file of `fileKey` into its entry. */
  async function commitFile(fileKey) {
    await fileSystem.moveFile(getPartialPath(fileKey), getPath(fileKey));
    sizes.delete(getName(fileKey) + PARTIAL_SUFFIX);
    sizes.set(getName(fileKey), await fileSystem.getSize(getPath(fileKey)));
    setPresence(fileKey, true);
  }

  async function removeFile(fileKey) {
    await fileSystem.removeFile(getPath(fileKey));
    await fileSystem.removeFile(getPartialPath(fileKey));
    sizes.delete(getName(fileKey));
    sizes.delete(getName(fileKey) + PARTIAL_SUFFIX);
    if (store.getState().presence[fileKey] !== undefined) {
      setPresence(fileKey, false);
    }
  }

  async function writeAtomically(fileKey, writePartialFile) {
    try {
      await writePartialFile(getPartialPath(fileKey));
    } catch (error) {
      await fileSystem.removeFile(getPartialPath(fileKey));
      throw error;
    }
    await commitFile(fileKey);
  }

  function writeFile(fileKey, bytes, segmentBytes = FILE_CHUNK_BYTES) {
    return writeAtomically(fileKey, (path) => encryptedFiles.writeBytes(path, bytes, segmentBytes));
  }

  /** Stores a preview or thumbnail as one segment, so that showing it takes one decryption. */
  function writeImage(fileKey, bytes) {
    return writeFile(fileKey, bytes, bytes.length);
  }

  function copyFile(sourceKey, targetKey) {
    return writeAtomically(targetKey, (path) => fileSystem.copyFile(getPath(sourceKey), path));
  }

  /** Opens the partial file of a download, which survives an interruption until `commitFile`. */
  function openWriter(fileKey, sizeBytes) {
    sizes.set(getName(fileKey) + PARTIAL_SUFFIX, sizeBytes);
    const layout = { segmentBytes: FILE_CHUNK_BYTES, sizeBytes };
    return encryptedFiles.openWriter(getPartialPath(fileKey), layout);
  }

  async function loadListing() {
    try {
      for (const { name, sizeBytes } of await fileSystem.listFiles(directoryPath)) {
        sizes.set(name, sizeBytes);
      }
    } catch (error) {
      listing = null;
      throw error;
    }
  }

  /** Returns [{ fileKey, sizeBytes, isPartial }]. */
  async function listEntries() {
    listing ??= loadListing();
    await listing;
    return [...sizes].map(([name, sizeBytes]) => ({
      fileKey: name.replace(PARTIAL_SUFFIX, '').replaceAll('_', '/'),
      sizeBytes,
      isPartial: name.endsWith(PARTIAL_SUFFIX),
    }));
  }

  /** Removes the entries whose first segment the device key does not decrypt. */
  async function removeUndecryptableFiles() {
    for (const { fileKey } of (await listEntries()).filter(({ isPartial }) => !isPartial)) {
      try {
        await (await encryptedFiles.openReader(getPath(fileKey))).readRange(0, 1);
      } catch (error) {
        if (isUnusableEntryError(error)) {
          await removeFile(fileKey);
        } else if (error.code !== 'newer-format') {
          throw error;
        }
      }
    }
  }

  return {
    store,
    hasFile,
    listEntries,
    openReader: (fileKey) => encryptedFiles.openReader(getPath(fileKey)),
    readBytes: (fileKey) => encryptedFiles.readBytes(getPath(fileKey)),
    writeFile,
    writeImage,
    copyFile,
    openWriter,
    commitFile,
    removeFile,
    removeUndecryptableFiles,
  };
}

/** Returns whether `error` means that a cache entry is absent or damaged. */
export function isUnusableEntryError(error) {
  return error.code === 'not-found' || error.code === 'file-corrupt';
}
