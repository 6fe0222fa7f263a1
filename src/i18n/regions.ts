import type { MonthNameSet } from '@/domain/settings';

/** Keyed by ISO 3166 code. Every other region uses the names of the Gulf and Egypt. */
const MONTH_NAME_SETS_BY_REGION: Record<string, MonthNameSet> = {
  IQ: 'levantIraq',
  JO: 'levantIraq',
  LB: 'levantIraq',
  PS: 'levantIraq',
  SY: 'levantIraq',
  EH: 'morocco',
  MA: 'morocco',
  DZ: 'algeriaTunisia',
  TN: 'algeriaTunisia',
};

const WESTERN_DIGIT_REGIONS = ['DZ', 'EH', 'LY', 'MA', 'MR', 'TN'];

export function getRegionMonthNameSet(regionCode: string | null): MonthNameSet {
  return MONTH_NAME_SETS_BY_REGION[regionCode ?? ''] ?? 'gulfEgypt';
}

/** Returns whether Arabic is usually written with the digits 0123 in `regionCode`. */
export function usesWesternDigits(regionCode: string | null): boolean {
  return WESTERN_DIGIT_REGIONS.includes(regionCode ?? '');
}
