import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MoodFace } from '@/components/artwork/MoodFace';
import { Moon } from '@/components/artwork/Moon';
import { Sky } from '@/components/artwork/Sky';
import { SectionLabel } from '@/components/layout/SettingsRow';
import { MOOD_SCORES } from '@/domain/records';
import { DEFAULT_SETTINGS, THEME_IDS, type ThemeId } from '@/domain/settings';
import { ThemeProvider, useTheme } from '@/theme/ThemeProvider';

import { AppearanceOption } from './AppearanceOption';

const CRESCENT_DAY_OF_MONTH = 6;

/** A miniature of Today, drawn by the same components. */
function ThemeThumbnail() {
  return (
    <View className="overflow-hidden rounded-field border border-border bg-background">
      <View className="h-[72px] items-end p-1.5">
        <Sky duneHeight={32} horizonHeight={48} hasForeground />
        <Moon hijriDayOfMonth={CRESCENT_DAY_OF_MONTH} size={38} />
      </View>
      <View className="flex-row justify-evenly px-0.5 pt-2">
        {MOOD_SCORES.map((score) => (
          <MoodFace key={score} score={score} size={14} />
        ))}
      </View>
      <View className="mb-4 mt-3.5 h-3.5 w-7/12 self-center rounded-full bg-primary" />
    </View>
  );
}

interface ThemePickerProps {
  selectedThemeId: ThemeId;
  onSelect: (themeId: ThemeId) => void;
}

export function ThemePicker({ selectedThemeId, onSelect }: ThemePickerProps) {
  const { t } = useTranslation();
  const { colorScheme, dayPeriod } = useTheme();

  return (
    <View className="gap-2">
      <SectionLabel title={t('appearance.theme')} />
      <View role="radiogroup" className="-mx-1.5 flex-row flex-wrap gap-y-1.5">
        {THEME_IDS.map((themeId) => (
          <View key={themeId} className="w-[33.3%] px-px">
            <AppearanceOption
              name={t(`appearance.themes.${themeId}`)}
              showsName
              isFree={themeId === DEFAULT_SETTINGS.themeId}
              isSelected={themeId === selectedThemeId}
              onSelect={() => onSelect(themeId)}
            >
              <ThemeProvider themeId={themeId} colorScheme={colorScheme} dayPeriod={dayPeriod}>
                <ThemeThumbnail />
              </ThemeProvider>
            </AppearanceOption>
          </View>
        ))}
      </View>
    </View>
  );
}
