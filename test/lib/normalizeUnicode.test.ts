import { normalizeUnicode } from '@/lib/normalizeUnicode';

test.each([
  ['an empty text', ''],
  ['a short text', 'أَلْوَان ﬁ'],
  ['a text of several slices', 'أَلْوَان ﬁ '.repeat(500)],
  ['a surrogate pair at the end of a slice', `${'a'.repeat(999)}𝐀b`],
])('decomposes %s as String.prototype.normalize does', (_, text) => {
  expect(normalizeUnicode(text, 'NFKD')).toBe(text.normalize('NFKD'));
});

test('never passes 50,000 stacked diacritics to one normalize call', () => {
  const normalize = jest.spyOn(String.prototype, 'normalize');

  normalizeUnicode(`a${'\u0651\u064e'.repeat(25_000)}`, 'NFKD');

  expect(Math.max(...normalize.mock.contexts.map((text) => text.length))).toBe(1_000);
  normalize.mockRestore();
});
