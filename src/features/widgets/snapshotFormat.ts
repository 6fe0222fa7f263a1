import type { DayKey } from '@/domain/day';
import type { MoodScore } from '@/domain/records';

// targets/widgets and modules/home-widget decode these types under the same names.

interface Snapshot<Day> {
  /** ISO 8601, in UTC. */
  writtenAt: string;
  isRightToLeft: boolean;
  /** Shown when `days` has no row for the current day. */
  expiredMessage: string;
  days: Day[];
}

export interface HomeScreenSnapshot extends Snapshot<HomeScreenDay> {
  lightPalette: Palette;
  darkPalette: Palette;
}

export interface HomeScreenDay {
  day: DayKey;
  hijriDate: string;
  gregorianDate: string;
  streak: number;
  todayMood: MoodScore | null;
  moodLabel: string | null;
  moon: MoonShape;
  small: Captions;
  medium: Captions;
}

/** Each colour is `#RRGGBB`. */
export interface Palette {
  skyTop: string;
  skyBottom: string;
  duneFar: string;
  duneNear: string;
  moon: string;
  onSky: string;
  onMood: string;
  /** Index 0 is the colour of score 1. */
  moods: string[];
}

export interface MoonShape {
  illuminatedFraction: number;
  /** Clockwise, from a moon that is lit on its right side. */
  rotationDegrees: number;
}

/** `title` is the date in the primary calendar, and `subtitle` the date in the other one. */
export interface Captions {
  title: string;
  subtitle: string;
  streakText: string;
}

export type LockScreenSnapshot = Snapshot<LockScreenDay>;

/** Anyone who holds the phone sees these values, so this type must never carry mood. */
export interface LockScreenDay {
  day: DayKey;
  hijriDate: string;
  hijriDayOfMonth: string;
  hijriMonth: string;
  streak: number;
  streakText: string;
  inlineText: string;
}
