import { splitBody } from '@/features/import/conversion/splitBody';
import { convertMarkdown } from '@/features/import/sources/dayOne/convertMarkdown';
import { parseEntryText } from '@/features/import/sources/dayOne/dayOneText';

describe('convertMarkdown', () => {
  test.each([
    ['escaped punctuation', String.raw`Well\-known \(really\)\.`, 'Well-known (really).'],
    ['escaped markup', String.raw`\*not italic\* \[a\]\(b\)`, '*not italic* [a](b)'],
    ['an escaped list marker', String.raw`\- one`, '- one'],
    ['an escaped backslash', String.raw`a\\\.`, String.raw`a\.`],
    ['headings', '## Morning\n###### Night', 'Morning\nNight'],
    ['emphasis', '**a** *b* ***c*** _d_ __e__ ~~f~~ ==g==', 'a b c d e f g'],
    ['nested emphasis', '**a *b* c** and **d *e***', 'a b c and d e'],
    ['emphasis after an Arabic prefix', 'و**قرأت** الكتاب', 'وقرأت الكتاب'],
    ['a quotation', '> Said\n>\n> > Nested', 'Said\n\nNested'],
    ['a list', '- One\n\t* Two', '• One\n\t• Two'],
    ['a checklist', '- [ ] Milk\n- [X] Tea', '☐ Milk\n☑ Tea'],
    ['a rule', 'a\n\n---\n\nb', 'a\n\n———\n\nb'],
    ['a link', '[Site](https://example.com/_a_/b_(c))', 'Site (https://example.com/_a_/b_(c))'],
    [
      'a link to its own label',
      String.raw`[http://a\.example](http://a.example)`,
      'http://a.example',
    ],
    ['a code span', 'Run `a *b* c`', 'Run a *b* c'],
    ['a code block', '```\n# a **b**\n```', '# a **b**'],
  ])('converts %s', (_description, markdown, expectedText) => {
    expect(convertMarkdown(markdown)).toBe(expectedText);
  });

  test.each([
    String.raw`C:\Users\نور`,
    '2*3*4 and 5 * 6 * 7',
    'snake_case_name',
    'f***ing s**t',
    '#hashtag <3 & <b>',
    '>:( a == b == c',
    '3. Third\n\n\n\n7. Seventh',
  ])('leaves %j unchanged', (text) => {
    expect(convertMarkdown(text)).toBe(text);
  });
});

describe('parseEntryText', () => {
  const PHOTO_LINK = '![](dayone-moment://AB12)';
  const buildRichText = (...contents) => JSON.stringify({ contents });

  test.each([
    ['a leading heading is the title', '# **Eid**\n\nWe met', 'Eid', 'We met'],
    ['a title can follow a photo', `${PHOTO_LINK}\n\n# Eid\nWe met`, 'Eid', 'We met'],
    ['a later heading is text', 'We met\n# Eid', '', 'We met\nEid'],
    ['a line of media leaves no gap', `a\n\n${PHOTO_LINK}\n\nb`, '', 'a\n\nb'],
    ['a link between words separates them', `a${PHOTO_LINK}b`, '', 'a b'],
    ['a video link is removed', 'a ![](dayone-moment:/video/AB12)', '', 'a'],
    ['every line ending becomes a line feed', 'a\r\nb\u2028c', '', 'a\nb\nc'],
    ['NUL is removed', 'a\0b', '', 'ab'],
  ])('%s', (_description, markdown, title, text) => {
    expect(parseEntryText(markdown, undefined)).toEqual({ title, text });
  });

  test('rich text supplies the words that the Markdown lacks', () => {
    const richText = buildRichText(
      { embeddedObjects: [{ type: 'photo' }] },
      { text: 'Eid\n', attributes: { line: { header: 1 } } },
      { text: '*We* ', attributes: { bold: true } },
      { text: 'met' },
    );

    expect(parseEntryText(PHOTO_LINK, richText)).toEqual({ title: 'Eid', text: '*We* met' });
  });

  test('rich text is ignored when the Markdown has words', () => {
    expect(parseEntryText('New', buildRichText({ text: 'Old' })).text).toBe('New');
  });

  test('invalid rich text gives no words', () => {
    expect(parseEntryText('', '{"contents')).toEqual({ title: '', text: '' });
  });
});

describe('splitBody', () => {
  test('50,000 emoji are one part', () => {
    expect(splitBody('🌿'.repeat(50_000))).toHaveLength(1);
  });

  test('splits between paragraphs', () => {
    const paragraphs = [`${'a '.repeat(24_000)}a`, `${'b '.repeat(24_000)}b`];

    expect(splitBody(paragraphs.join('\n\n'))).toEqual(paragraphs);
  });

  test('never splits a character', () => {
    const body = `a${'🌿'.repeat(60_000)}`;

    const parts = splitBody(body);

    expect(parts.map((part) => part.isWellFormed())).toEqual([true, true]);
    expect(parts.join('')).toBe(body);
  });
});
