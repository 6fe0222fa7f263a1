import type { Language } from '@/domain/settings';

const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const SEPARATORS = { ar: { decimal: '٫', group: '٬' }, en: { decimal: '.', group: ',' } };

/** Hermes on iOS ignores Intl's numbering system, so digits are mapped here. */
export function localizeDigits(text: string, language: Language): string {
  if (language === 'en') return text;
  return text.replace(/\d/g, (digit) => ARABIC_INDIC_DIGITS.charAt(Number(digit)));
}

/** Groups thousands, so a year needs `localizeDigits` instead. */
export function formatNumber(value: number, language: Language, fractionDigitCount = 0): string {
  const { decimal, group } = SEPARATORS[language];
  const text = value
    .toFixed(fractionDigitCount)
    .replace('.', decimal)
    .replace(/\B(?=(\d{3})+(?!\d))/g, group);
  return localizeDigits(text, language);
}
