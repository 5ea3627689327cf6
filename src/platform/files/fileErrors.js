import { Paths } from 'expo-file-system';
import { AppError } from '../../domain/errors';

// iOS localises its error messages, so little free space also identifies a full disk.
const FULL_DISK_PATTERN = /ENOSPC|no space left|enough space|out of space/i;
const MIN_FREE_BYTES = 32 * 1024 * 1024;

/** Returns `storage-full` or `storage-failed` for the native error of a write. */
export function createWriteError(operation, cause) {
  const isFull = FULL_DISK_PATTERN.test(cause.message) || Paths.availableDiskSpace < MIN_FREE_BYTES;
  // The native message is left out because it contains the path, which may contain a title.
  return new AppError(
    isFull ? 'storage-full' : 'storage-failed',
    `${operation} failed with ${cause.code ?? cause.name}`,
  );
}
