import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { getLayoutDirection, type Language } from '@/domain/settings';
import type { Direction } from '@/domain/text';
import { createRequiredContext } from '@/services/requiredContext';
import { useServices } from '@/services/ServicesContext';

import { createI18n } from './createI18n';
import { createFormatter, type Formatter, type LocaleSettings } from './formatter';

interface Locale extends Formatter {
  language: Language;
  direction: Direction;
}

const [LocaleContext, useLocale] = createRequiredContext<Locale>('LocaleContext');
export { useLocale };

interface LocaleProviderProps {
  settings: LocaleSettings;
  children: ReactNode;
}

export function LocaleProvider({ settings, children }: LocaleProviderProps) {
  const { language, primaryCalendar, hijriOffset, hijriAdjustments, arabicDigits, monthNameSet } =
    settings;
  const { deviceLocale } = useServices();
  const direction = getLayoutDirection(language);
  const uses24HourClock = deviceLocale.uses24HourClock();
  const regionCode = deviceLocale.getRegionCode();

  const i18n = useMemo(() => createI18n(language, arabicDigits), [language, arabicDigits]);
  const locale = useMemo(
    () => ({
      language,
      direction,
      ...createFormatter({
        language,
        primaryCalendar,
        hijriOffset,
        hijriAdjustments,
        arabicDigits,
        monthNameSet,
        uses24HourClock,
        regionCode,
      }),
    }),
    [
      language,
      direction,
      primaryCalendar,
      hijriOffset,
      hijriAdjustments,
      arabicDigits,
      monthNameSet,
      uses24HourClock,
      regionCode,
    ],
  );

  useEffect(() => deviceLocale.setNativeDirection(direction), [deviceLocale, direction]);

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}
