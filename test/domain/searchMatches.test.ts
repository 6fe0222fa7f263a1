import { parseSearchQuery } from '@/domain/search';
import { createExcerptBuilder, splitAtMatches } from '@/domain/searchMatches';

const FILLER = 'filler '.repeat(50);

const buildExcerpt = (text, query) => createExcerptBuilder(parseSearchQuery(query))(text);

function listHighlights(text, query) {
  return splitAtMatches(text, parseSearchQuery(query))
    .filter((segment) => segment.isMatch)
    .map((segment) => segment.text);
}

describe('an excerpt', () => {
  test('is the whole of a short text, on one line', () => {
    expect(buildExcerpt('one\n\nmatch\ntwo', 'match')).toBe('one match two');
  });

  test('starts a few words before the first match', () => {
    expect(buildExcerpt(`${FILLER}we made tea`, 'tea')).toBe('…filler filler we made tea');
  });

  test('ends at a word, with an ellipsis', () => {
    expect(buildExcerpt(`tea ${FILLER}`, 'tea')).toMatch(/^tea( filler){10}…$/);
  });

  test('keeps the start of a text without a match', () => {
    expect(buildExcerpt(`first ${FILLER}`, 'tea')).toMatch(/^first filler/);
  });

  test('cuts a match that is a very long word', () => {
    expect(buildExcerpt('x'.repeat(50_000), 'xxxx')).toHaveLength(240);
  });

  test('is unchanged when it is built again', () => {
    const excerpt = buildExcerpt(`${FILLER}tea ${FILLER}`, 'tea');
    expect(buildExcerpt(excerpt, 'tea')).toBe(excerpt);
  });

  test.each([
    ['a vocalized word', `${FILLER}أَحْمَد ${FILLER}`, 'احمد', 'أَحْمَد'],
    ['a word after a long word', `${'x'.repeat(500)} tea`, 'tea', 'tea'],
    ['a word in text without spaces', `${'filler,'.repeat(50)}tea,more`, 'tea', 'tea'],
    [
      'a phrase after its separate words',
      `new ${FILLER}job ${FILLER}new job`,
      '"new job"',
      'new job',
    ],
    ['an emoji after many others', `${'🌙'.repeat(100)}❤️`, '❤', '❤️'],
  ])('shows %s', (_title, text, query, expectedMatch) => {
    const excerpt = buildExcerpt(text, query);
    expect(listHighlights(excerpt, query)).toEqual([expectedMatch]);
    expect(excerpt.length).toBeLessThanOrEqual(80);
  });
});

describe('highlights', () => {
  test.each([
    ['a whole word with its affixes', 'مررت بمدرستي القديمة', 'مدرسة', ['بمدرستي']],
    ['each word of the query', 'Tea and bread', 'bread tea', ['Tea', 'bread']],
    ['no punctuation', '(tea), then', 'tea', ['tea']],
    ['no substring', 'في المساء شعرت بالألم', 'ألم', ['بالألم']],
    ['a phrase only where it is adjacent', 'a job, a new job', '"new job"', ['new job']],
    ['a word with a curly apostrophe', 'I can’t go', "can't", ['can’t']],
    ['a whole emoji sequence', 'we 👨‍👩‍👧 ate', '👧', ['👨‍👩‍👧']],
    ['an emoji with its skin tone', 'ok👍🏽', '👍', ['👍🏽']],
  ])('cover %s', (_title, text, query, expectedHighlights) => {
    expect(listHighlights(text, query)).toEqual(expectedHighlights);
  });

  test('leave the text as it was written', () => {
    const text = '«جمـــيل»‏ ٢٠٢٥، Café ❤️ ﷺ';
    const segments = splitAtMatches(text, parseSearchQuery('جميل 2025'));
    expect(segments.map((segment) => segment.text).join('')).toBe(text);
  });
});
