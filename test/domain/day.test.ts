import { addDays, countDaysBetween, isValidDayKey } from '@/domain/day';
import { getTimeOfDay } from '@/domain/moment';
import { getMomentAt, resolveLocalTime } from '@/services/clock';

import { createFakeClock } from '../../dev/fakes/clock';

function createClockIn(timeZone) {
  const clock = createFakeClock();
  clock.setTimeZone(timeZone);
  return clock;
}

test('addDays crosses a year boundary', () => {
  expect(addDays('2024-12-31', 1)).toBe('2025-01-01');
});

test('countDaysBetween counts a leap day', () => {
  expect(countDaysBetween('2024-02-28', '2024-03-01')).toBe(2);
});

test.each(['2025-02-29', '2025-13-01', '2025-1-1', '01/02/2025', ''])(
  '"%s" is not a day key',
  (text) => {
    expect(isValidDayKey(text)).toBe(false);
  },
);

test.each(['2025-10-30T20:30:00Z', '2025-10-30T21:30:00Z'])(
  '%s belongs to 30 October in Cairo, where 23:00 repeats',
  (isoDateTime) => {
    const moment = getMomentAt(createClockIn('Africa/Cairo'), Date.parse(isoDateTime));

    expect([moment.day, getTimeOfDay(moment)]).toEqual(['2025-10-30', '23:30']);
  },
);

test('a local time uses the UTC offset of its own day', () => {
  const moment = resolveLocalTime(createClockIn('Europe/London'), '2025-07-01', '09:00');

  expect(moment.timestamp).toBe(Date.parse('2025-07-01T08:00:00Z'));
});

test('a local time that daylight saving skips keeps its day and time', () => {
  const moment = resolveLocalTime(createClockIn('Africa/Cairo'), '2025-04-25', '00:30');

  expect([moment.day, getTimeOfDay(moment)]).toEqual(['2025-04-25', '00:30']);
});
