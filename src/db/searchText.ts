import type { Entry } from '@/domain/records';
import { normalizeSearchText } from '@/domain/search';

/** The alphabet without the rare ظ and غ. A change here needs a migration of `entry_search`. */
const ENCODED_LETTERS = 'ابتثجحخدذرزسشصضطعفقكلمنهوي';

const FIRST_LETTER_CODE = 0x627;

/** Indexed by a letter's distance from alef. */
const ASCII_CODES: (number | undefined)[] = [];
[...ENCODED_LETTERS].forEach((letter, index) => {
  ASCII_CODES[letter.charCodeAt(0) - FIRST_LETTER_CODE] = 'A'.charCodeAt(0) + index;
});

/** Bounds the argument count of `String.fromCharCode`. */
const CHUNK = /[\s\S]{1,4096}/g;

function encodeChunk(chunk: string): string {
  const codes = new Array<number>(chunk.length);
  for (let index = 0; index < chunk.length; index += 1) {
    const code = chunk.charCodeAt(index);
    codes[index] =
      code < FIRST_LETTER_CODE ? code : (ASCII_CODES[code - FIRST_LETTER_CODE] ?? code);
  }
  return String.fromCharCode(...codes);
}

/**
 * Replaces Arabic letters with A to Z, which normalized text never contains, so matches do not
 * change. A letter then takes one byte instead of two, and a search decrypts about half the pages.
 */
export function encodeSearchText(normalizedText: string): string {
  return normalizedText.replace(CHUNK, encodeChunk);
}

export function buildEntrySearchText({ title, body }: Pick<Entry, 'title' | 'body'>): string {
  return encodeSearchText(normalizeSearchText(`${title}\n${body}`));
}
