import type { Calendar } from './calendar';
import type { TimeOfDay } from './moment';
import type { Direction } from './text';

export const LANGUAGES = ['ar', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const AUTO_LOCK_DELAYS_SECONDS = [0, 60, 300] as const;
export type AutoLockSeconds = (typeof AUTO_LOCK_DELAYS_SECONDS)[number];

export const HIJRI_OFFSETS = [-2, -1, 0, 1, 2] as const;
export type HijriOffset = (typeof HIJRI_OFFSETS)[number];

export const THEME_IDS = ['oasis', 'dune', 'night', 'rose', 'sea'] as const;
export type ThemeId = (typeof THEME_IDS)[number];

export const ICON_IDS = ['default', 'night', 'dune', 'rose', 'disguise'] as const;
export type IconId = (typeof ICON_IDS)[number];

export interface Settings {
  biometricsOn: boolean;
  autoLockSeconds: AutoLockSeconds;
  language: Language;
  hijriOffset: HijriOffset;
  primaryCalendar: Calendar;
  faithPromptsOn: boolean;
  reminderTime: TimeOfDay | null;
  themeId: ThemeId;
  iconId: IconId;
  lastExportedAt: number | null;
}

export const DEFAULT_SETTINGS: Readonly<Settings> = {
  biometricsOn: false,
  autoLockSeconds: 0,
  language: 'ar',
  hijriOffset: 0,
  primaryCalendar: 'hijri',
  faithPromptsOn: false,
  reminderTime: null,
  themeId: 'oasis',
  iconId: 'default',
  lastExportedAt: null,
};

export function getLayoutDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}
