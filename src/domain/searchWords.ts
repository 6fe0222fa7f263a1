// The word index stores the results of this file, so a change needs a migration that rebuilds it.

import { normalizeUnicode } from '@/lib/normalizeUnicode';

/** U+0654, which NFKD splits from the letter that seats it in أ, ؤ and ئ. */
const SEATED_HAMZA = '\u0654';

const TATWEEL = '\u0640';
const LATIN_DIACRITICS = '\u0300-\u036f';
const ARABIC_DIACRITICS = '\u0610-\u061a\u064b-\u0653\u0655-\u065f\u0670\u06d6-\u06ed';
const INVISIBLE_CHARACTERS = '\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufeff';
/** The variation selectors and the keycap. */
const EMOJI_MARKS = '\ufe00-\ufe0f\u20e3';
const IGNORED_CHARACTERS = new RegExp(
  `[${TATWEEL}${LATIN_DIACRITICS}${ARABIC_DIACRITICS}${INVISIBLE_CHARACTERS}${EMOJI_MARKS}]+`,
  'g',
);

export const APOSTROPHES = "'’‘ʼʻ`´′＇";
const APOSTROPHE = new RegExp(`[${APOSTROPHES}]`, 'g');

const VARIANT_FORMS: [variants: RegExp, standardForm: string][] = [
  [/ٱ/g, 'ا'],
  [/[ىیےې]/g, 'ي'],
  [/[کڪ]/g, 'ك'],
  [/[ہھە]\u0654?/g, 'ه'],
  [/ۃ/g, 'ة'],
  // The alef of مائة is silent, and is often left out.
  [/ماي\u0654ة/g, 'مي\u0654ة'],
];

const ARABIC_LETTERS = 'ء-ي\u0654\u0671-\u06d3';
/** Chinese and Japanese have no spaces, so each of their characters is a word. */
export const UNSPACED_LETTERS = '\u3040-\u30ff\u3400-\u9fff';
const OTHER_LETTER = `(?![${ARABIC_LETTERS}${UNSPACED_LETTERS}])[\\p{L}\\p{M}\\p{N}]`;
/** A flag, or one symbol. A skin tone is not in that category, and so is ignored. */
export const SYMBOL = '[\\u{1f1e6}-\\u{1f1ff}]{2}|\\p{So}';
const WORD = new RegExp(
  `[${ARABIC_LETTERS}]+|(?:${OTHER_LETTER})+(?:'(?:${OTHER_LETTER})+)*|[${UNSPACED_LETTERS}]|${SYMBOL}`,
  'gu',
);
const TOKEN_SEPARATORS = ['\n', '.', ',', '،'];
const PLAIN_WORD = /^(?:[ا-غف-وي]+|[a-z0-9]+)$/;

const PREFIX = '[وف]?(?:[بك]?ال|لل|[بكل])?';
const INITIAL_HAMZA = new RegExp(`^(${PREFIX}ا)${SEATED_HAMZA}`);
/** Without its hamza, ماء would be the common word ما. */
const WATER = new RegExp(`^${PREFIX}ماء$`);

/** The spellings that people use for one word. Two words are equal when they share a spelling. */
export type Word = string[];

function convertToAsciiDigits(text: string): string {
  // The Arabic-Indic (U+0660) and Eastern Arabic-Indic (U+06F0) blocks both start at a multiple of 16.
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Folds every difference that a search ignores, except for hamzas and ة, which depend on the word. */
export function foldCharacters(text: string): string {
  // NFKD would turn the apostrophe ´ into a space.
  let letters = normalizeUnicode(text.replace(APOSTROPHE, "'"), 'NFKD');
  letters = letters.replace(IGNORED_CHARACTERS, '');
  for (const [variants, standardForm] of VARIANT_FORMS)
    letters = letters.replace(variants, standardForm);
  return convertToAsciiDigits(letters).toLowerCase();
}

function listHamzaSpellings(writtenWord: string): Word {
  const word = writtenWord.replace(INITIAL_HAMZA, '$1');
  if (!/[ء\u0654]/.test(word) || WATER.test(word)) return [word];
  // عائلة as عايلة, and مساء as مسا.
  const withoutHamza = word.replace(/\u0654|([اوي])ء|ء(?=[او])/g, '$1');
  // مسؤول and مسئول as مسءول.
  const onTheLine = word.replace(/[اوي]?\u0654/g, 'ء');
  // قرائة as قراة, and رؤوف as روف, but not نائم as نام.
  const withoutSeat = onTheLine.replace(/([اوي])ء(?=[ةهتا])|ء(?=و)/g, '$1');
  return [...new Set([withoutHamza, onTheLine, withoutSeat])].filter(Boolean);
}

function listSpellings(word: string): Word {
  if (!word.includes("'")) return listHamzaSpellings(word);
  // Qur'an as Quran and don't as dont, but not I'll as ill.
  return /'(?:s|d|m|ll|re|ve)$/.test(word) ? [word] : [word, word.replaceAll("'", '')];
}

/** Whether `token` is one word that is its own only spelling, as most tokens are. */
export function isPlainWord(token: string): boolean {
  return PLAIN_WORD.test(token);
}

/** Splits `text` at each space, line feed, full stop and comma. A token can hold any number of words. */
export function splitTokens(text: string): string[] {
  // On Hermes, one regular expression takes three times as long.
  return TOKEN_SEPARATORS.reduce((line, mark) => line.replaceAll(mark, ' '), text).split(' ');
}

/** One pass over all `tokens` is far faster than a call for each. None may contain a line feed. */
export function foldTokens(tokens: string[]): string[] {
  return tokens.length === 0 ? [] : foldCharacters(tokens.join('\n')).split('\n');
}

export function parseFoldedText(foldedText: string): Word[] {
  return isPlainWord(foldedText)
    ? [[foldedText]]
    : (foldedText.match(WORD) ?? []).map(listSpellings);
}

export function parseWords(text: string): Word[] {
  return parseFoldedText(foldCharacters(text));
}

/** Returns a regular expression's source that finds, in folded text, each word with `part` in a spelling. */
export function buildSpellingPattern(part: string): string {
  return [...part.replace(/[ء']/g, '')].join(`(?:[اوي]?${SEATED_HAMZA}|[ء'])*`);
}
