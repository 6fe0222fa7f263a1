import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { getSaveErrorKey } from '@/components/overlays/toast';
import { AlertText } from '@/components/text/AlertText';
import { AppText } from '@/components/text/AppText';
import type { TimeOfDay } from '@/domain/moment';
import { ReminderRows } from '@/features/reminders';
import { useSingleFlight } from '@/hooks/useSingleFlight';

import { StepLayout, type StepProgress } from './StepLayout';

interface ReminderStepProps {
  progress: StepProgress;
  onBack: () => void;
  onFinish: (reminderTime: TimeOfDay | null) => Promise<void>;
}

export function ReminderStep({ progress, onBack, onFinish }: ReminderStepProps) {
  const { t } = useTranslation();
  const [reminderTime, setReminderTime] = useState<TimeOfDay | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const finishOnboarding = useSingleFlight(async () => {
    setIsSaving(true);
    try {
      await onFinish(reminderTime);
    } catch (error) {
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
      actions={
        <>
          {errorMessage ? <AlertText align="center">{errorMessage}</AlertText> : null}
          <Button label={t('onboarding.finish')} isBusy={isSaving} onPress={finishOnboarding} />
        </>
      }
    >
      <Card className="px-4">
        <ReminderRows time={reminderTime} onChange={setReminderTime} />
      </Card>
      <AppText variant="caption" color="textSubtle" align="center">
        {t('onboarding.reminder.privacy')}
      </AppText>
    </StepLayout>
  );
}
