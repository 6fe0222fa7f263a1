import { normalizeUnicode } from '@/lib/normalizeUnicode';

import { sanitizeText } from './text';

const TATWEEL = '\u0640';
const DIRECTION_MARKS = '\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069';
const LATIN_DIACRITICS = '\u0300-\u036f';
const ARABIC_DIACRITICS = '\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed';
const IGNORED_CHARACTERS = new RegExp(
  `[${LATIN_DIACRITICS}${ARABIC_DIACRITICS}${DIRECTION_MARKS}${TATWEEL}]`,
  'g',
);

/** The definite article, followed by a stem of at least two letters. */
const DEFINITE_ARTICLE = /^[اٱ]ل(?=..)/;

/** Without its article this word would be له, which matches unrelated text. */
const NAME_OF_GOD = 'الله';

function convertToAsciiDigits(text: string): string {
  // The Arabic-Indic (U+0660) and Eastern Arabic-Indic (U+06F0) blocks both start at a multiple of 16.
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Folds the spelling differences that a search and tag-name uniqueness ignore. */
export function normalizeSearchText(text: string): string {
  // NFKD splits أ, إ and آ into ا and a diacritic.
  const letters = normalizeUnicode(text, 'NFKD').replace(IGNORED_CHARACTERS, '');
  return convertToAsciiDigits(letters)
    .replaceAll('ٱ', 'ا')
    .replaceAll('ى', 'ي')
    .replaceAll('ة', 'ه')
    .toLowerCase();
}

function listWordAlternatives(word: string): string[] {
  if (normalizeSearchText(word) === NAME_OF_GOD) return [NAME_OF_GOD, 'لله'];
  const stem = word.replace(DEFINITE_ARTICLE, '');
  const spellings = /.ة$/.test(stem) ? [stem, `${stem.slice(0, -1)}ت`] : [stem];
  return spellings.map(normalizeSearchText);
}

/** One group of normalized alternatives per word of a query. */
export type SearchTerms = string[][];

/**
 * Returns one group of normalized alternatives per word of `query`. Text matches when its
 * normalized form contains one alternative of every group.
 */
export function parseSearchQuery(query: string): SearchTerms {
  // Hamza stays composed here, so that the أل of ألوان is not read as the article.
  const words =
    sanitizeText(query).normalize('NFKC').replace(IGNORED_CHARACTERS, '').match(/\S+/g) ?? [];
  return words.map(listWordAlternatives);
}
