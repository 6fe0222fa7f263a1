import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { FeatureRow } from '@/components/layout/FeatureRow';
import { useBiometricPrompt, type BiometricMethod } from '@/features/lock';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useServices } from '@/services/ServicesContext';

import { StepLayout, type StepProgress } from './StepLayout';

interface BiometricsStepProps {
  method: BiometricMethod;
  progress: StepProgress;
  onBack: () => void;
  onNext: (biometricsOn: boolean) => void;
}

export function BiometricsStep({ method, progress, onBack, onNext }: BiometricsStepProps) {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const prompt = useBiometricPrompt();
  const [hasFailed, setHasFailed] = useState(false);

  const enableBiometrics = useSingleFlight(async () => {
    if (await biometrics.authenticate(prompt)) onNext(true);
    else setHasFailed(true);
  });

  return (
    <StepLayout
      icon={method.icon}
      title={method.label}
      subtitle={t('onboarding.biometrics.subtitle')}
      progress={progress}
      onBack={onBack}
      errorMessage={hasFailed ? t('lock.biometricsNotEnabled') : null}
      actions={
        <>
          <Button label={t('onboarding.biometrics.enable')} onPress={enableBiometrics} />
          <Button
            label={t('onboarding.notNow')}
            variant="secondary"
            onPress={() => onNext(false)}
          />
        </>
      }
    >
      <FeatureRow
        icon="keypad"
        title={t('onboarding.biometrics.passcodeTitle')}
        description={t('onboarding.biometrics.passcodeDescription')}
      />
      <FeatureRow
        icon="people"
        title={t('onboarding.biometrics.sharedTitle')}
        description={t('onboarding.biometrics.sharedDescription')}
      />
    </StepLayout>
  );
}
