import {
  hasSearchWords,
  matchesTerm,
  normalizeSearchText,
  parseSearchQuery,
} from '@/domain/search';
import { INDIVISIBLE_WORDS, TWO_LETTER_WORDS } from '@/domain/searchLexicon';
import { parseWords } from '@/domain/searchWords';

describe('normalizeSearchText', () => {
  test.each([
    ['drops diacritics', 'مُحَمَّدٌ', 'محمد'],
    ['drops tatweel', 'جمـــيل', 'جميل'],
    ['folds every alef', 'أإآٱ', 'اااا'],
    ['folds alef maqsura to ya', 'ليلى', 'ليلي'],
    ['folds ta marbuta to ha', 'مدرسة', 'مدرسه'],
    ['converts Arabic-Indic digits', '٠١٢٣٤٥٦٧٨٩', '0123456789'],
    ['converts Eastern Arabic-Indic digits', '۴۵۶', '456'],
    ['folds letter case and accents', 'CAFÉ', 'cafe'],
    ['expands presentation forms', '\ufefb', 'لا'],
    ['drops direction marks', '\u200fنور\u200e', 'نور'],
  ])('%s', (_title, text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });
});

test.each(['', ' \n', '\u064e\u0640', '،؟!', '""', '\0'])('the query %j has no words', (query) => {
  expect(hasSearchWords(query)).toBe(false);
});

test('every word of the lexicon matches itself, with or without affixes', () => {
  const stems = `${INDIVISIBLE_WORDS} ${TWO_LETTER_WORDS}`.trim().split(/\s+/);
  const words = stems.flatMap((stem) =>
    ['_', 'و_', 'ب_', 'ال_', '_ي', '_نا', 'ف_هم'].map((form) => form.replace('_', stem)),
  );

  const unmatchedWords = words.filter((word) => {
    const [[term]] = parseSearchQuery(word);
    return !parseWords(word)[0].some((spelling) => matchesTerm(spelling, term));
  });

  expect(unmatchedWords).toEqual([]);
});
