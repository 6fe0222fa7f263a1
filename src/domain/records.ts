import type { DayKey } from './day';
import type { Moment } from './moment';

export const MOOD_SCORES = [1, 2, 3, 4, 5] as const;
export type MoodScore = (typeof MOOD_SCORES)[number];

/** Maximum lengths, in the unit of `countCharacters`. */
export const TEXT_LIMITS = {
  entryTitle: 120,
  entryBody: 50_000,
  moodNote: 280,
  tagName: 30,
  tagEmoji: 32,
  gratitudeItem: 200,
} as const;

export const TAG_KINDS = ['activity', 'feeling'] as const;
export type TagKind = (typeof TAG_KINDS)[number];

export interface Tag {
  id: string;
  name: string;
  emoji: string | null;
  kind: TagKind;
  archived: boolean;
  /** Identifies a tag that the app created, such as `work`. Null once the user renames it. */
  starterKey: string | null;
  createdAt: number;
}

export interface MoodLog {
  id: string;
  moment: Moment;
  score: MoodScore;
  tagIds: string[];
  note: string | null;
}

/** The fields that the user edits. A `moodScore` is stored as a mood log that the entry owns. */
export interface EntryContent {
  moment: Moment;
  title: string;
  body: string;
  moodScore: MoodScore | null;
  tagIds: string[];
  photoIds: string[];
}

export interface Entry extends EntryContent {
  id: string;
}

/** An entry with the fields that saving its content leaves unchanged. */
export interface StoredEntry extends Entry {
  isFavorite: boolean;
}

export type GratitudeItems = [string, string, string];

export interface GratitudeNote {
  id: string;
  day: DayKey;
  items: GratitudeItems;
}

/** Above the floating-point error of a mean, and below any real distance from a half. */
const HALF_TOLERANCE = 1e-11;

/** Rounds a mean, or a difference of means, to 1 decimal place. A half goes away from zero. */
export function roundToTenths(value: number): number {
  const tenths = Math.round(Math.abs(value) * 10 + HALF_TOLERANCE);
  return (value < 0 && tenths > 0 ? -tenths : tenths) / 10;
}

/** Rounds half up from the mean as it is shown, so that 3.5 has the same face everywhere. */
export function roundMoodScore(meanScore: number): MoodScore {
  const shownMean = roundToTenths(meanScore);
  return MOOD_SCORES.findLast((score) => shownMean >= score - 0.5) ?? 1;
}
