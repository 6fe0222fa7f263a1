export type Direction = 'ltr' | 'rtl';

const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;
const NUL_OR_SURROGATE = /[\0\ud800-\udfff]/;
const PAIR_OR_UNSTORABLE_CHARACTER = /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;
const VISIBLE_CHARACTER = /[^\s\0\ud800-\udfff]|[\ud800-\udbff][\udc00-\udfff]/;

/** Removes NUL, at which SQLite on iOS truncates text, and unpaired surrogates. */
export function sanitizeText(text: string): string {
  // On Hermes, the test takes a quarter of the time of the replacement, which few texts need.
  return NUL_OR_SURROGATE.test(text) ? text.replace(PAIR_OR_UNSTORABLE_CHARACTER, '$1') : text;
}

/** Counts code points, as SQLite's `length` does. Every text limit uses this unit. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);
}

/** Scans `text` only when its UTF-16 length exceeds `limit`, since it runs on every keystroke. */
export function isWithinLimit(text: string, limit: number): boolean {
  return text.length <= limit || countCharacters(text) <= limit;
}

/** Whether `text` has only white space and characters that `sanitizeText` removes. */
export function isBlank(text: string): boolean {
  return !VISIBLE_CHARACTER.test(text);
}

const SAMPLE_LENGTH = 1_000;
const SAMPLE_SLICE_LENGTH = 50;

/** Returns `text`, or evenly spaced slices of it when it is longer than `SAMPLE_LENGTH`. */
function sampleText(text: string): string {
  if (text.length <= SAMPLE_LENGTH) return text;
  const stride = SAMPLE_SLICE_LENGTH * Math.ceil(text.length / SAMPLE_LENGTH);
  let sample = '';
  for (let start = 0; start < text.length; start += stride) {
    sample += text.slice(start, start + SAMPLE_SLICE_LENGTH);
  }
  return sample;
}

const LETTER = /\p{L}/u;
const NON_LETTERS = /\P{L}+/gu;
const RIGHT_TO_LEFT_RUNS = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufeff]+/g;

/** Returns the direction of the first letter of `text`, or null when it has no letter. */
export function detectFirstLetterDirection(text: string): Direction | null {
  const firstLetter = LETTER.exec(text)?.[0];
  if (firstLetter === undefined) return null;
  return firstLetter.search(RIGHT_TO_LEFT_RUNS) === 0 ? 'rtl' : 'ltr';
}

/**
 * Returns the direction of most letters of `text`, or null when it has no letter. The first letter
 * breaks a tie. A long text is sampled, so the cost does not grow with its length.
 */
export function detectTextDirection(text: string): Direction | null {
  const letters = sampleText(text).replace(NON_LETTERS, '');
  const leftToRightCount = letters.replace(RIGHT_TO_LEFT_RUNS, '').length;
  const rightToLeftCount = letters.length - leftToRightCount;
  if (leftToRightCount === rightToLeftCount) return detectFirstLetterDirection(text);
  return rightToLeftCount > leftToRightCount ? 'rtl' : 'ltr';
}

export interface Paragraph {
  text: string;
  /** The index in the whole text at which the paragraph ends. */
  endIndex: number;
  /** Whether blank lines separate it from the previous paragraph. */
  hasGapBefore: boolean;
}

/** Returns each line of `text` that is not blank. */
export function splitParagraphs(text: string): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  let startIndex = 0;
  let hasGapBefore = false;
  for (const line of text.split('\n')) {
    const content = line.trimEnd();
    if (content !== '') {
      paragraphs.push({ text: content, endIndex: startIndex + content.length, hasGapBefore });
    }
    hasGapBefore = content === '' && paragraphs.length > 0;
    startIndex += line.length + 1;
  }
  return paragraphs;
}

const EXCERPT_LENGTH = 240;

/** Returns the start of `text` with each run of white space replaced by one space. */
export function createSingleLineExcerpt(text: string): string {
  // Slicing can split a surrogate pair, whose remaining half `sanitizeText` removes.
  return sanitizeText(text.trim().slice(0, EXCERPT_LENGTH)).replace(/\s+/g, ' ');
}
