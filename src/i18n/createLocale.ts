import { getLayoutDirection } from '@/domain/settings';
import type { DeviceLocale } from '@/services/deviceLocale';

import { createI18n } from './createI18n';
import { createFormatter, type LocaleSettings } from './formatter';

export type Locale = ReturnType<typeof createLocale>;

/** Returns the messages and formats for `settings`, for documents that are built outside React. */
export function createLocale(settings: LocaleSettings, deviceLocale: DeviceLocale) {
  const { language, arabicDigits } = settings;
  return {
    ...createFormatter({
      ...settings,
      uses24HourClock: deviceLocale.uses24HourClock(),
      regionCode: deviceLocale.getRegionCode(),
    }),
    t: createI18n(language, arabicDigits).t,
    language,
    direction: getLayoutDirection(language),
  };
}
