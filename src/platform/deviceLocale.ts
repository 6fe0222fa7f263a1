import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { I18nManager } from 'react-native';

import type { DeviceLocale } from '@/services/deviceLocale';

export const deviceLocale: DeviceLocale = {
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,

  getRegionCode: () => getLocales()[0].regionCode,

  getFirstWeekdayIndex: () => (getCalendars()[0].firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,

  setNativeDirection(direction) {
    // Without allowRTL(false), English on an Arabic phone would stay right to left.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
};
