import type { Language } from '@/domain/settings';
import { localizeDigits } from '@/i18n/numbers';

/** Three digits after a point can be a thousands group ("Rp 49.000"), so that point is kept. */
const DECIMAL_POINT = /(\d)\.(\d{1,2})(?!\d)/;

/** Keeps the store's amount and currency. In Arabic a point beside the digits would read as zero. */
export function formatPrice(storePrice: string, language: Language): string {
  if (language === 'en') return storePrice;
  return localizeDigits(storePrice.replace(DECIMAL_POINT, '$1٫$2'), language);
}
