import type { BiometricPrompt, BiometricType } from '@/services/biometrics';

import type { createFakeAppState } from './appState';

/** As on a phone, the prompt makes the app inactive, and leaving the app cancels it. */
export function createFakeBiometrics(appState: ReturnType<typeof createFakeAppState>) {
  let enrollmentCount = 1;
  let resolvePrompt: ((isRecognized: boolean) => void) | null = null;

  function closePrompt(isRecognized: boolean): void {
    if (!resolvePrompt) return;
    resolvePrompt(isRecognized);
    resolvePrompt = null;
    // The result arrives before the prompt has left the screen.
    setTimeout(() => {
      if (!resolvePrompt && appState.getStatus() === 'inactive') appState.setStatus('active');
    });
  }

  appState.subscribe((status) => {
    if (status === 'background') closePrompt(false);
  });

  const fake = {
    enrolledType: 'fingerprint' as BiometricType | null,
    recognizesUser: true,
    /** Keeps the prompt open until `touchSensor` or `cancelPrompt`. */
    waitsForTouch: false,
    promptCount: 0,
    lastPrompt: null as BiometricPrompt | null,

    getEnrolledType: async () => fake.enrolledType,
    getEnrollmentId: async () => fake.enrolledType && `enrollment-${enrollmentCount}`,
    async authenticate(prompt: BiometricPrompt): Promise<boolean> {
      fake.promptCount += 1;
      fake.lastPrompt = prompt;
      if (fake.enrolledType === null || appState.getStatus() === 'background') return false;
      return new Promise((resolve) => {
        resolvePrompt = resolve;
        appState.setStatus('inactive');
        if (!fake.waitsForTouch) fake.touchSensor();
      });
    },

    touchSensor: (): void => closePrompt(fake.recognizesUser),
    cancelPrompt: (): void => closePrompt(false),
    enrollBiometric(): void {
      enrollmentCount += 1;
    },
  };
  return fake;
}
