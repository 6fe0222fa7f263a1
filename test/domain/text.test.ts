import { roundMoodScore } from '@/domain/records';
import {
  countCharacters,
  createSingleLineExcerpt,
  detectTextDirection,
  isBlank,
  isWithinLimit,
  sanitizeText,
  splitParagraphs,
} from '@/domain/text';

test('sanitizeText removes NUL and unpaired surrogates, and keeps emoji', () => {
  expect(sanitizeText('a\0b\ud83d 😀\udc00')).toBe('ab 😀');
});

test('countCharacters counts an emoji once', () => {
  expect(countCharacters('يوم😀')).toBe(4);
});

test.each([
  ['😀😀', true],
  ['😀😀a', false],
])('%s is within a limit of 2 characters: %s', (text, expected) => {
  expect(isWithinLimit(text, 2)).toBe(expected);
});

test('an emoji is not blank', () => {
  expect(isBlank(' 😀')).toBe(false);
});

test.each(['', ' \n\t', '\0', '\ud83d'])('%j is blank', (text) => {
  expect(isBlank(text)).toBe(true);
});

test.each([
  ['OK اليوم كان جميلًا.', 'rtl'],
  ['شكرًا for the lovely evening', 'ltr'],
  ['مرحبا hello', 'rtl'],
  ['hello مرحبا', 'ltr'],
  ['نَعَمْ okay', 'ltr'],
  ['2025 😀 «يوم»', 'rtl'],
  ['٢٠٢٥ was long', 'ltr'],
  ['123 😀', null],
])('the direction of "%s" is %s', (text, expected) => {
  expect(detectTextDirection(text)).toBe(expected);
});

test('a long Arabic text that opens with an English quotation is right to left', () => {
  const text = 'A quoted line. '.repeat(200) + 'كان يومًا جميلًا. '.repeat(2_000);

  expect(detectTextDirection(text)).toBe('rtl');
});

describe('splitParagraphs', () => {
  const text = '\n\nab\r\ncd\n \n\nef\n';

  test('keeps the end index of each line', () => {
    expect(splitParagraphs(text).map(({ endIndex }) => endIndex)).toEqual([4, 8, 14]);
  });

  test('reduces blank lines to a gap', () => {
    expect(splitParagraphs(text)).toEqual([
      { text: 'ab', endIndex: expect.any(Number), hasGapBefore: false },
      { text: 'cd', endIndex: expect.any(Number), hasGapBefore: false },
      { text: 'ef', endIndex: expect.any(Number), hasGapBefore: true },
    ]);
  });
});

test('an excerpt never ends in half of an emoji', () => {
  expect(createSingleLineExcerpt(`${'a'.repeat(239)}😀`)).toBe('a'.repeat(239));
});

test.each([
  [1.4, 1],
  [3.5, 4],
  [5, 5],
])('a mean of %d rounds to score %d', (meanScore, expected) => {
  expect(roundMoodScore(meanScore)).toBe(expected);
});
