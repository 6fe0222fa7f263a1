import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { getLayoutDirection, type Language, type Settings } from '@/domain/settings';
import type { Direction } from '@/domain/text';
import { createRequiredContext } from '@/services/requiredContext';
import { useServices } from '@/services/ServicesContext';

import { createI18n } from './createI18n';
import { createFormatter, type Formatter } from './formatter';

interface Locale extends Formatter {
  language: Language;
  direction: Direction;
}

const [LocaleContext, useLocale] = createRequiredContext<Locale>('LocaleContext');
export { useLocale };

interface LocaleProviderProps {
  settings: Pick<Settings, 'language' | 'primaryCalendar' | 'hijriOffset'>;
  children: ReactNode;
}

export function LocaleProvider({ settings, children }: LocaleProviderProps) {
  const { language, primaryCalendar, hijriOffset } = settings;
  const { deviceLocale } = useServices();
  const direction = getLayoutDirection(language);
  const uses24HourClock = deviceLocale.uses24HourClock();

  const i18n = useMemo(() => createI18n(language), [language]);
  const locale = useMemo(
    () => ({
      language,
      direction,
      ...createFormatter({ language, primaryCalendar, hijriOffset, uses24HourClock }),
    }),
    [language, direction, primaryCalendar, hijriOffset, uses24HourClock],
  );

  useEffect(() => deviceLocale.setNativeDirection(direction), [deviceLocale, direction]);

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}
