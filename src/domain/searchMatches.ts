import { memoize } from '@/lib/memoize';

import { matchesTerm, type SearchPhrase, type SearchTerms } from './search';
import { getInvariantPart } from './searchAffixes';
import {
  APOSTROPHES,
  buildSpellingPattern,
  foldCharacters,
  isPlainWord,
  parseFoldedText,
  splitTokens,
  SYMBOL,
  UNSPACED_LETTERS,
} from './searchWords';
import { createSingleLineExcerpt } from './text';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Indexes into a list of tokens, both inclusive. */
interface TokenRange {
  firstIndex: number;
  lastIndex: number;
}

/** An excerpt fills about two lines. Both lengths count UTF-16 code units. */
const EXCERPT_LENGTH = 80;
const LENGTH_BEFORE_MATCH = 24;
const ELLIPSIS = '…';

const LETTER = '[\\p{L}\\p{M}\\p{N}\\p{Cf}]';
const EMOJI = `(?:${SYMBOL})[\\p{Sk}\\p{M}]*`;
/** A word, a whole emoji sequence or any other character. Together they cover the text. */
const DISPLAY_TOKEN = new RegExp(
  `${EMOJI}(?:\u200d${EMOJI})*|[${UNSPACED_LETTERS}]|(?:(?![${UNSPACED_LETTERS}])${LETTER})+(?:[${APOSTROPHES}]${LETTER}+)*|.`,
  'gsu',
);

function foldToken(token: string): string {
  return isPlainWord(token) ? token : foldCharacters(token);
}

/** Most tokens fail this cheap test, and are then not analysed. */
function buildCandidatePattern(terms: SearchTerms): RegExp {
  const firstTerms = terms.flatMap((phrase) => phrase.slice(0, 1));
  const parts = firstTerms.flatMap(({ stems, starts }) => [...stems, ...starts]);
  return new RegExp(parts.map(getInvariantPart).map(buildSpellingPattern).join('|'));
}

/** Returns a function that yields each occurrence of a phrase of `terms` in a list of tokens. */
function createRangeFinder(terms: SearchTerms): (tokens: string[]) => Generator<TokenRange, void> {
  const candidatePattern = buildCandidatePattern(terms);

  // For each word of a token, the terms that it matches.
  const listMatchedTerms = memoize((token) =>
    parseFoldedText(foldToken(token)).map((word) =>
      terms.flat().filter((term) => word.some((spelling) => matchesTerm(spelling, term))),
    ),
  );
  const isCandidate = memoize((token) => candidatePattern.test(foldToken(token)));

  /** Follows `phrase` from one word of the token at `firstIndex` through the next words. */
  function matchPhrase(
    phrase: SearchPhrase,
    tokens: string[],
    firstIndex: number,
    wordIndex: number,
  ) {
    let termIndex = 0;
    for (let index = firstIndex; index < tokens.length; index += 1) {
      const words = listMatchedTerms(tokens[index] ?? '');
      const startOffset = index === firstIndex ? wordIndex : 0;
      for (const matchedTerms of words.slice(startOffset, startOffset + phrase.length)) {
        if (!matchedTerms.some((term) => term === phrase[termIndex])) return null;
        termIndex += 1;
        if (termIndex === phrase.length) return { firstIndex, lastIndex: index };
      }
    }
    return null;
  }

  return function* findRanges(tokens) {
    for (let index = 0; index < tokens.length; index += 1) {
      const token = tokens[index] ?? '';
      if (!isCandidate(token)) continue;
      for (const wordIndex of listMatchedTerms(token).keys()) {
        yield* terms.flatMap((phrase) => matchPhrase(phrase, tokens, index, wordIndex) ?? []);
      }
    }
  };
}

/** Returns a function that tells whether a text has the words of `phrase` next to each other. */
export function createPhraseTest(phrase: SearchPhrase): (text: string) => boolean {
  const findRanges = createRangeFinder([phrase]);
  return (text) => !findRanges(splitTokens(text)).next().done;
}

function splitDisplayTokens(singleLineText: string): string[] {
  return singleLineText.match(DISPLAY_TOKEN) ?? [];
}

/** Widens `match` by whole tokens: to a few before it, and to as many after it as fit. */
function cutAroundMatch(tokens: string[], match: TokenRange): string {
  const joinTokens = (start: number, end: number) => tokens.slice(start, end).join('');
  let start = match.firstIndex;
  let end = match.lastIndex + 1;
  while (start > 0 && joinTokens(start - 1, match.firstIndex).length <= LENGTH_BEFORE_MATCH) {
    start -= 1;
  }
  const maxLength = EXCERPT_LENGTH - 2 * ELLIPSIS.length;
  while (end < tokens.length && joinTokens(start, end + 1).length <= maxLength) end += 1;
  const excerpt = joinTokens(start, end).trim();
  return `${start > 0 ? ELLIPSIS : ''}${excerpt}${end < tokens.length ? ELLIPSIS : ''}`;
}

/**
 * Returns a function that shortens a text to one line of about `EXCERPT_LENGTH` around its first
 * match. A text without a match keeps its start.
 */
export function createExcerptBuilder(terms: SearchTerms): (text: string) => string {
  const findRanges = createRangeFinder(terms);
  return (text) => {
    const line = text.trim().replace(/\s{2,}|[^\S ]/g, ' ');
    if (line.length <= EXCERPT_LENGTH) return line;

    // Splitting at spaces is much faster, so only the surroundings of the match are split finely.
    const tokens = splitTokens(line);
    const [range] = findRanges(tokens);
    if (!range) return createSingleLineExcerpt(line);
    const getOffset = (tokenIndex: number) => tokens.slice(0, tokenIndex).join(' ').length;
    // Each margin is more than the excerpt takes, so a word that it splits is not shown.
    const nearbyText = line.slice(
      Math.max(0, getOffset(range.firstIndex) - 2 * LENGTH_BEFORE_MATCH),
      getOffset(range.lastIndex + 1) + EXCERPT_LENGTH,
    );
    const displayTokens = splitDisplayTokens(nearbyText);
    const [match] = findRanges(displayTokens);
    // The match itself can be of any length.
    return createSingleLineExcerpt(match ? cutAroundMatch(displayTokens, match) : line);
  };
}

/**
 * Splits a single-line `text` into matches and the text between them. A match covers its whole
 * word, because a style change inside an Arabic word breaks the joining of its letters.
 */
export function splitAtMatches(text: string, terms: SearchTerms): TextSegment[] {
  const tokens = splitDisplayTokens(text);
  const ranges = [...createRangeFinder(terms)(tokens)];
  const segments: TextSegment[] = [];
  tokens.forEach((token, index) => {
    const isMatch = ranges.some(
      ({ firstIndex, lastIndex }) => firstIndex <= index && index <= lastIndex,
    );
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += token;
    else segments.push({ text: token, isMatch });
  });
  return segments;
}
