import { createDecipheriv, pbkdf2Sync } from 'node:crypto';

export const NOTE_PASSWORDS = ['correct horse', 'battery staple'];

/** Returns the text in `base64` (nonce, ciphertext, tag), or null when `key` is wrong. */
function decryptText(key, base64) {
  const bytes = Buffer.from(base64, 'base64');
  const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, 12));
  decipher.setAuthTag(bytes.subarray(-16));
  try {
    return Buffer.concat([decipher.update(bytes.subarray(12, -16)), decipher.final()]).toString();
  } catch {
    // AES-GCM signals a wrong key only by throwing.
    return null;
  }
}

/** Returns `{ text, password }` of `note`. Throws when it is locked and no password opens it. */
export function readNote({ id, body, locked, salt }) {
  if (!locked) {
    return { text: body, password: null };
  }
  for (const password of NOTE_PASSWORDS) {
    const key = pbkdf2Sync(password, Buffer.from(salt, 'base64'), 1, 32, 'sha256');
    const text = decryptText(key, body);
    if (text !== null) {
      return { text, password };
    }
  }
  throw new Error(`No password opens the locked note ${id}`);
}

/** Returns the keys and decrypted values of the account's rows on `phone`, as one text. */
export function readStorageText({ userId, dependencies: { storage, keychain } }) {
  const prefix = `valise/${userId}/`;
  const deviceKey = Buffer.from(keychain.secrets.get(`${prefix}device-key`), 'base64');
  const decodeRow = (key, value) =>
    key.startsWith(prefix) ? decryptText(deviceKey, value.slice(value.indexOf(':') + 1)) : value;
  return [...storage.rows].map(([key, value]) => `${key} ${decodeRow(key, value)}`).join('\n');
}
