import { countCalls } from './countCalls';

/** Biometric entries prompt through `biometrics`. `secrets` is any Map-like string store. */
export function createFakeKeychain({ biometrics, secrets = new Map() }) {
  const BIOMETRIC_SUFFIX = '#biometric';
  let readError = null;

  async function hasBiometrics() {
    return (await biometrics.getSecurityLevel()) === 'biometric';
  }

  function removeMatchingSecrets(isMatch) {
    [...secrets.keys()].filter(isMatch).forEach((name) => secrets.delete(name));
  }

  return {
    ...countCalls({
      async getSecret(name) {
        if (readError) {
          throw readError;
        }
        return secrets.get(name) ?? null;
      },
      async setSecret(name, value) {
        secrets.set(name, value);
      },
      async getBiometricSecret(name, promptTitle) {
        const value = secrets.get(name + BIOMETRIC_SUFFIX);
        if (value === undefined || !(await hasBiometrics())) {
          return { status: 'unavailable' };
        }
        const result = await biometrics.authenticate(promptTitle);
        if (result === 'success') {
          return { status: 'ok', value };
        }
        return { status: result === 'cancelled' ? 'cancelled' : 'unavailable' };
      },
      async setBiometricSecret(name, value, promptTitle) {
        const isAuthenticated =
          (await hasBiometrics()) && (await biometrics.authenticate(promptTitle)) === 'success';
        if (isAuthenticated) {
          secrets.set(name + BIOMETRIC_SUFFIX, value);
        }
        return isAuthenticated;
      },
      async removeSecrets(namePrefix) {
        removeMatchingSecrets((name) => name.startsWith(namePrefix));
      },
    }),
    secrets,
    /** What a change of enrolled biometrics does. */
    invalidateBiometricSecrets() {
      removeMatchingSecrets((name) => name.endsWith(BIOMETRIC_SUFFIX));
    },
    /** `getSecret` rejects with `error` until this is called with null. */
    setReadError(error) {
      readError = error;
    },
  };
}
