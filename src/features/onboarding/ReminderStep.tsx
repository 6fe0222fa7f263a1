import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { getSaveErrorKey } from '@/components/overlays/toast';
import { AppText } from '@/components/text/AppText';
import type { Settings } from '@/domain/settings';
import { ReminderRows } from '@/features/reminders';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useServices } from '@/services/ServicesContext';

import { StepLayout, type StepProgress } from './StepLayout';

interface ReminderStepProps {
  progress: StepProgress;
  onBack: () => void;
  settings: Settings;
  onChangeSettings: (changes: Partial<Settings>) => void;
  onFinish: () => Promise<void>;
}

export function ReminderStep(props: ReminderStepProps) {
  const { progress, settings, onChangeSettings, onBack, onFinish } = props;
  const { t } = useTranslation();
  const { reportError } = useServices();
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const finishOnboarding = useSingleFlight(async () => {
    setIsSaving(true);
    setErrorMessage(null);
    try {
      await onFinish();
    } catch (error) {
      reportError(error, 'completeOnboarding');
      setErrorMessage(t(getSaveErrorKey(error)));
      setIsSaving(false);
    }
  });

  return (
    <StepLayout
      icon="notifications"
      title={t('onboarding.reminder.title')}
      subtitle={t('onboarding.reminder.subtitle')}
      progress={progress}
      onBack={isSaving ? undefined : onBack}
      errorMessage={errorMessage}
      showsContentEnd={settings.reminderTime !== null}
      actions={
        <Button label={t('onboarding.finish')} isBusy={isSaving} onPress={finishOnboarding} />
      }
    >
      <Card className="px-4">
        <ReminderRows settings={settings} onChange={onChangeSettings} />
      </Card>
      <AppText variant="caption" color="textSubtle" align="center">
        {t('onboarding.reminder.privacy')}
      </AppText>
    </StepLayout>
  );
}
