import { readFileSync } from 'node:fs';

import { TEXT_STYLES } from '@/theme/typography';

const SANS_PACKAGE = '@expo-google-fonts/ibm-plex-sans-arabic';
const NASKH_PACKAGE = '@expo-google-fonts/noto-naskh-arabic';

const FONT_PATHS = {
  sans: `${SANS_PACKAGE}/400Regular/IBMPlexSansArabic_400Regular.ttf`,
  sansMedium: `${SANS_PACKAGE}/500Medium/IBMPlexSansArabic_500Medium.ttf`,
  sansSemibold: `${SANS_PACKAGE}/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf`,
  naskh: `${NASKH_PACKAGE}/400Regular/NotoNaskhArabic_400Regular.ttf`,
  naskhSemibold: `${NASKH_PACKAGE}/600SemiBold/NotoNaskhArabic_600SemiBold.ttf`,
};

/** Returns the ascent plus the descent in em, from the OpenType `head` and `hhea` tables. */
function readFontHeight(fontName) {
  const font = readFileSync(require.resolve(FONT_PATHS[fontName]));
  const getTableOffset = (tag) => font.readUInt32BE(font.indexOf(tag) + 8);
  const unitsPerEm = font.readUInt16BE(getTableOffset('head') + 18);
  const ascender = font.readInt16BE(getTableOffset('hhea') + 4);
  const descender = font.readInt16BE(getTableOffset('hhea') + 6);
  return (ascender - descender) / unitsPerEm;
}

test.each(Object.entries(TEXT_STYLES))('a %s line is as tall as its font', (_variant, style) => {
  expect(style.lineHeight).toBeGreaterThanOrEqual(
    style.fontSize * readFontHeight(style.fontFamily),
  );
});
