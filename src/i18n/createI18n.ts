import './pluralRules';

import { createInstance, type FormatterModule, type i18n } from 'i18next';

import type { Language } from '@/domain/settings';

import { getMessages, type Messages } from './messages';
import { formatNumber } from './numbers';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

/** Writes each interpolated number in the digits of `language`. Strings are left unchanged. */
function createNumberFormatter(language: Language): FormatterModule {
  return {
    type: 'formatter',
    init: () => undefined,
    add: () => undefined,
    addCached: () => undefined,
    format: (value: number | string) =>
      typeof value === 'number' ? formatNumber(value, language) : value,
  };
}

export function createI18n(language: Language): i18n {
  const instance = createInstance().use(createNumberFormatter(language));
  void instance.init({
    lng: language,
    resources: { [language]: { translation: getMessages(language) } },
    initAsync: false,
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return instance;
}
