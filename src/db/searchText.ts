import type { Entry } from '@/domain/records';
import { normalizeSearchText } from '@/domain/search';

/** The alphabet without the rare ظ and غ. A change here needs a migration of `entry_search`. */
const ENCODED_LETTERS = 'ابتثجحخدذرزسشصضطعفقكلمنهوي';

const ASCII_BY_LETTER = new Map(
  [...ENCODED_LETTERS].map((letter, index) => [letter, 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'[index]]),
);

/**
 * Replaces Arabic letters with A to Z, which normalized text never contains, so matches do not
 * change. A letter then takes one byte instead of two, and a search decrypts about half the pages.
 */
export function encodeSearchText(normalizedText: string): string {
  return normalizedText.replace(
    /[\u0627-\u064a]/g,
    (letter) => ASCII_BY_LETTER.get(letter) ?? letter,
  );
}

export function buildEntrySearchText({ title, body }: Pick<Entry, 'title' | 'body'>): string {
  return encodeSearchText(normalizeSearchText(`${title}\n${body}`));
}
