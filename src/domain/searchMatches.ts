import { normalizeSearchText, type SearchTerms } from './search';
import { createSingleLineExcerpt } from './text';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const WORDS_PER_BATCH = 50;
const WORD_COUNT_BEFORE_MATCH = 3;

function containsAnyTerm(text: string, terms: SearchTerms): boolean {
  const normalizedText = normalizeSearchText(text);
  return terms.some((group) => group.some((alternative) => normalizedText.includes(alternative)));
}

/** Returns -1 when no word matches. */
function findFirstMatchIndex(words: string[], terms: SearchTerms): number {
  // Normalizing has a high cost per call, so a batch without a match is skipped in one call.
  for (let startIndex = 0; startIndex < words.length; startIndex += WORDS_PER_BATCH) {
    const batch = words.slice(startIndex, startIndex + WORDS_PER_BATCH);
    if (containsAnyTerm(batch.join(' '), terms)) {
      return startIndex + batch.findIndex((word) => containsAnyTerm(word, terms));
    }
  }
  return -1;
}

/** Returns an excerpt that starts shortly before the first match, or at the start if none exists. */
export function createMatchExcerpt(text: string, terms: SearchTerms): string {
  const words = text.trim().split(/\s+/);
  const startIndex = Math.max(0, findFirstMatchIndex(words, terms) - WORD_COUNT_BEFORE_MATCH);
  const excerpt = createSingleLineExcerpt(words.slice(startIndex).join(' '));
  return startIndex === 0 ? excerpt : `…${excerpt}`;
}

/**
 * Splits `text` into matching words and the text between them. A match covers its whole word,
 * because a style change inside an Arabic word breaks the joining of its letters.
 */
export function splitAtMatches(text: string, terms: SearchTerms): TextSegment[] {
  const segments: TextSegment[] = [];
  for (const token of text.match(/\s+|\S+/g) ?? []) {
    const isMatch = containsAnyTerm(token, terms);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += token;
    else segments.push({ text: token, isMatch });
  }
  return segments;
}
