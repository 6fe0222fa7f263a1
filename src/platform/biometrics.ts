import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

import type { Biometrics } from '@/services/biometrics';

export const biometrics: Biometrics = {
  async getEnrolledType() {
    if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
    // Android lists hardware, not enrolment, and its face unlock is usually a weak biometric.
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
  },

  async authenticate({ message, cancelLabel }) {
    try {
      const result = await authenticateAsync({
        promptMessage: message,
        cancelLabel,
        biometricsSecurityLevel: 'strong',
        disableDeviceFallback: true,
        // An empty label hides the iOS "Enter Password" button.
        fallbackLabel: '',
      });
      return result.success;
    } catch {
      // Android rejects when it has no foreground activity. The caller then shows the keypad.
      return false;
    }
  },
};
