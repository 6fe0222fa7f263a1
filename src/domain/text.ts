export type Direction = 'ltr' | 'rtl';

const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;
const PAIR_OR_UNSTORABLE_CHARACTER = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufeff]/;

/** Removes NUL, at which SQLite on iOS truncates text, and unpaired surrogates. */
export function sanitizeText(text: string): string {
  return text.replace(PAIR_OR_UNSTORABLE_CHARACTER, '$1');
}

/** Counts code points, as SQLite's `length` does. Every text limit uses this unit. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);
}

export function isBlank(text: string): boolean {
  return sanitizeText(text).trim() === '';
}

/** Returns the direction of the first letter of `text`, or null when it has no letter. */
export function detectTextDirection(text: string): Direction | null {
  const firstLetter = /\p{L}/u.exec(text)?.[0];
  if (firstLetter === undefined) return null;
  return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? 'rtl' : 'ltr';
}

const EXCERPT_LENGTH = 240;

/** Returns the start of `text` with each run of white space replaced by one space. */
export function createSingleLineExcerpt(text: string): string {
  // Slicing can split a surrogate pair, whose remaining half `sanitizeText` removes.
  return sanitizeText(text.trim().slice(0, EXCERPT_LENGTH)).replace(/\s+/g, ' ');
}
