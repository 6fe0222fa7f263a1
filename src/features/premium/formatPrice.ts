import type { DigitSet } from '@/domain/settings';
import { convertToWesternNumerals, localizeDigits } from '@/i18n/numbers';

const POINT_BETWEEN_DIGITS = /(?<=\d)\.(\d+)/g;

/** The codes and symbols of the dinars and the rial that have three decimal places. */
const THREE_DECIMAL_CURRENCY = /\b(BHD|JOD|KWD|LYD|OMR|TND|[BJK]D|DT)|د\.[اأبتكل]|ر\.ع/;

/** Keeps the store's amount and currency. A point beside Arabic-Indic digits reads as zero. */
export function formatPrice(storePrice: string, digitSet: DigitSet): string {
  if (digitSet === 'western') return convertToWesternNumerals(storePrice);
  const price = storePrice.replace(POINT_BETWEEN_DIGITS, (_match, digits: string) => {
    const isThousandsGroup = digits.length === 3 && !THREE_DECIMAL_CURRENCY.test(storePrice);
    return `${isThousandsGroup ? '٬' : '٫'}${digits}`;
  });
  return localizeDigits(price, digitSet);
}
