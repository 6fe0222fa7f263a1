export { ChangePasscodeScreen } from './ChangePasscodeScreen';
export { EnableBiometricsScreen } from './EnableBiometricsScreen';
export { LockGate } from './LockGate';
export { PasscodeCreation } from './PasscodeCreation';
export { StorageErrorScreen } from './StorageErrorScreen';
export { useBiometricMethod, useBiometricPrompt, type BiometricMethod } from './useBiometricMethod';
