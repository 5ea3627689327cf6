import { DAY_MS } from '../../domain/time';

// A staged file is an imported file that no document refers to yet. Its key has the creation time
// in place of the document id, so that a draft can outlive a restart and still expire.

const STAGED_PREFIX = 'staged/';
const STAGED_LIFETIME_MS = DAY_MS;

export function createStagedKey(fileId, nowMs) {
  return `${STAGED_PREFIX}${Math.floor(nowMs)}/${fileId}`;
}

export function isStagedKey(fileKey) {
  return fileKey.startsWith(STAGED_PREFIX);
}

export function isStagedKeyExpired(fileKey, nowMs) {
  return Math.abs(nowMs - Number(fileKey.split('/')[1])) > STAGED_LIFETIME_MS;
}
