import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ScreenScroll, StackScreen } from '@/components/layout/Screen';
import { AlertText } from '@/components/text/AlertText';
import { saveAppearance } from '@/db/purchases';
import type { ThemeId } from '@/domain/settings';
import { useIsPremium, useOpenPremiumSheet } from '@/features/premium';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useSettings } from '@/hooks/useSettings';
import { ThemeProvider, useTheme } from '@/theme/ThemeProvider';

import { ColorSchemePicker } from './ColorSchemePicker';
import { IconPicker } from './IconPicker';
import { ThemePicker } from './ThemePicker';

/** A preview that outlasts a purchase can be applied from here. */
function ThemePreviewBar({ themeId, onApply }: { themeId: ThemeId; onApply: () => void }) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const openPremiumSheet = useOpenPremiumSheet();
  return (
    <View className="gap-2 border-t border-border px-5 py-3">
      <AlertText color="textMuted" align="center">
        {t('appearance.previewing', { name: t(`appearance.themes.${themeId}`) })}
      </AlertText>
      {isPremium ? (
        <Button label={t('appearance.applyTheme')} onPress={onApply} />
      ) : (
        <Button label={t('appearance.unlock')} icon="sparkles" onPress={openPremiumSheet} />
      )}
    </View>
  );
}

/** A free user's choice of theme applies to this screen only, and is never stored. */
export function AppearanceScreen() {
  const { t } = useTranslation();
  const { colorScheme, dayPeriod } = useTheme();
  const { themeId: savedThemeId } = useSettings();
  const isPremium = useIsPremium();
  const { mutate: saveChanges } = useDatabaseMutation(saveAppearance);
  const [previewThemeId, setPreviewThemeId] = useState<ThemeId | null>(null);
  const shownThemeId = previewThemeId ?? savedThemeId;
  // The preview ends only when the setting has caught up, so the old theme never flashes.
  if (previewThemeId === savedThemeId) setPreviewThemeId(null);

  function selectTheme(themeId: ThemeId) {
    if (isPremium) saveChanges({ themeId });
    if (!isPremium || previewThemeId) setPreviewThemeId(themeId);
  }

  return (
    <ThemeProvider
      themeId={shownThemeId}
      colorScheme={colorScheme}
      dayPeriod={dayPeriod}
      style={{ flex: 1 }}
    >
      <StackScreen title={t('appearance.title')}>
        <ScreenScroll>
          <ColorSchemePicker />
          <ThemePicker selectedThemeId={shownThemeId} onSelect={selectTheme} />
          <IconPicker />
        </ScreenScroll>
        {previewThemeId && (
          <ThemePreviewBar themeId={previewThemeId} onApply={() => selectTheme(previewThemeId)} />
        )}
      </StackScreen>
    </ThemeProvider>
  );
}
