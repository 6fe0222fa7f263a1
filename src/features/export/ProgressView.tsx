import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ScreenScroll } from '@/components/layout/Screen';
import { EmptyState } from '@/components/status/EmptyState';
import { ProgressBar } from '@/components/status/ProgressBar';
import { AppText } from '@/components/text/AppText';
import { useTheme } from '@/theme/ThemeProvider';

import type { FileFormat } from './createExportFile';

interface ProgressViewProps {
  format: FileFormat;
  fraction: number;
  onCancel: () => void;
}

export function ProgressView({ format, fraction, onCancel }: ProgressViewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t('exporting.runningTitle');
  // After the last record the system renders the PDF, and it reports no progress.
  const isRenderingPages = format === 'pdf' && fraction === 1;

  return (
    <ScreenScroll>
      <EmptyState illustration="box" title={title} message={t('exporting.runningMessage')}>
        <View className="min-h-14 w-60 justify-center gap-2">
          {isRenderingPages ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <ProgressBar label={title} fraction={fraction} />
          )}
          <AppText variant="label" color="textMuted" align="center">
            {isRenderingPages
              ? t('exporting.renderingPages')
              : t('exporting.percent', { value: fraction * 100 })}
          </AppText>
        </View>
        {/* Not in a footer, where the second tap of a double tap on Export would land. */}
        <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
      </EmptyState>
    </ScreenScroll>
  );
}
