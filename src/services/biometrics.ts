export type BiometricType = 'face' | 'fingerprint';

export interface BiometricPrompt {
  message: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** Resolves to null when the device has no strong biometric enrolled. */
  getEnrolledType(): Promise<BiometricType | null>;
  /**
   * An opaque value that changes when a face or finger is enrolled. Resolves to null when none is
   * enrolled, or the sensor is unavailable.
   */
  getEnrollmentId(): Promise<string | null>;
  /** Resolves to false on failure or cancellation. The device's own PIN is never accepted. */
  authenticate(prompt: BiometricPrompt): Promise<boolean>;
}
