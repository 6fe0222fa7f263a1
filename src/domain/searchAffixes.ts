import { groupItems } from '@/lib/groupItems';

import { INDIVISIBLE_WORDS } from './searchLexicon';
import { parseWords } from './searchWords';

const PREPOSITIONS = ['', 'ب', 'ك', 'ل'];
const ARTICLES = ['ال', 'بال', 'كال', 'لل'];

const PREFIX_FORMS = ['', 'و', 'ف'].flatMap((conjunction) =>
  [...PREPOSITIONS, ...ARTICLES].map((particle) => ({
    prefix: conjunction + particle,
    hasArticle: ARTICLES.includes(particle),
  })),
);

/** Includes the empty prefix. */
export const PREFIXES = PREFIX_FORMS.map(({ prefix }) => prefix);

export const MIN_STEM_LENGTH = 2;

/** These end too many unrelated words to follow a stem of two letters. ا is the accusative ending. */
const LONG_STEM_SUFFIXES = ['ني', 'كن', 'ا'];
const SUFFIXES = ['ي', 'ك', 'ه', 'ها', 'هم', 'هن', 'هما', 'كم', 'كما', 'نا', "'s"].concat(
  LONG_STEM_SUFFIXES,
);

// A query of one letter reads thousands of words, each of which then tries only a few affixes.
const PREFIX_FORMS_BY_FIRST_LETTER = groupItems(PREFIX_FORMS, ({ prefix }) => prefix.charAt(0));
const SUFFIXES_BY_LAST_LETTER = groupItems(SUFFIXES, (suffix) => suffix.slice(-1));

/** Before a suffix, these can take a long vowel, for their case or their dual: أبوه, أخيك, يديه. */
const STEMS_WITH_CASE_VOWEL = ['اب', 'اخ', 'يد', 'عين', 'قدم', 'رجل', 'والد'];
const CASE_VOWELS = ['و', 'ا', 'ي'];

const NAME_OF_GOD = 'الله';
/** The preposition ل replaces the article of الله. */
const NAME_OF_GOD_AFTER_LAM = 'لله';

/** One way to divide a word into a prefix, a stem and a suffix. */
export interface Reading {
  /** The word without its prefix. */
  base: string;
  /** The dictionary form of `base`, with a final ة as ه. */
  stem: string;
  hasAffix: boolean;
  hasArticle: boolean;
}

const foldTaMarbuta = (word: string) => (word.endsWith('ة') ? `${word.slice(0, -1)}ه` : word);

const INDIVISIBLE_STEMS = new Set(parseWords(INDIVISIBLE_WORDS).flat().map(foldTaMarbuta));

/** Lists the stems that can be written as `form` before a suffix. */
function listStemsOfBoundForm(form: string): string[] {
  const [start, lastLetter] = [form.slice(0, -1), form.slice(-1)];
  if (STEMS_WITH_CASE_VOWEL.includes(start) && CASE_VOWELS.includes(lastLetter)) return [start];
  // مدرستي is from مدرسة, and ذكراه from ذكرى.
  if (lastLetter === 'ت' && start.length >= MIN_STEM_LENGTH) return [form, `${start}ه`];
  if (lastLetter === 'ا' && start.length > MIN_STEM_LENGTH) return [form, `${start}ي`];
  return [form];
}

/** The inverse of `listStemsOfBoundForm`. */
function listBoundForms(stem: string): string[] {
  const start = stem.slice(0, -1);
  if (STEMS_WITH_CASE_VOWEL.includes(stem))
    return [stem, ...CASE_VOWELS.map((vowel) => stem + vowel)];
  if (stem.endsWith('ه')) return [stem, `${start}ت`];
  if (stem.endsWith('ي')) return [stem, `${start}ا`];
  return [stem];
}

/** Lists every base that can have `stem`. */
export function listBases(stem: string): string[] {
  const suffixedForms = listBoundForms(stem).flatMap((form) =>
    SUFFIXES.map((suffix) => form + suffix),
  );
  const otherSpelling = stem === NAME_OF_GOD ? NAME_OF_GOD_AFTER_LAM : stem.replace(/ه$/, 'ة');
  return [stem, otherSpelling, ...suffixedForms];
}

/** Returns the letters that every base of `stem` contains. */
export function getInvariantPart(stem: string): string {
  return stem === NAME_OF_GOD ? NAME_OF_GOD_AFTER_LAM : stem.replace(/[هي]$/, '');
}

function listStemsBeforeSuffix(base: string): string[] {
  const stems: string[] = [];
  for (const suffix of SUFFIXES_BY_LAST_LETTER.get(base.slice(-1)) ?? []) {
    const minStemLength = MIN_STEM_LENGTH + (LONG_STEM_SUFFIXES.includes(suffix) ? 1 : 0);
    if (base.endsWith(suffix) && base.length - suffix.length >= minStemLength) {
      stems.push(...listStemsOfBoundForm(base.slice(0, -suffix.length)));
    }
  }
  return stems;
}

function removePrefix(word: string, prefix: string, hasArticle: boolean): Reading {
  const rest = word.slice(prefix.length);
  const base = rest === NAME_OF_GOD_AFTER_LAM ? NAME_OF_GOD : rest;
  return { base, stem: foldTaMarbuta(base), hasAffix: prefix !== '', hasArticle };
}

/** Lists the readings without a suffix first. */
function listPossibleReadings(word: string): Reading[] {
  const readings = [removePrefix(word, '', false)];
  for (const { prefix, hasArticle } of PREFIX_FORMS_BY_FIRST_LETTER.get(word.charAt(0)) ?? []) {
    if (word.startsWith(prefix) && word.length - prefix.length >= MIN_STEM_LENGTH) {
      readings.push(removePrefix(word, prefix, hasArticle));
    }
  }
  // A word with the article takes no pronoun.
  for (const { base } of readings.filter(({ hasArticle }) => !hasArticle)) {
    for (const stem of listStemsBeforeSuffix(base)) {
      readings.push({ base, stem, hasAffix: true, hasArticle: false });
    }
  }
  return readings;
}

/** Lists the readings of one spelling. The longest indivisible stem excludes all the others. */
export function listReadings(word: string): Reading[] {
  const readings = listPossibleReadings(word);
  const [knownReading] = readings
    .filter(({ stem }) => INDIVISIBLE_STEMS.has(stem))
    .sort((first, second) => second.stem.length - first.stem.length);
  return knownReading ? [knownReading] : readings;
}

/** Lists the bases in which a word can start. An article is never part of one: الم does not start المساء. */
export function listWordStarts(readings: Reading[]): string[] {
  const articleReadings = readings.filter(({ hasArticle }) => hasArticle);
  return (articleReadings.length > 0 ? articleReadings : readings).map(({ base }) => base);
}
