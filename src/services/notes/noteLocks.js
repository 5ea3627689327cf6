import pLimit from 'p-limit';
import { AppError } from '../../domain/errors';
import { i18n } from '../../i18n';
import { createUnlockThrottle } from './unlockThrottle';

/** Creates note keys and obtains them from a password or the keychain. It keeps none in memory. */
export function createNoteLocks(context, cipher) {
  const { biometrics, crypto, errorReporter, keychain, recordStore, systemPrompts, user } = context;
  const throttle = createUnlockThrottle(context);
  // Attempts run one at a time, so that none starts before the previous failure is counted.
  const runExclusively = pLimit(1);
  const saltsWithoutBiometricKey = new Set();

  // Named by salt rather than note id, so that a conflict copy opens with the same entry.
  const getSecretName = (salt) => `valise/${user.id}/note/${salt}`;

  async function hasBiometrics() {
    return (await biometrics.getSecurityLevel()) === 'biometric';
  }

  async function storeBiometricKey(salt, key) {
    if (!(await hasBiometrics())) {
      return false;
    }
    const promptTitle = i18n.t('notes.biometrics.enablePrompt');
    return systemPrompts.run(() =>
      keychain.setBiometricSecret(getSecretName(salt), crypto.encodeBase64(key), promptTitle),
    );
  }

  async function restoreBiometricKey(salt, key) {
    if (saltsWithoutBiometricKey.delete(salt)) {
      await storeBiometricKey(salt, key).catch(errorReporter.report);
    }
  }

  async function checkPassword(note, password) {
    if ((await throttle.getStatus(note.salt)).remainingWaitMs > 0) {
      return { status: 'waiting' };
    }
    const key = await cipher.deriveKey(password, note);
    const isCorrect = cipher.decryptBody(note, key) !== null;
    // The count in memory still applies when storage is full, and the note must still open.
    const update = isCorrect ? throttle.clearFailures : throttle.recordFailure;
    await update(note.salt).catch(errorReporter.report);
    if (!isCorrect) {
      return { status: 'wrongPassword', ...(await throttle.getStatus(note.salt)) };
    }
    await restoreBiometricKey(note.salt, key);
    return { status: 'unlocked', key };
  }

  return {
    hasBiometrics,
    getThrottleStatus: (note) => throttle.getStatus(note.salt),

    /** Resolves with a new lock. Throws `biometrics-unavailable` if the keychain refuses its key. */
    async createLock({ password, usesBiometrics }) {
      const lock = await cipher.createLock(password, usesBiometrics ? 'biometric' : 'password');
      if (usesBiometrics && !(await storeBiometricKey(lock.salt, lock.key))) {
        throw new AppError('biometrics-unavailable', 'The keychain did not store the note key');
      }
      return lock;
    },

    /**
     * Resolves with `{ status: 'unlocked', key }`, `{ status: 'waiting' }`, or
     * `{ status: 'wrongPassword', remainingWaitMs, remainingAttemptCount }`.
     */
    unlockWithPassword: (note, password) => runExclusively(() => checkPassword(note, password)),

    /**
     * Resolves with `{ status: 'unlocked', key }`, or status 'cancelled' or 'unavailable'. After
     * 'unavailable', the next correct password stores the key in the keychain again.
     */
    async unlockWithBiometrics(note) {
      const { status, value } = await systemPrompts.run(() =>
        keychain.getBiometricSecret(getSecretName(note.salt), i18n.t('notes.biometrics.prompt')),
      );
      if (status === 'cancelled') {
        return { status };
      }
      const key = status === 'ok' ? crypto.decodeBase64(value) : null;
      if (key === null || cipher.decryptBody(note, key) === null) {
        saltsWithoutBiometricKey.add(note.salt);
        return { status: 'unavailable' };
      }
      await throttle.clearFailures(note.salt).catch(errorReporter.report);
      return { status: 'unlocked', key };
    },

    /** Removes the keychain entry of a replaced lock unless a conflict copy still uses it. */
    async releaseLock({ lockType, salt }) {
      const isInUse = recordStore.listRecords('note').some((note) => note.salt === salt);
      if (lockType === 'biometric' && !isInUse) {
        await keychain.removeSecrets(getSecretName(salt)).catch(errorReporter.report);
      }
    },
  };
}
