import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIconImage } from '@/components/artwork/AppIconImage';
import { Sky } from '@/components/artwork/Sky';
import { AppText } from '@/components/text/AppText';
import { DEFAULT_SETTINGS, ICON_IDS, THEME_IDS } from '@/domain/settings';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { INSIGHT_BENEFITS, InsightSketch, type InsightBenefit } from './InsightSketch';

const PREMIUM_THEME_IDS = THEME_IDS.filter((themeId) => themeId !== DEFAULT_SETTINGS.themeId);
const PREMIUM_ICON_IDS = ICON_IDS.filter((iconId) => iconId !== DEFAULT_SETTINGS.iconId);

function ThemeStrip() {
  return (
    <View className="absolute inset-0 flex-row">
      {PREMIUM_THEME_IDS.map((themeId) => (
        <ThemeProvider key={themeId} themeId={themeId} colorScheme="light" style={{ flex: 1 }}>
          <Sky duneHeight={24} />
        </ThemeProvider>
      ))}
    </View>
  );
}

function IconStrip() {
  return (
    <View className="absolute inset-0 flex-row items-center justify-evenly bg-surfaceMuted px-1">
      {PREMIUM_ICON_IDS.map((iconId) => (
        <View key={iconId} className="w-[21%] max-w-12">
          <AppIconImage iconId={iconId} />
        </View>
      ))}
    </View>
  );
}

function Benefit(props: { name: InsightBenefit | 'themes' | 'icons'; children: ReactNode }) {
  const { t } = useTranslation();
  const isStacked = useHasLargeText();
  return (
    <View accessible className={isStacked ? 'w-full' : 'grow basis-[40%]'}>
      <View className="mb-1 h-[68px] overflow-hidden rounded-field">{props.children}</View>
      <AppText variant="label" font="sansSemibold">
        {t(`premium.benefits.${props.name}.title`)}
      </AppText>
      <AppText variant="caption" color="textSubtle">
        {t(`premium.benefits.${props.name}.description`)}
      </AppText>
    </View>
  );
}

/** Each benefit under a picture of it, two to a row unless the text is large. */
export function BenefitGrid() {
  return (
    <View className="flex-row flex-wrap gap-3">
      {INSIGHT_BENEFITS.map((benefit) => (
        <Benefit key={benefit} name={benefit}>
          <InsightSketch benefit={benefit} />
        </Benefit>
      ))}
      <Benefit name="themes">
        <ThemeStrip />
      </Benefit>
      <Benefit name="icons">
        <IconStrip />
      </Benefit>
    </View>
  );
}
