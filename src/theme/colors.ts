import type { MoodScore } from '@/domain/records';
import type { ThemeId } from '@/domain/settings';

import tokens from './tokens.json';

export type ColorScheme = 'light' | 'dark';
export type Colors = typeof tokens.common.light & typeof tokens.themes.oasis.light;
export type ColorName = keyof Colors;

export function getColors(themeId: ThemeId, colorScheme: ColorScheme): Colors {
  return { ...tokens.common[colorScheme], ...tokens.themes[themeId][colorScheme] };
}

export function getMoodColor(colors: Colors, score: MoodScore): string {
  return colors[`mood${score}`];
}
