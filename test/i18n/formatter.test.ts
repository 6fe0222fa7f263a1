import { createFormatter } from '@/i18n/formatter';

function createTestFormatter(options) {
  return createFormatter({
    language: 'en',
    primaryCalendar: 'hijri',
    hijriOffset: 0,
    uses24HourClock: false,
    ...options,
  });
}

test.each([
  [{ language: 'ar' }, ['١ رمضان ١٤٤٦', 'السبت، ١ مارس ٢٠٢٥']],
  [{ language: 'en' }, ['1 Ramadan 1446', 'Saturday, 1 March 2025']],
  [{ primaryCalendar: 'gregorian' }, ['1 March 2025', 'Saturday, 1 Ramadan 1446']],
  [{ hijriOffset: 1 }, ['2 Ramadan 1446', 'Saturday, 1 March 2025']],
])('formats both dates with %j', (options, expected) => {
  expect(createTestFormatter(options).formatDatePair('2025-03-01', { hasWeekday: true })).toEqual(
    expected,
  );
});

test.each([
  ['00:05', {}, '12:05 AM'],
  ['12:00', {}, '12:00 PM'],
  ['19:40', { language: 'ar' }, '٧:٤٠ م'],
  ['19:40', { uses24HourClock: true }, '19:40'],
])('formats the time %s with %j', (time, options, expected) => {
  expect(createTestFormatter(options).formatTime(time)).toBe(expected);
});

test.each([
  ['ar', '٥٠٬٠٠٠٫٥'],
  ['en', '50,000.5'],
])('formats a number with the digits and separators of %s', (language, expected) => {
  expect(createTestFormatter({ language }).formatNumber(50_000.5, 1)).toBe(expected);
});
