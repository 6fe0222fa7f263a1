import { addDays, getRangeEndingOn, MIN_DAY, type DayKey, type DayRange } from '../day';

export const INSIGHT_PERIODS = ['week', 'month', 'quarter', 'year', 'allTime'] as const;
export type InsightPeriod = (typeof INSIGHT_PERIODS)[number];

const PERIOD_DAY_COUNTS = { week: 7, month: 30, quarter: 90, year: 365 };

export interface PeriodSelection {
  period: InsightPeriod;
  /** 0 is the period that ends today, and 1 the period before it. */
  stepsBack: number;
}

export function isPremiumPeriod(period: InsightPeriod): boolean {
  return period === 'year' || period === 'allTime';
}

export function getPeriodRange({ period, stepsBack }: PeriodSelection, today: DayKey): DayRange {
  if (period === 'allTime') return { firstDay: MIN_DAY, lastDay: today };
  const dayCount = PERIOD_DAY_COUNTS[period];
  return getRangeEndingOn(addDays(today, -stepsBack * dayCount), dayCount);
}

export function getPreviousRange(selection: PeriodSelection, today: DayKey): DayRange | null {
  if (selection.period === 'allTime') return null;
  return getPeriodRange({ ...selection, stepsBack: selection.stepsBack + 1 }, today);
}
