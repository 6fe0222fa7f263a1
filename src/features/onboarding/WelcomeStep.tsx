import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { LanguageControl } from '@/components/controls/LanguageControl';
import { FeatureRow } from '@/components/layout/FeatureRow';
import type { DigitSet, Language } from '@/domain/settings';

import { DigitControl } from './DigitControl';
import { StepLayout, type StepProgress } from './StepLayout';

const PRIVACY_FEATURES = [
  ['locked', 'lock-closed'],
  ['offline', 'cloud-offline'],
  ['calendars', 'moon'],
] as const;

interface WelcomeStepProps {
  progress: StepProgress;
  onChangeLanguage: (language: Language) => void;
  onChangeDigits: (digitSet: DigitSet) => void;
  onNext: () => void;
  onRestore: () => void;
}

export function WelcomeStep({
  progress,
  onChangeLanguage,
  onChangeDigits,
  onNext,
  onRestore,
}: WelcomeStepProps) {
  const { t } = useTranslation();
  return (
    <StepLayout
      title={t('common.appName')}
      subtitle={t('onboarding.tagline')}
      progress={progress}
      actions={
        <>
          <LanguageControl onChange={onChangeLanguage} />
          <DigitControl onChange={onChangeDigits} />
          <Button label={t('onboarding.start')} onPress={onNext} />
          <Button
            label={t('backup.restore.title')}
            variant="plain"
            size="small"
            className="-my-2"
            onPress={onRestore}
          />
        </>
      }
    >
      {PRIVACY_FEATURES.map(([key, icon]) => (
        <FeatureRow
          key={key}
          icon={icon}
          title={t(`onboarding.${key}.title`)}
          description={t(`onboarding.${key}.description`)}
        />
      ))}
    </StepLayout>
  );
}
