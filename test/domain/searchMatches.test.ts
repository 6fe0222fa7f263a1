import { parseSearchQuery } from '@/domain/search';
import { createMatchExcerpt, splitAtMatches } from '@/domain/searchMatches';

describe('createMatchExcerpt', () => {
  const terms = parseSearchQuery('match');

  test('starts three words before a late match', () => {
    const text = `${'filler '.repeat(200)}one two three match four`;
    expect(createMatchExcerpt(text, terms)).toBe('…one two three match four');
  });

  test('starts at the beginning when the match is near it', () => {
    expect(createMatchExcerpt('one\n\nmatch two', terms)).toBe('one match two');
  });

  test('starts at the beginning when nothing matches', () => {
    expect(createMatchExcerpt('one two three four five', terms)).toBe('one two three four five');
  });

  test('keeps the diacritics of the original text', () => {
    const excerpt = createMatchExcerpt('في يوم جميل زارنا صديقنا أَحْمَد', parseSearchQuery('احمد'));
    expect(excerpt).toBe('…جميل زارنا صديقنا أَحْمَد');
  });
});

describe('splitAtMatches', () => {
  test('marks the whole word, so that its letters stay joined', () => {
    expect(splitAtMatches('مررت بمدرستي القديمة', parseSearchQuery('مدرسة'))).toEqual([
      { text: 'مررت ', isMatch: false },
      { text: 'بمدرستي', isMatch: true },
      { text: ' القديمة', isMatch: false },
    ]);
  });

  test('marks every word of the query', () => {
    const segments = splitAtMatches('Tea and bread', parseSearchQuery('bread tea'));
    expect(segments.filter(({ isMatch }) => isMatch).map(({ text }) => text)).toEqual([
      'Tea',
      'bread',
    ]);
  });
});
