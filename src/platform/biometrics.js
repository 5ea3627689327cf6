import * as LocalAuthentication from 'expo-local-authentication';

const CANCELLATION_ERRORS = ['user_cancel', 'app_cancel', 'system_cancel', 'user_fallback'];
// 'not_available' is absent: Android also returns it for a sensor error or a missing activity.
const UNAVAILABILITY_ERRORS = ['not_enrolled', 'passcode_not_set'];

export function createBiometrics() {
  return {
    async getSecurityLevel() {
      const { NONE, BIOMETRIC_STRONG } = LocalAuthentication.SecurityLevel;
      const level = await LocalAuthentication.getEnrolledLevelAsync();
      if (level === NONE) {
        return 'none';
      }
      // Android's weak biometrics cannot unlock a keystore key.
      return level === BIOMETRIC_STRONG ? 'biometric' : 'passcode';
    },
    /** The system falls back to the device passcode. */
    async authenticate(promptTitle) {
      const result = await LocalAuthentication.authenticateAsync({ promptMessage: promptTitle });
      if (result.success) {
        return 'success';
      }
      if (CANCELLATION_ERRORS.includes(result.error)) {
        return 'cancelled';
      }
      return UNAVAILABILITY_ERRORS.includes(result.error) ? 'unavailable' : 'failed';
    },
  };
}
