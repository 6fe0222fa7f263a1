import type { DigitSet } from '@/domain/settings';

const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

const SYMBOLS = {
  arabicIndic: { decimal: '٫', group: '٬', percent: '٪' },
  western: { decimal: '.', group: ',', percent: '%' },
};

/** Hermes on iOS ignores Intl's numbering system, so digits are mapped here. */
export function localizeDigits(text: string, digitSet: DigitSet): string {
  if (digitSet === 'western') return text;
  return text.replace(/\d/g, (digit) => ARABIC_INDIC_DIGITS.charAt(Number(digit)));
}

/** Replaces Arabic-Indic digits, and the decimal, group and percent signs that go with them. */
export function convertToWesternNumerals(text: string): string {
  const { arabicIndic, western } = SYMBOLS;
  return text
    .replace(/[٠-٩]/g, (digit) => String(ARABIC_INDIC_DIGITS.indexOf(digit)))
    .replaceAll(arabicIndic.decimal, western.decimal)
    .replaceAll(arabicIndic.group, western.group)
    .replaceAll(arabicIndic.percent, western.percent);
}

/** Groups thousands, so a year needs `localizeDigits` instead. */
export function formatNumber(value: number, digitSet: DigitSet, fractionDigitCount = 0): string {
  const { decimal, group } = SYMBOLS[digitSet];
  const text = value
    .toFixed(fractionDigitCount)
    .replace('.', decimal)
    .replace(/\B(?=(\d{3})+(?!\d))/g, group);
  return localizeDigits(text, digitSet);
}

export function formatSampleDigits(digitSet: DigitSet): string {
  return localizeDigits('0123', digitSet);
}
