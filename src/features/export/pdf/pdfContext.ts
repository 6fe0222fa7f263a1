import type { TFunction } from 'i18next';

import type { Calendar } from '@/domain/calendar';
import { getLayoutDirection, type Settings } from '@/domain/settings';
import type { Direction } from '@/domain/text';
import { createI18n } from '@/i18n/createI18n';
import { createFormatter, type Formatter } from '@/i18n/formatter';
import { getColors, type Colors } from '@/theme/colors';

/** What every part of the document needs from the user's settings. */
export interface PdfContext extends Formatter {
  t: TFunction;
  language: Settings['language'];
  direction: Direction;
  primaryCalendar: Calendar;
  colors: Colors;
}

export function createPdfContext(settings: Settings, uses24HourClock: boolean): PdfContext {
  const { language, primaryCalendar, themeId } = settings;
  return {
    ...createFormatter({ ...settings, uses24HourClock }),
    t: createI18n(language).t,
    language,
    direction: getLayoutDirection(language),
    primaryCalendar,
    colors: getColors(themeId, 'light'),
  };
}
