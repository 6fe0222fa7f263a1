import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ScreenScroll } from '@/components/layout/Screen';
import { EmptyState } from '@/components/status/EmptyState';
import { ProgressBar } from '@/components/status/ProgressBar';

interface ProgressStepProps {
  step: 'reading' | 'merging';
  fraction: number;
  onCancel: () => void;
}

/** Cancel is not in a footer, where the second tap of a double tap on Import would land. */
export function ProgressStep({ step, fraction, onCancel }: ProgressStepProps) {
  const { t } = useTranslation();
  const title = t(`importing.${step}.title`);
  return (
    <ScreenScroll>
      <EmptyState illustration="box" title={title} message={t(`importing.${step}.message`)}>
        <View className="w-60 pb-5 pt-2">
          <ProgressBar label={title} fraction={fraction} />
        </View>
        <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
      </EmptyState>
    </ScreenScroll>
  );
}
