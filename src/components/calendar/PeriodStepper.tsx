import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { FixedControlFontScale } from '../text/FontScaleLimit';

interface PeriodStepperProps {
  period: 'month' | 'year' | 'range';
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (stepCount: -1 | 1) => void;
  /** The name of the period. */
  children: ReactNode;
}

export function PeriodStepper({
  period,
  hasPrevious,
  hasNext,
  onStep,
  children,
}: PeriodStepperProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-back"
        label={t(`journal.previous.${period}`)}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <View className="flex-1 items-center">
        <FixedControlFontScale>{children}</FixedControlFontScale>
      </View>
      <IconButton
        icon="chevron-forward"
        label={t(`journal.next.${period}`)}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
