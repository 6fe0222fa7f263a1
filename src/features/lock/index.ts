export { LockGate } from './LockGate';
export { LockNowButton } from './LockNowButton';
export { PasscodeCreation } from './PasscodeCreation';
export { StorageErrorScreen } from './StorageErrorScreen';
export { useBiometricMethod, useBiometricPrompt, type BiometricMethod } from './useBiometricMethod';
export { useBiometricUnlock, useSetBiometricsOn } from './useBiometricUnlock';
export { useChangePasscode, useIdentityCheck } from './useIdentityCheck';
