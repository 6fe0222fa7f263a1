import { createStore } from 'zustand/vanilla';

import type { BiometricPrompt } from '@/services/biometrics';
import type { Services } from '@/services/services';

import type { PasscodeGuard } from './passcodeGuard';
import { createSecrets } from './secrets';

/** How the device's faces and fingers compare with those that the user approved. */
export type EnrollmentStatus = 'approved' | 'changed' | 'unavailable';

export type BiometricGuard = ReturnType<typeof createBiometricGuard>;

export function createBiometricGuard(services: Services, passcodeGuard: PasscodeGuard) {
  const { biometrics, reportError, secureStorage } = services;
  const secret = createSecrets(secureStorage).biometrics;
  /** The last result of `checkEnrollment`, for display only. */
  const statusStore = createStore<EnrollmentStatus | null>(() => null);

  async function compareEnrollment(): Promise<EnrollmentStatus> {
    const record = await secret.read();
    // Version 1.0.0 stored no record. `recordMissingEnrollment` adds it at the next unlock.
    if (!record) return 'approved';
    const enrollmentId = await biometrics.getEnrollmentId();
    if (enrollmentId === null) return 'unavailable';
    return enrollmentId === record.enrollmentId ? 'approved' : 'changed';
  }

  async function checkEnrollment(): Promise<EnrollmentStatus> {
    const status = await compareEnrollment().catch((error: unknown) => {
      reportError(error, 'checkBiometricEnrollment');
      return 'unavailable' as const;
    });
    statusStore.setState(status, true);
    return status;
  }

  /** Shows no prompt, and resolves to false, during a lockout or after an enrollment change. */
  async function verifyBiometrics(prompt: BiometricPrompt): Promise<boolean> {
    const { record, remainingSeconds } = await passcodeGuard.readLockout();
    if (remainingSeconds > 0 || (await checkEnrollment()) !== 'approved') return false;
    if (!(await biometrics.authenticate(prompt))) return false;
    if (record.failedAttemptCount > 0) await passcodeGuard.clearFailedAttempts();
    return true;
  }

  /** Approves the current enrollment if the sensor recognizes the user. Verify the passcode first. */
  async function approveEnrollment(prompt: BiometricPrompt): Promise<boolean> {
    const enrollmentId = await biometrics.getEnrollmentId();
    if (enrollmentId === null || !(await biometrics.authenticate(prompt))) return false;
    await secret.write({ enrollmentId });
    statusStore.setState('approved', true);
    return true;
  }

  /** A null id disables biometrics, so it is stored only for a user who knows the passcode. */
  async function recordMissingEnrollment(hasEnteredPasscode: boolean): Promise<void> {
    if (await secret.read()) return;
    const enrollmentId = await biometrics.getEnrollmentId();
    if (enrollmentId !== null || hasEnteredPasscode) await secret.write({ enrollmentId });
  }

  return {
    statusStore,
    checkEnrollment,
    verifyBiometrics,
    approveEnrollment,
    recordMissingEnrollment,
  };
}
