import { normalizeSearchText, parseSearchQuery } from '@/domain/search';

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

describe('parseSearchQuery', () => {
  test.each([
    ['returns one group per word', ' قهوة  Tea ', [['قهوه', 'قهوت'], ['tea']]],
    ['removes the definite article', 'البيت', [['بيت']]],
    ['keeps the article before a single letter', 'الى', [['الي']]],
    ['keeps a leading hamza and lam', 'ألوان', [['الوان']]],
    ['keeps the name of God whole', 'الله', [['الله', 'لله']]],
    ['returns no group for white space', ' \n', []],
    ['returns no group for diacritics alone', '\u064e\u0640', []],
    ['removes NUL, which would truncate a SQL parameter', 'te\0a', [['tea']]],
  ])('%s', (_title, query, expectedTerms) => {
    expect(parseSearchQuery(query)).toEqual(expectedTerms);
  });
});
