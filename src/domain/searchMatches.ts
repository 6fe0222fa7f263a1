import { matchesTerm, type SearchPhrase, type SearchTerm, type SearchTerms } from './search';
import { APOSTROPHES, parseTokens, splitTokens, SYMBOL, UNSPACED_LETTERS } from './searchWords';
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

/**
 * Returns a function that finds each occurrence of a phrase of `terms` in a list of tokens. It
 * analyses each distinct token once, however many lists it is called with.
 */
function createRangeFinder(terms: SearchTerms): (tokens: string[]) => TokenRange[] {
  const allTerms = terms.flat();
  /** For each word of a token, the terms that it matches. */
  const matchedTermsByToken = new Map<string, SearchTerm[][]>();

  function analyseNewTokens(tokens: string[]): void {
    const newTokens = [...new Set(tokens)].filter((token) => !matchedTermsByToken.has(token));
    const wordsByIndex = parseTokens(newTokens);
    newTokens.forEach((token, index) => {
      const matchedTerms = (wordsByIndex[index] ?? []).map((word) =>
        allTerms.filter((term) => word.some((spelling) => matchesTerm(spelling, term))),
      );
      matchedTermsByToken.set(token, matchedTerms);
    });
  }

  return (tokens) => {
    analyseNewTokens(tokens);
    const words: { tokenIndex: number; matchedTerms: SearchTerm[] }[] = [];
    tokens.forEach((token, tokenIndex) => {
      for (const matchedTerms of matchedTermsByToken.get(token) ?? []) {
        words.push({ tokenIndex, matchedTerms });
      }
    });

    const ranges: TokenRange[] = [];
    words.forEach(({ tokenIndex, matchedTerms }, wordIndex) => {
      if (matchedTerms.length === 0) return;
      for (const phrase of terms) {
        const lastWord = words[wordIndex + phrase.length - 1];
        const isAdjacent = phrase.every((term, offset) =>
          words[wordIndex + offset]?.matchedTerms.includes(term),
        );
        if (lastWord && isAdjacent) {
          ranges.push({ firstIndex: tokenIndex, lastIndex: lastWord.tokenIndex });
        }
      }
    });
    return ranges;
  };
}

/** Returns a function that tells whether a text has the words of `phrase` next to each other. */
export function createPhraseTest(phrase: SearchPhrase): (text: string) => boolean {
  const findRanges = createRangeFinder([phrase]);
  return (text) => findRanges(splitTokens(text)).length > 0;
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
    const nearbyTokens = tokens.slice(
      Math.max(0, range.firstIndex - LENGTH_BEFORE_MATCH),
      range.lastIndex + EXCERPT_LENGTH / 2,
    );
    const displayTokens = splitDisplayTokens(nearbyTokens.join(' '));
    const [match] = findRanges(displayTokens);
    return match ? cutAroundMatch(displayTokens, match) : createSingleLineExcerpt(line);
  };
}

/**
 * Splits a single-line `text` into matches and the text between them. A match covers its whole
 * word, because a style change inside an Arabic word breaks the joining of its letters.
 */
export function splitAtMatches(text: string, terms: SearchTerms): TextSegment[] {
  const tokens = splitDisplayTokens(text);
  const ranges = createRangeFinder(terms)(tokens);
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
