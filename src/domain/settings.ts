import type { Calendar } from './calendar';
import type { TimeOfDay } from './moment';
import type { Direction } from './text';

export const LANGUAGES = ['ar', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const AUTO_LOCK_DELAYS_SECONDS = [0, 60, 300] as const;
export type AutoLockSeconds = (typeof AUTO_LOCK_DELAYS_SECONDS)[number];

export const HIJRI_OFFSETS = [-2, -1, 0, 1, 2] as const;
export type HijriOffset = (typeof HIJRI_OFFSETS)[number];

/** An offset that holds from the Hijri `month` of `year` until the next adjustment. */
export interface HijriAdjustment {
  year: number;
  month: number;
  offset: HijriOffset;
}

export const DIGIT_SETS = ['arabicIndic', 'western'] as const;
export type DigitSet = (typeof DIGIT_SETS)[number];

/** The regional sets of Arabic names for the Gregorian months. */
export const MONTH_NAME_SETS = ['gulfEgypt', 'levantIraq', 'morocco', 'algeriaTunisia'] as const;
export type MonthNameSet = (typeof MONTH_NAME_SETS)[number];

export const COLOR_SCHEME_SETTINGS = ['system', 'light', 'dark'] as const;
export type ColorSchemeSetting = (typeof COLOR_SCHEME_SETTINGS)[number];

export const THEME_IDS = ['oasis', 'dune', 'night', 'rose', 'sea'] as const;
export type ThemeId = (typeof THEME_IDS)[number];

export const ICON_IDS = ['default', 'night', 'dune', 'rose', 'disguise'] as const;
export type IconId = (typeof ICON_IDS)[number];

export interface Settings {
  biometricsOn: boolean;
  autoLockSeconds: AutoLockSeconds;
  language: Language;
  /** Applies to every date before the first of `hijriAdjustments`. */
  hijriOffset: HijriOffset;
  /** Ascending by month. Calendar functions take `listAdjustments(settings)`, not this field. */
  hijriAdjustments: HijriAdjustment[];
  primaryCalendar: Calendar;
  /** The digits that are shown in Arabic. */
  arabicDigits: DigitSet;
  /** Null follows the region of the phone. */
  monthNameSet: MonthNameSet | null;
  faithPromptsOn: boolean;
  reminderTime: TimeOfDay | null;
  /** The time that the reminder had when it was turned off. */
  lastReminderTime: TimeOfDay;
  colorScheme: ColorSchemeSetting;
  themeId: ThemeId;
  iconId: IconId;
}

export const DEFAULT_SETTINGS: Readonly<Settings> = {
  biometricsOn: false,
  autoLockSeconds: 0,
  language: 'ar',
  hijriOffset: 0,
  hijriAdjustments: [],
  primaryCalendar: 'hijri',
  arabicDigits: 'arabicIndic',
  monthNameSet: null,
  faithPromptsOn: false,
  reminderTime: null,
  lastReminderTime: '21:00',
  colorScheme: 'system',
  themeId: 'oasis',
  iconId: 'default',
};

export function getDigitSet(language: Language, arabicDigits: DigitSet): DigitSet {
  return language === 'ar' ? arabicDigits : 'western';
}

export function getLayoutDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}
