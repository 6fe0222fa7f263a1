import type { BiometricType } from '@/services/biometrics';

export function createFakeBiometrics() {
  const fake = {
    enrolledType: 'fingerprint' as BiometricType | null,
    recognizesUser: true,
    promptCount: 0,
    getEnrolledType: async () => fake.enrolledType,
    async authenticate() {
      fake.promptCount += 1;
      return fake.enrolledType !== null && fake.recognizesUser;
    },
  };
  return fake;
}
