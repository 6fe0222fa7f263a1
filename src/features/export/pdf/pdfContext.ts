import type { Settings } from '@/domain/settings';
import { createLocale, type Locale } from '@/i18n/createLocale';
import type { DeviceLocale } from '@/services/deviceLocale';
import { getColors, type Colors } from '@/theme/colors';

/** What every part of the document needs from the user's settings. */
export interface PdfContext extends Locale {
  colors: Colors;
}

export function createPdfContext(settings: Settings, deviceLocale: DeviceLocale): PdfContext {
  return { ...createLocale(settings, deviceLocale), colors: getColors(settings.themeId, 'light') };
}
