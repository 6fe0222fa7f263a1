import { roundMoodScore } from '@/domain/records';
import {
  countCharacters,
  createSingleLineExcerpt,
  detectTextDirection,
  isBlank,
  sanitizeText,
} from '@/domain/text';

test('sanitizeText removes NUL and unpaired surrogates, and keeps emoji', () => {
  expect(sanitizeText('a\0b\ud83d 😀\udc00')).toBe('ab 😀');
});

test('countCharacters counts an emoji once', () => {
  expect(countCharacters('يوم😀')).toBe(4);
});

test.each(['', ' \n\t', '\0', '\ud83d'])('%j is blank', (text) => {
  expect(isBlank(text)).toBe(true);
});

test.each([
  ['مرحبا hello', 'rtl'],
  ['hello مرحبا', 'ltr'],
  ['2025 😀 «يوم»', 'rtl'],
  ['٢٠٢٥ was long', 'ltr'],
  ['123 😀', null],
])('the direction of "%s" is %s', (text, expected) => {
  expect(detectTextDirection(text)).toBe(expected);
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
