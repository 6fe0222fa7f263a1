import { encodeSearchText } from '@/db/searchText';
import { normalizeSearchText } from '@/domain/search';

test('a common Arabic letter takes one byte', () => {
  expect(Buffer.byteLength(encodeSearchText('مكنون'))).toBe(5);
});

test('no two characters of normalized text have the same encoding', () => {
  const allCharacters = Array.from({ length: 0x20000 }, (_, code) => String.fromCodePoint(code));
  const normalizedCharacters = [...new Set(allCharacters.map(normalizeSearchText).join(''))];

  expect(new Set(normalizedCharacters.map(encodeSearchText)).size).toBe(
    normalizedCharacters.length,
  );
});
