// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

/** The polyfill formats a count with these options, and its rules cannot parse "1,825". */
const NUMBER_FORMAT_OPTIONS = { useGrouping: false };

class UngroupedPluralRules extends Intl.PluralRules {
  constructor(locales?: string | string[], options?: Intl.PluralRulesOptions) {
    super(locales, { ...options, ...NUMBER_FORMAT_OPTIONS });
  }
}

Object.assign(Intl, { PluralRules: UngroupedPluralRules });
