import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppFrame } from '@/components/layout/AppFrame';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { PasscodeCreation, useBiometricMethod } from '@/features/lock';
import { useBackButton } from '@/hooks/useBackButton';
import { useSession } from '@/session/SessionProvider';

import { BiometricsStep } from './BiometricsStep';
import { ReminderStep } from './ReminderStep';
import { listStarterTags } from './starterTags';
import { WelcomeStep } from './WelcomeStep';

interface OnboardingStepsProps {
  settings: Settings;
  onChangeSettings: (changes: Partial<Settings>) => void;
}

function OnboardingSteps({ settings, onChangeSettings }: OnboardingStepsProps) {
  const { t } = useTranslation();
  const session = useSession();
  const biometricMethod = useBiometricMethod();
  const [stepIndex, setStepIndex] = useState(0);
  const [passcode, setPasscode] = useState('');

  const progress = { stepIndex, stepCount: biometricMethod ? 4 : 3 };
  const goBack = () => setStepIndex(stepIndex - 1);
  const goForward = () => setStepIndex(stepIndex + 1);
  useBackButton(goBack, stepIndex > 0);

  if (stepIndex === 0) {
    return (
      <WelcomeStep
        progress={progress}
        onChangeLanguage={(language) => onChangeSettings({ language })}
        onNext={goForward}
      />
    );
  }
  if (stepIndex === 1) {
    return (
      <PasscodeCreation
        title={t('onboarding.passcodeTitle')}
        onBack={goBack}
        onCreate={(newPasscode) => {
          setPasscode(newPasscode);
          goForward();
        }}
      />
    );
  }
  if (stepIndex === 2 && biometricMethod) {
    return (
      <BiometricsStep
        method={biometricMethod}
        progress={progress}
        onBack={goBack}
        onNext={(biometricsOn) => {
          onChangeSettings({ biometricsOn });
          goForward();
        }}
      />
    );
  }
  return (
    <ReminderStep
      progress={progress}
      onBack={goBack}
      settings={settings}
      onChangeSettings={onChangeSettings}
      onFinish={() =>
        session.completeOnboarding({
          passcode,
          settings,
          tags: listStarterTags(t),
        })
      }
    />
  );
}

/** Stores nothing before its last step, so an interrupted onboarding starts again cleanly. */
export function Onboarding() {
  const [settings, setSettings] = useState<Settings>(DEFAULT_SETTINGS);
  const changeSettings = (changes: Partial<Settings>) =>
    setSettings((previousSettings) => ({ ...previousSettings, ...changes }));
  return (
    <AppFrame settings={settings}>
      <OverlayHost>
        <OnboardingSteps settings={settings} onChangeSettings={changeSettings} />
      </OverlayHost>
    </AppFrame>
  );
}
