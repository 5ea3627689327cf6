import { NOTE_KDF, NOTE_SALT_BYTES, NO_LOCK_FIELDS } from '../../domain/noteLock';

/** Converts between note text and stored content. A lock is `{ lockType, salt, kdf, key }`. */
export function createNoteCipher({ crypto }) {
  function deriveKey(password, { salt, kdf }) {
    // Keyboards differ in whether they send an accent as part of its letter or after it.
    return crypto.deriveKey(password.normalize('NFC'), crypto.decodeBase64(salt), kdf.iterations);
  }

  return {
    deriveKey,

    async createLock(password, lockType) {
      const salt = crypto.encodeBase64(await crypto.getRandomBytes(NOTE_SALT_BYTES));
      const key = await deriveKey(password, { salt, kdf: NOTE_KDF });
      return { lockType, salt, kdf: NOTE_KDF, key };
    },

    /** Returns all content fields of a note with `text`, encrypted unless `lock` is null. */
    createContent(text, lock) {
      if (lock === null) {
        return { body: text, ...NO_LOCK_FIELDS };
      }
      const { key, lockType, salt, kdf } = lock;
      return { body: crypto.encryptText(key, text), locked: true, lockType, salt, kdf };
    },

    /** Returns the text of the locked `note`, or null when `key` does not authenticate it. */
    decryptBody(note, key) {
      try {
        return crypto.decryptText(key, note.body);
      } catch {
        // AES-GCM signals a wrong key only by throwing.
        return null;
      }
    },
  };
}
