import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlays/toast';
import type { ScreenProps } from '@/hooks/navigation';
import { useUpdateSettings } from '@/hooks/useSettings';
import { useServices } from '@/services/ServicesContext';

import { CurrentPasscodeStep } from './CurrentPasscodeStep';
import { useBiometricMethod, useBiometricPrompt } from './useBiometricMethod';

export function EnableBiometricsScreen({ navigation }: ScreenProps<'EnableBiometrics'>) {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const biometricMethod = useBiometricMethod();
  const prompt = useBiometricPrompt();
  const updateSettings = useUpdateSettings();

  async function enableBiometrics() {
    if (await biometrics.authenticate(prompt)) updateSettings.mutate({ biometricsOn: true });
    else showToast({ message: t('lock.biometricsNotEnabled'), isError: true });
    navigation.popToTop();
  }

  return <CurrentPasscodeStep title={biometricMethod?.label ?? ''} onVerified={enableBiometrics} />;
}
