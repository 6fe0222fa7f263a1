import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

import { EmptyState } from './EmptyState';
import { ProgressBar } from './ProgressBar';
import { Button } from '../controls/Button';
import { ScreenScroll } from '../layout/Screen';
import { AppText } from '../text/AppText';

interface ProgressViewProps {
  title: string;
  message: string;
  /** From 0 to 1. */
  fraction: number;
  /** Names a last step that reports no progress. It replaces the bar once `fraction` is 1. */
  finalStepLabel?: string;
  onCancel: () => void;
}

/** The body of a screen while a task from `useTaskProgress` runs. */
export function ProgressView({
  title,
  message,
  fraction,
  finalStepLabel,
  onCancel,
}: ProgressViewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isInFinalStep = finalStepLabel !== undefined && fraction === 1;

  return (
    <ScreenScroll>
      <EmptyState illustration="box" title={title} message={message}>
        <View className="min-h-14 w-60 justify-center gap-2">
          {isInFinalStep ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <ProgressBar label={title} fraction={fraction} />
          )}
          <AppText variant="label" color="textMuted" align="center">
            {isInFinalStep ? finalStepLabel : t('common.percent', { value: fraction * 100 })}
          </AppText>
        </View>
        {/* Not in a footer, where the second tap of a double tap that starts the task would land. */}
        <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
      </EmptyState>
    </ScreenScroll>
  );
}
