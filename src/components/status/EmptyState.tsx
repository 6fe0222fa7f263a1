import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { classifyStorageError } from '@/domain/storageFailure';
import { useTheme } from '@/theme/ThemeProvider';

import { Illustration, type IllustrationName } from '../artwork/Illustration';
import { Button } from '../controls/Button';
import { AppText } from '../text/AppText';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The actions. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-1 px-4 py-3">
      <Illustration name={illustration} />
      <AppText role="heading" variant="title" align="center" className="pt-1.5">
        {title}
      </AppText>
      <AppText color="textSubtle" align="center" className="max-w-xs">
        {message}
      </AppText>
      {children ? <View className="gap-2 pt-3">{children}</View> : null}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const isDamaged = classifyStorageError(error) === 'corrupt';
  return (
    <EmptyState
      illustration="warning"
      title={t(isDamaged ? 'common.damagedTitle' : 'common.loadErrorTitle')}
      message={t(isDamaged ? 'common.damagedMessage' : 'common.loadErrorMessage')}
    >
      <Button label={t('common.retry')} variant="secondary" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="grow items-center justify-center p-10">
      <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
    </View>
  );
}
