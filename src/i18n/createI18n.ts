import './pluralRules';

import { createInstance, type FormatterModule, type i18n } from 'i18next';

import { DEFAULT_SETTINGS, getDigitSet, type DigitSet, type Language } from '@/domain/settings';

import { getMessages, type Messages } from './messages';
import { convertToWesternNumerals, formatNumber } from './numbers';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

/** Writes each interpolated number in `digitSet`. Strings are left unchanged. */
function createNumberFormatter(digitSet: DigitSet): FormatterModule {
  return {
    type: 'formatter',
    init: () => undefined,
    add: () => undefined,
    addCached: () => undefined,
    format: (value: number | string) =>
      typeof value === 'number' ? formatNumber(value, digitSet) : value,
  };
}

/** Arabic catalogs are written with Arabic-Indic digits. */
function getTranslation(language: Language, arabicDigits: DigitSet): object {
  const messages = getMessages(language);
  if (language !== 'ar' || arabicDigits === 'arabicIndic') return messages;
  return JSON.parse(convertToWesternNumerals(JSON.stringify(messages))) as object;
}

export function createI18n(language: Language, arabicDigits = DEFAULT_SETTINGS.arabicDigits): i18n {
  const numberFormatter = createNumberFormatter(getDigitSet(language, arabicDigits));
  const instance = createInstance().use(numberFormatter);
  void instance.init({
    lng: language,
    resources: { [language]: { translation: getTranslation(language, arabicDigits) } },
    initAsync: false,
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return instance;
}
