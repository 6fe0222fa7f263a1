import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppFrame } from '@/components/layout/AppFrame';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { getRestoredSettings, type PreparedBackup } from '@/db/backup';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { useBackupOpener } from '@/features/backup';
import { PasscodeCreation, useBiometricMethod } from '@/features/lock';
import { useBackButton } from '@/hooks/useBackButton';
import { listStarterTags } from '@/i18n/starterTags';
import { useServices } from '@/services/ServicesContext';
import type { KeptBackup } from '@/session/backups/backupState';
import { useSession } from '@/session/SessionProvider';

import { BiometricsStep } from './BiometricsStep';
import { ReminderStep } from './ReminderStep';
import { RestoreStep } from './RestoreStep';
import { WelcomeStep } from './WelcomeStep';

interface OnboardingProps {
  /** After a reset that kept a backup, onboarding starts with its restore. */
  keptBackup: KeptBackup | null;
}

interface OnboardingStepsProps extends OnboardingProps {
  settings: Settings;
  onChangeSettings: (changes: Partial<Settings>) => void;
}

function OnboardingSteps({ keptBackup, settings, onChangeSettings }: OnboardingStepsProps) {
  const { t } = useTranslation();
  const session = useSession();
  const { reminders, reportError } = useServices();
  const opener = useBackupOpener();
  const [isRestoring, setIsRestoring] = useState(keptBackup !== null);
  const biometricMethod = useBiometricMethod();
  const [stepIndex, setStepIndex] = useState(0);
  const [passcode, setPasscode] = useState('');

  const progress = { stepIndex, stepCount: biometricMethod ? 4 : 3 };
  const goBack = () => setStepIndex(stepIndex - 1);
  const goForward = () => setStepIndex(stepIndex + 1);
  useBackButton(goBack, stepIndex > 0);

  function continueWithBackup(backup: PreparedBackup) {
    onChangeSettings(getRestoredSettings(backup));
    goForward();
  }

  function leaveRestore() {
    opener.reset();
    onChangeSettings({ ...DEFAULT_SETTINGS, language: settings.language });
    setIsRestoring(false);
  }

  async function finishOnboarding(): Promise<void> {
    if (!isRestoring || opener.state.step !== 'open') {
      return session.completeOnboarding({ passcode, settings, tags: listStarterTags(t) });
    }
    // A new phone has not asked yet, and would drop the restored reminder.
    if (settings.reminderTime) {
      await reminders
        .requestPermission()
        .catch((error: unknown) => reportError(error, 'requestNotificationPermission'));
    }
    const { backup } = opener.state;
    const directory = keptBackup?.directory ?? null;
    return session.completeOnboarding({ passcode, settings, backup, directory });
  }

  if (stepIndex === 0 && isRestoring) {
    return (
      <RestoreStep
        opener={opener}
        keptBackup={keptBackup}
        onBack={leaveRestore}
        onNext={continueWithBackup}
      />
    );
  }
  if (stepIndex === 0) {
    return (
      <WelcomeStep
        progress={progress}
        onChangeLanguage={(language) => onChangeSettings({ language })}
        onChangeDigits={(arabicDigits) => onChangeSettings({ arabicDigits })}
        onNext={goForward}
        onRestore={() => setIsRestoring(true)}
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
      onFinish={finishOnboarding}
    />
  );
}

/** Stores nothing before its last step, so an interrupted onboarding starts again cleanly. */
export function Onboarding({ keptBackup }: OnboardingProps) {
  const { languageStore } = useSession();
  const [settings, setSettings] = useState<Settings>(
    // The restore step has no language control, so it keeps the language of the erased journal.
    keptBackup ? { ...DEFAULT_SETTINGS, language: languageStore.getState() } : DEFAULT_SETTINGS,
  );
  const changeSettings = (changes: Partial<Settings>) =>
    setSettings((previousSettings) => ({ ...previousSettings, ...changes }));
  return (
    <AppFrame settings={settings}>
      <OverlayHost>
        <OnboardingSteps
          keptBackup={keptBackup}
          settings={settings}
          onChangeSettings={changeSettings}
        />
      </OverlayHost>
    </AppFrame>
  );
}
