import type { FontName } from './fonts';

interface TextStyle {
  fontFamily: FontName;
  fontSize: number;
  lineHeight: number;
}

// A phone clips hamzas and vowel marks on a line shorter than the font's ascent plus descent.
export const TEXT_STYLES = {
  display: { fontFamily: 'naskhSemibold', fontSize: 32, lineHeight: 56 },
  title: { fontFamily: 'naskhSemibold', fontSize: 23, lineHeight: 44 },
  sentence: { fontFamily: 'naskhSemibold', fontSize: 20, lineHeight: 36 },
  keypad: { fontFamily: 'sans', fontSize: 28, lineHeight: 42 },
  recoveryKey: { fontFamily: 'sansSemibold', fontSize: 22, lineHeight: 34 },
  journal: { fontFamily: 'naskh', fontSize: 18, lineHeight: 32 },
  preview: { fontFamily: 'naskh', fontSize: 16, lineHeight: 28 },
  headline: { fontFamily: 'sansSemibold', fontSize: 16, lineHeight: 25 },
  body: { fontFamily: 'sans', fontSize: 15, lineHeight: 24 },
  label: { fontFamily: 'sansMedium', fontSize: 14, lineHeight: 22 },
  caption: { fontFamily: 'sans', fontSize: 13, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The font scale limit for text in a control that cannot grow, such as a tab or a calendar cell. */
export const FIXED_CONTROL_FONT_SCALE = 1.3;

/** Headings grow less than body text, so that they keep their order of size and their words whole. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.65,
  sentence: 1.75,
  recoveryKey: 1.5,
};
