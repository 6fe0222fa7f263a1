import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

import { createBiometrics } from '@/platform/biometrics';

import { BiometricEnrollment } from '../../modules/biometric-enrollment';

jest.mock('expo', () => jest.requireActual('../support/mockExpoModules').mockExpoModules());
jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const reportError = jest.fn();
const biometrics = createBiometrics(reportError);
const { FACIAL_RECOGNITION, FINGERPRINT } = AuthenticationType;
const PROMPT = { message: 'فتح مكنون', cancelLabel: 'إلغاء' };

test.each(['NONE', 'SECRET', 'BIOMETRIC_WEAK'])('reports no type at level %s', async (level) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  supportedAuthenticationTypesAsync.mockResolvedValue([FACIAL_RECOGNITION]);

  expect(await biometrics.getEnrolledType()).toBeNull();
});

test.each([
  ['face', [FACIAL_RECOGNITION]],
  ['fingerprint', [FINGERPRINT]],
  ['fingerprint', [FACIAL_RECOGNITION, FINGERPRINT]],
])('reports %s for the hardware types %j', async (expectedType, hardwareTypes) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  supportedAuthenticationTypesAsync.mockResolvedValue(hardwareTypes);

  expect(await biometrics.getEnrolledType()).toBe(expectedType);
});

test('reports no enrollment id without a strong biometric', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_WEAK);
  BiometricEnrollment.getEnrollmentId.mockResolvedValue('id');

  expect(await biometrics.getEnrollmentId()).toBeNull();
});

test('reports no enrollment id when the Keystore fails', async () => {
  const error = new Error('Keystore operation failed');
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  BiometricEnrollment.getEnrollmentId.mockRejectedValue(error);

  expect(await biometrics.getEnrollmentId()).toBeNull();
  expect(reportError).toHaveBeenLastCalledWith(error, 'readBiometricEnrollment');
});

test('resolves to true on success', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await biometrics.authenticate(PROMPT)).toBe(true);
});

test("accepts neither a weak biometric nor the device's PIN", async () => {
  await biometrics.authenticate(PROMPT);

  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ biometricsSecurityLevel: 'strong', disableDeviceFallback: true }),
  );
});

test('shows the translated prompt', async () => {
  await biometrics.authenticate(PROMPT);

  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ promptMessage: PROMPT.message, cancelLabel: PROMPT.cancelLabel }),
  );
});

test.each(['user_cancel', 'lockout', 'not_enrolled'])('resolves to false on %s', async (error) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await biometrics.authenticate(PROMPT)).toBe(false);
});

test('resolves to false when the library rejects', async () => {
  authenticateAsync.mockRejectedValue(new Error('The current activity is no longer available'));

  expect(await biometrics.authenticate(PROMPT)).toBe(false);
});
