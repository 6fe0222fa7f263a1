import { DAYS_PER_WEEK } from '../day';
import { addScoreTotals, type ScoreTotal } from './scoreTotals';
import { compareGroups, type Population } from './significance';

export const DAY_PARTS = ['morning', 'afternoon', 'evening', 'night'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

/** Each part lasts until the next one starts. The night includes the hours before the morning. */
export const DAY_PART_START_HOURS = { morning: 5, afternoon: 12, evening: 17, night: 21 };

export interface RhythmCell extends ScoreTotal {
  /** 0 is Sunday. */
  weekdayIndex: number;
  dayPart: DayPart;
}

/** The weekday or the part of the day whose mean differs most, of those that differ significantly. */
export type RhythmPattern = ({ weekdayIndex: number } | { dayPart: DayPart }) & {
  difference: number;
};

export interface Rhythm {
  /** A cell without logs is absent. */
  cells: RhythmCell[];
  /** At most one weekday, then at most one part of the day. */
  patterns: RhythmPattern[];
}

export function analyzeRhythm(cells: RhythmCell[], population: Population): Rhythm {
  const weekdays = Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) => ({
    weekdayIndex,
    ...addScoreTotals(cells.filter((cell) => cell.weekdayIndex === weekdayIndex)),
  }));
  const dayParts = DAY_PARTS.map((dayPart) => ({
    dayPart,
    ...addScoreTotals(cells.filter((cell) => cell.dayPart === dayPart)),
  }));
  const significantGroups = compareGroups([...weekdays, ...dayParts], population).filter(
    (group) => group.isSignificant,
  );
  const patterns = [
    significantGroups.find((group) => 'weekdayIndex' in group),
    significantGroups.find((group) => 'dayPart' in group),
  ];
  return { cells, patterns: patterns.filter((pattern) => pattern !== undefined) };
}
