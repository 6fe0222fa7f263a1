import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/artwork/Icon';
import { useAppStatus } from '@/hooks/useAppStatus';
import type { BiometricPrompt, BiometricType } from '@/services/biometrics';
import { useServices } from '@/services/ServicesContext';

import { useIsDisguised } from './DisguiseContext';

export interface BiometricMethod {
  icon: IconName;
  label: string;
}

export function useBiometricPrompt(): BiometricPrompt {
  const { t } = useTranslation();
  const message = t(useIsDisguised() ? 'lock.unlock' : 'lock.biometricPrompt');
  return { message, cancelLabel: t('common.cancel') };
}

/**
 * Returns null when the device has no enrolled biometric. It checks again on each foreground, and
 * never while `isEnabled` is false.
 */
export function useBiometricMethod({ isEnabled = true } = {}): BiometricMethod | null {
  const { t } = useTranslation();
  const { biometrics, reportError } = useServices();
  const isActive = useAppStatus() === 'active';
  const [type, setType] = useState<BiometricType | null>(null);

  useEffect(() => {
    if (!isEnabled) return;
    biometrics.getEnrolledType().then(setType, (error: unknown) => {
      reportError(error, 'readBiometricType');
      setType(null);
    });
  }, [biometrics, isActive, isEnabled, reportError]);

  if (!isEnabled || type === null) return null;
  return {
    icon: type === 'face' ? 'scan' : 'finger-print',
    label: t(`lock.biometrics.${type}`),
  };
}
