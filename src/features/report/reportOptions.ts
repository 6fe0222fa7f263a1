import { DAYS_PER_WEEK, getRangeEndingOn, type DayKey, type DayRange } from '@/domain/day';
import type { ReportScope } from '@/domain/report';
import type { Language } from '@/domain/settings';

export const PRESET_WEEK_COUNTS = [2, 4, 8, 12];
export const DEFAULT_WEEK_COUNT = 4;

export interface ReportOptions extends ReportScope {
  language: Language;
}

export function getWeeksEndingOn(lastDay: DayKey, weekCount: number): DayRange {
  return getRangeEndingOn(lastDay, weekCount * DAYS_PER_WEEK);
}

export function createDefaultOptions(range: DayRange, language: Language): ReportOptions {
  return { range, language, hasTags: false, hasNotes: false };
}
