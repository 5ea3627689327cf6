import { isUnusableEntryError } from './fileCache';

/**
 * Remembers, per record id, when a document was last used (`usedAtMs`) and its last file that was
 * complete on this device (`file`). Losing it costs only the eviction order and superseded files.
 */
export function createCacheHistory({ user, fileSystem, encryptedFiles, fileCache, clock }) {
  const path = `${user.id}/cache-history`;
  let entries = null;
  let isDirty = false;

  async function readEntries() {
    try {
      return JSON.parse(new TextDecoder().decode(await encryptedFiles.readBytes(path)));
    } catch (error) {
      if (!isUnusableEntryError(error)) {
        throw error;
      }
      // iOS restores files from a backup, but not the device key that encrypted them.
      if (error.code === 'file-corrupt') {
        await fileCache.removeUndecryptableFiles();
        await fileSystem.removeFile(path);
      }
      return [];
    }
  }

  async function load() {
    if (entries === null) {
      const storedEntries = await readEntries();
      // A concurrent call may have finished first, and its entries may have changed since.
      entries ??= new Map(storedEntries);
    }
  }

  async function recordUse(id, file) {
    await load();
    entries.set(id, { usedAtMs: clock.getNowMs(), file });
    isDirty = true;
  }

  function removeOtherEntries(keptIds) {
    for (const id of entries.keys()) {
      if (!keptIds.has(id)) {
        entries.delete(id);
        isDirty = true;
      }
    }
  }

  async function save() {
    if (!isDirty) {
      return;
    }
    isDirty = false;
    const bytes = new TextEncoder().encode(JSON.stringify([...entries]));
    try {
      await encryptedFiles.writeBytes(`${path}.partial`, bytes, bytes.length);
      await fileSystem.moveFile(`${path}.partial`, path);
    } catch (error) {
      isDirty = true;
      throw error;
    }
  }

  return { load, getEntry: (id) => entries.get(id), recordUse, removeOtherEntries, save };
}
