import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createFormatter } from '@/i18n/formatter';

function createTestFormatter(options) {
  return createFormatter({
    ...DEFAULT_SETTINGS,
    language: 'en',
    regionCode: 'SA',
    uses24HourClock: false,
    ...options,
  });
}

test.each([
  [{ language: 'ar' }, ['١ رمضان ١٤٤٦', 'السبت، ١ مارس ٢٠٢٥']],
  [{ language: 'en' }, ['1 Ramadan 1446', 'Saturday, 1 March 2025']],
  [{ primaryCalendar: 'gregorian' }, ['1 March 2025', 'Saturday, 1 Ramadan 1446']],
  [{ language: 'ar', arabicDigits: 'western' }, ['1 رمضان 1446', 'السبت، 1 مارس 2025']],
  [
    { hijriAdjustments: [{ year: 1446, month: 9, offset: -1 }] },
    ['30 Sha’ban 1446', 'Saturday, 1 March 2025'],
  ],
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

test.each([
  ['SA', null, 'أغسطس'],
  [null, null, 'أغسطس'],
  ['JO', null, 'آب'],
  ['MA', null, 'غشت'],
  ['TN', null, 'أوت'],
  ['MA', 'levantIraq', 'آب'],
])('names August in region %s with monthNameSet %s', (regionCode, monthNameSet, expected) => {
  const formatter = createTestFormatter({ language: 'ar', regionCode, monthNameSet });

  expect(formatter.formatDateParts('2025-08-15', 'gregorian').month).toBe(expected);
});
