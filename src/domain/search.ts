import { listReadings, listWordStarts, MIN_STEM_LENGTH, type Reading } from './searchAffixes';
import { TWO_LETTER_WORDS } from './searchLexicon';
import { foldCharacters, parseWords, type Word } from './searchWords';
import { countCharacters, sanitizeText } from './text';

/** A word of this many letters always matches as the start of a longer word too. */
const MIN_START_LENGTH = 4;

const QUOTED_TEXT = /["“”„«»]([^"“”„«»]*)["“”„«»]/;

const TWO_LETTER_STEMS = new Set(parseWords(TWO_LETTER_WORDS).flat());

/** One word of a query. */
export interface SearchTerm {
  /** A word matches when it has one of these stems, or one of `starts`. */
  stems: string[];
  starts: string[];
  /** For a short word, the `starts` to use when the journal has no match without them. */
  fallbackStarts: string[];
}

/** Terms that must be adjacent. A word outside quotes is a phrase of one term. */
export type SearchPhrase = SearchTerm[];

/** A record matches when it has every phrase. */
export type SearchTerms = SearchPhrase[];

/** Folds the spelling differences that a comparison of typed text ignores. */
export function normalizeSearchText(text: string): string {
  return foldCharacters(text).replaceAll('\u0654', '').replaceAll('ة', 'ه');
}

/** Removing one letter from most three-letter words leaves no word. */
function isPlausible({ stem, hasAffix, hasArticle }: Reading): boolean {
  return stem.length > MIN_STEM_LENGTH || !hasAffix || hasArticle || TWO_LETTER_STEMS.has(stem);
}

/** An indivisible stem gives a word its only reading, as كل does for كلنا. */
function listPlausibleReadings(spelling: string): Reading[] {
  const readings = listReadings(spelling);
  return readings.length === 1 ? readings : readings.filter(isPlausible);
}

function createTerm(word: Word): SearchTerm {
  const readings = word.map(listPlausibleReadings);
  const stems = [...new Set(readings.flat().map(({ stem }) => stem))];
  // Without its final hamza, أسماء would start أسماك.
  const hasFinalHamza = word.some((spelling) => spelling.endsWith('ء'));
  const allStarts = [...new Set(readings.flatMap(listWordStarts))].filter(
    (start) => !hasFinalHamza || start.endsWith('ء'),
  );
  const starts = allStarts.filter((start) => countCharacters(start) >= MIN_START_LENGTH);
  return { stems, starts, fallbackStarts: starts.length === 0 ? allStarts : [] };
}

/** Returns no phrase for a `query` without words. A quote that is not closed is punctuation. */
export function parseSearchQuery(query: string): SearchTerms {
  // `split` puts the text between quotes at the odd indexes.
  return sanitizeText(query)
    .split(QUOTED_TEXT)
    .flatMap((text, index) => {
      const terms = parseWords(text).map(createTerm);
      return index % 2 === 1 ? [terms] : terms.map((term) => [term]);
    })
    .filter((phrase) => phrase.length > 0);
}

export function hasSearchWords(query: string): boolean {
  return parseSearchQuery(query).length > 0;
}

/** Whether one spelling of a word in the journal matches `term`. */
export function matchesTerm(spelling: string, { stems, starts }: SearchTerm): boolean {
  const readings = listReadings(spelling);
  return (
    readings.some(({ stem }) => stems.includes(stem)) ||
    listWordStarts(readings).some((base) => starts.some((start) => base.startsWith(start)))
  );
}
