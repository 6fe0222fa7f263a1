import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { showSaveErrorToast, showToast } from '@/components/overlays/toast';
import { useAppStatus } from '@/hooks/useAppStatus';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { useServices } from '@/services/ServicesContext';
import { useSession } from '@/session/SessionProvider';

import { useBiometricMethod, useBiometricPrompt, type BiometricMethod } from './useBiometricMethod';

interface BiometricUnlock {
  /** Null unless biometrics are on, available and unchanged since the user approved them. */
  method: BiometricMethod | null;
  hasEnrollmentChanged: boolean;
}

export function useBiometricUnlock(): BiometricUnlock {
  const { biometricGuard } = useSession();
  const { biometricsOn } = useSettings();
  const method = useBiometricMethod({ isEnabled: biometricsOn });
  const isActive = useAppStatus() === 'active';
  const status = useStore(biometricGuard.statusStore);

  useEffect(() => {
    if (biometricsOn && isActive) void biometricGuard.checkEnrollment();
  }, [biometricGuard, biometricsOn, isActive]);

  return {
    method: status === 'approved' ? method : null,
    hasEnrollmentChanged: biometricsOn && status === 'changed',
  };
}

/** Returns the function that turns biometrics on or off. The caller has verified the passcode. */
export function useSetBiometricsOn(): (biometricsOn: boolean) => Promise<void> {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const { biometricGuard } = useSession();
  const prompt = useBiometricPrompt();
  const { mutate: updateSettings } = useUpdateSettings();

  return async (biometricsOn) => {
    try {
      if (!biometricsOn || (await biometricGuard.approveEnrollment(prompt))) {
        updateSettings({ biometricsOn });
      } else {
        showToast({ message: t('lock.biometricsNotEnabled'), isError: true });
      }
    } catch (error) {
      reportError(error, 'approveBiometricEnrollment');
      showSaveErrorToast(error);
    }
  };
}
