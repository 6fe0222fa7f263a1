import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { ScreenScroll } from '@/components/layout/Screen';
import { EmptyState } from '@/components/status/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/theme/ThemeProvider';

/** The system's copy has no fraction and no cancellation, so this is not a `ProgressView`. */
export function CopyingStep() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t('importing.copying.title');
  useAnnouncement(title);
  return (
    <ScreenScroll>
      <EmptyState illustration="box" title={title} message={t('importing.copying.message')}>
        <View accessible role="progressbar" aria-label={title} className="min-h-14 justify-center">
          <ActivityIndicator color={colors.primary} />
        </View>
      </EmptyState>
    </ScreenScroll>
  );
}
