import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

import type { Biometrics } from '@/services/biometrics';
import type { ReportError } from '@/services/errorLog';

import { BiometricEnrollment } from '../../modules/biometric-enrollment';

async function hasStrongBiometric(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG;
}

export function createBiometrics(reportError: ReportError): Biometrics {
  return {
    async getEnrolledType() {
      if (!(await hasStrongBiometric())) return null;
      // Android lists hardware, not enrollment, and its face unlock is usually a weak biometric.
      const types = await supportedAuthenticationTypesAsync();
      return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
    },

    async getEnrollmentId() {
      try {
        return (await hasStrongBiometric()) ? await BiometricEnrollment.getEnrollmentId() : null;
      } catch (error) {
        reportError(error, 'readBiometricEnrollment');
        return null;
      }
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
      } catch (error) {
        // Android rejects when it has no foreground activity. The caller then shows the keypad.
        reportError(error, 'showBiometricPrompt');
        return false;
      }
    },
  };
}
