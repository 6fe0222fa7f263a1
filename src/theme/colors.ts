import type { DayPeriod } from '@/domain/dayPeriod';
import type { MoodScore } from '@/domain/records';
import type { ThemeId } from '@/domain/settings';

import skies from './skies.json';
import tokens from './tokens.json';

export type ColorScheme = 'light' | 'dark';
export type Colors = typeof tokens.common.light &
  typeof tokens.themes.oasis.light &
  typeof skies.oasis.light.day;
export type ColorName = keyof Colors;

/** A theme's own sky is the night, whose horizon has no glow. */
export function getColors(
  themeId: ThemeId,
  colorScheme: ColorScheme,
  dayPeriod: DayPeriod = 'night',
): Colors {
  const theme = tokens.themes[themeId][colorScheme];
  const sky =
    dayPeriod === 'night'
      ? { skyHorizon: theme.skyBottom }
      : skies[themeId][colorScheme][dayPeriod];
  return { ...tokens.common[colorScheme], ...theme, ...sky };
}

export function getMoodColor(colors: Colors, score: MoodScore): string {
  return colors[`mood${score}`];
}
