import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { I18nManager } from 'react-native';

import { deviceLocale } from '@/platform/deviceLocale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

test('reads the region of the first preferred locale', () => {
  getLocales.mockReturnValue([{ regionCode: 'MA' }, { regionCode: 'FR' }]);

  expect(deviceLocale.getRegionCode()).toBe('MA');
});

test.each([
  [Weekday.SUNDAY, 0],
  [Weekday.MONDAY, 1],
  [Weekday.SATURDAY, 6],
  [null, 0],
])('converts firstWeekday %s to index %s', (firstWeekday, expectedIndex) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);

  expect(deviceLocale.getFirstWeekdayIndex()).toBe(expectedIndex);
});

test.each([
  [true, true],
  [false, false],
  [null, false],
])('reads uses24hourClock %s as %s', (uses24hourClock, expected) => {
  getCalendars.mockReturnValue([{ uses24hourClock }]);

  expect(deviceLocale.uses24HourClock()).toBe(expected);
});

test.each([
  ['rtl', true],
  ['ltr', false],
])("stores %s whatever the device's language is", (direction, isRtl) => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  deviceLocale.setNativeDirection(direction);

  expect(allowRtl).toHaveBeenLastCalledWith(isRtl);
  expect(forceRtl).toHaveBeenLastCalledWith(isRtl);
});
