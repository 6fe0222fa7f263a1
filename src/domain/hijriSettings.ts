import type { DayKey } from './day';
import {
  convertToAdjustedHijri,
  convertToHijri,
  createAllDatesAdjustment,
  type Adjustments,
} from './hijri';
import type { HijriOffset, Settings } from './settings';
import { getMonthIndex, getYearAndMonth } from './ummAlQura';

export type HijriSettings = Pick<Settings, 'hijriOffset' | 'hijriAdjustments'>;

export const OFFSET_SCOPES = ['fromThisMonth', 'allDates'] as const;
export type OffsetScope = (typeof OFFSET_SCOPES)[number];

/** Combines both stored settings into the `adjustments` that every calendar function takes. */
export function listAdjustments({ hijriOffset, hijriAdjustments }: HijriSettings): Adjustments {
  return [createAllDatesAdjustment(hijriOffset), ...hijriAdjustments];
}

export function getLatestOffset({ hijriOffset, hijriAdjustments }: HijriSettings): HijriOffset {
  return hijriAdjustments.at(-1)?.offset ?? hijriOffset;
}

/** Returns the later of the Hijri months that `today` is in before and after a change to `offset`. */
function getFirstAdjustedMonth(settings: HijriSettings, offset: HijriOffset, today: DayKey) {
  const dates = [
    convertToAdjustedHijri(today, listAdjustments(settings)),
    convertToHijri(today, offset),
  ];
  return getYearAndMonth(Math.max(...dates.map(getMonthIndex)));
}

export function changeOffset(
  settings: HijriSettings,
  { offset, scope, today }: { offset: HijriOffset; scope: OffsetScope; today: DayKey },
): HijriSettings {
  if (scope === 'allDates') return { hijriOffset: offset, hijriAdjustments: [] };

  const firstMonth = getFirstAdjustedMonth(settings, offset, today);
  const earlierSettings = {
    hijriOffset: settings.hijriOffset,
    hijriAdjustments: settings.hijriAdjustments.filter(
      (adjustment) => getMonthIndex(adjustment) < getMonthIndex(firstMonth),
    ),
  };
  if (getLatestOffset(earlierSettings) === offset) return earlierSettings;
  return {
    ...earlierSettings,
    hijriAdjustments: [...earlierSettings.hijriAdjustments, { ...firstMonth, offset }],
  };
}
