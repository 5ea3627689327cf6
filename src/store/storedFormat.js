import { AppError } from '../domain/errors';

const FORMAT_VERSION = 1;
const APP_KEY_PREFIX = 'valise/';

function getAppKey(name) {
  return `${APP_KEY_PREFIX}${name}`;
}

/** Returns the prefix of every storage key and keychain entry of an account. */
export function getAccountPrefix(userId) {
  return `${APP_KEY_PREFIX}${userId}/`;
}

/** The version is outside the payload, so a newer format is recognised without decrypting it. */
export function addFormatVersion(payload) {
  return `${FORMAT_VERSION}:${payload}`;
}

export function removeFormatVersion(storedText) {
  const separatorIndex = storedText.indexOf(':');
  const version = Number(storedText.slice(0, separatorIndex));
  if (version > FORMAT_VERSION) {
    throw new AppError('newer-format', `Format version ${version} exceeds ${FORMAT_VERSION}`);
  }
  return storedText.slice(separatorIndex + 1);
}

export function toStorageError(error) {
  if (error instanceof AppError) {
    return error;
  }
  const isFull = /SQLITE_FULL|disk is full|no space left|out of space|ENOSPC|Code=640/i.test(
    error.message,
  );
  return new AppError(isFull ? 'storage-full' : 'storage-failed', 'Storage operation failed', {
    cause: error,
  });
}

/** Reads an unencrypted app-level value, or null when it is absent. */
export async function readAppValue(storage, name) {
  const storedText = await storage.getItem(getAppKey(name));
  return storedText === null ? null : JSON.parse(removeFormatVersion(storedText));
}

export async function writeAppValue(storage, name, value) {
  try {
    await storage.setItem(getAppKey(name), addFormatVersion(JSON.stringify(value)));
  } catch (error) {
    throw toStorageError(error);
  }
}
