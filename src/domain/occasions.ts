import type { CalendarDate } from './day';

export type Occasion = 'newYear' | 'ramadan' | 'eidAlFitr' | 'eidAlAdha';

const RAMADAN = 9;

const FIRST_DAYS: { occasion: Occasion; month: number; day: number }[] = [
  { occasion: 'newYear', month: 1, day: 1 },
  { occasion: 'ramadan', month: RAMADAN, day: 1 },
  { occasion: 'eidAlFitr', month: 10, day: 1 },
  { occasion: 'eidAlAdha', month: 12, day: 10 },
];

export function findOccasionStartingOn(hijriDate: CalendarDate): Occasion | undefined {
  return FIRST_DAYS.find(({ month, day }) => month === hijriDate.month && day === hijriDate.day)
    ?.occasion;
}

/** Ramadan lasts its whole month, and the other occasions one day. */
export function findOccasion(hijriDate: CalendarDate): Occasion | undefined {
  return hijriDate.month === RAMADAN ? 'ramadan' : findOccasionStartingOn(hijriDate);
}
