import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ProgressBar } from '@/components/ProgressBar';

import { StepLayout } from './StepLayout';

interface ProgressStepProps {
  step: 'reading' | 'merging';
  fraction: number;
  onCancel: () => void;
}

export function ProgressStep({ step, fraction, onCancel }: ProgressStepProps) {
  const { t } = useTranslation();
  const title = t(`importing.${step}.title`);
  return (
    <StepLayout
      footer={<Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />}
    >
      <EmptyState illustration="box" title={title} message={t(`importing.${step}.message`)}>
        <View className="w-60">
          <ProgressBar label={title} fraction={fraction} />
        </View>
      </EmptyState>
    </StepLayout>
  );
}
