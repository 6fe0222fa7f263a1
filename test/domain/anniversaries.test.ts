import fc from 'fast-check';

import { listAnniversaryDays } from '@/domain/anniversaries';
import { CALENDARS, getCalendarDate } from '@/domain/calendar';
import { addDays, listDays } from '@/domain/day';
import { createAllDatesAdjustment } from '@/domain/hijri';

import { adjustmentsArbitrary } from './adjustmentsArbitrary';

function listGregorianDays(today, earliestDay) {
  return listAnniversaryDays({ today, calendar: 'gregorian', adjustments: [], earliestDay });
}

function listHijriDays(today, earliestDay, adjustments = []) {
  return listAnniversaryDays({ today, calendar: 'hijri', adjustments, earliestDay });
}

test('lists the same Gregorian date of each earlier year, newest first', () => {
  expect(listGregorianDays('2027-02-12', '2024-02-12')).toEqual([
    '2026-02-12',
    '2025-02-12',
    '2024-02-12',
  ]);
});

test('lists no day before earliestDay', () => {
  expect(listGregorianDays('2027-02-12', '2026-02-13')).toEqual([]);
});

test('lists 29 February on 28 February of a common year', () => {
  expect(listGregorianDays('2025-02-28', '2024-01-01')).toEqual(['2024-02-29', '2024-02-28']);
});

test('does not list 29 February on 28 February of a leap year', () => {
  expect(listGregorianDays('2028-02-28', '2024-01-01')).not.toContain('2024-02-29');
});

test('lists only leap years on 29 February', () => {
  expect(listGregorianDays('2028-02-29', '2020-01-01')).toEqual(['2024-02-29', '2020-02-29']);
});

test('counts Hijri years in the Hijri calendar', () => {
  expect(listHijriDays('2027-02-12', '2025-01-01')).toEqual(['2026-02-22', '2025-03-05']);
});

test('lists 30 Ramadan 1445 on 29 Ramadan 1446, the last day of that month', () => {
  expect(listHijriDays('2025-03-29', '2024-01-01')).toEqual(['2024-04-09', '2024-04-08']);
});

test('does not list 30 Ramadan 1445 on 1 Shawwal 1446', () => {
  expect(listHijriDays('2025-03-30', '2024-01-01')).toEqual(['2024-04-10']);
});

test('applies an offset of all dates to today and to the earlier years', () => {
  expect(listHijriDays('2025-03-28', '2024-01-01', [createAllDatesAdjustment(1)])).toEqual([
    '2024-04-08',
    '2024-04-07',
  ]);
});

test('keeps the Eid of an earlier year when the offset holds from this year on', () => {
  const adjustments = [{ year: 1446, month: 10, offset: -1 }];

  expect(listHijriDays('2025-03-31', '2024-01-01', adjustments)).toEqual(['2024-04-10']);
});

test('every day has exactly one anniversary in the following year', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 2_000 }),
      fc.constantFrom(...CALENDARS),
      adjustmentsArbitrary,
      (dayOffset, calendar, adjustments) => {
        const day = addDays('2023-01-01', dayOffset);
        const candidates = listDays({ firstDay: addDays(day, 350), lastDay: addDays(day, 370) });
        const anniversaries = candidates.filter((today) =>
          listAnniversaryDays({ today, calendar, adjustments, earliestDay: day }).includes(day),
        );
        const { year, month } = getCalendarDate(day, calendar, adjustments);
        expect(
          anniversaries.map((today) => getCalendarDate(today, calendar, adjustments)),
        ).toMatchObject([{ year: year + 1, month }]);
      },
    ),
    { seed: 1448 },
  );
});
