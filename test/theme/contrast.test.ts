import { DAY_PERIODS } from '@/domain/dayPeriod';
import { THEME_IDS } from '@/domain/settings';
import { getColors } from '@/theme/colors';

/** WCAG 2 level AA for normal text. */
const MIN_CONTRAST_RATIO = 4.5;

const PAGE_BACKGROUNDS = ['background', 'surface', 'surfaceMuted'];

/** For each text colour, the colours that it is drawn on. */
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...PAGE_BACKGROUNDS, 'primarySoft', 'accentSoft'],
  textMuted: [...PAGE_BACKGROUNDS, 'primarySoft', 'accentSoft'],
  textSubtle: PAGE_BACKGROUNDS,
  primary: [...PAGE_BACKGROUNDS, 'primarySoft'],
  accent: ['background', 'surface', 'accentSoft'],
  danger: ['background', 'surface', 'dangerSoft'],
  onPrimary: ['primary'],
  onSky: ['skyTop', 'skyBottom', 'duneNear'],
  onSkyMuted: ['skyTop', 'skyBottom'],
  moon: ['skyTop'],
  skyTop: ['onSky'],
  onMood: ['mood1', 'mood2', 'mood3', 'mood4', 'mood5'],
};

/** Returns red, green, blue and alpha, each from 0 to 1. */
function parseColor(hexColor) {
  const channels = hexColor.padEnd(9, 'F').match(/[0-9a-f]{2}/gi);
  return channels.map((channel) => parseInt(channel, 16) / 255);
}

function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function blendColor(hexColor, background) {
  const channels = parseColor(hexColor);
  const alpha = channels[3];
  return channels.map((value, index) => value * alpha + background[index] * (1 - alpha));
}

/** `shadeColor` is a translucent layer between the text and its background. */
function calculateContrastRatio(textColor, backgroundColor, shadeColor = '#00000000') {
  const background = blendColor(shadeColor, parseColor(backgroundColor));
  const luminances = [blendColor(textColor, background), background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['#000000', 21],
  ['#767676', 4.54],
])('%s on white has the published ratio %f', (textColor, expectedRatio) => {
  expect(calculateContrastRatio(textColor, '#FFFFFF')).toBeCloseTo(expectedRatio);
});

const PALETTES = THEME_IDS.flatMap((themeId) =>
  ['light', 'dark'].flatMap((colorScheme) =>
    DAY_PERIODS.map((dayPeriod) => [themeId, colorScheme, dayPeriod]),
  ),
);

describe.each(PALETTES)(
  'the theme %s in %s mode, in the period %s',
  (themeId, colorScheme, dayPeriod) => {
    const colors = getColors(themeId, colorScheme, dayPeriod);

    test('has readable text', () => {
      const pairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
        backgrounds.map((background) => ({
          text,
          background,
          ratio: calculateContrastRatio(colors[text], colors[background]),
        })),
      );

      expect(pairs.filter(({ ratio }) => ratio < MIN_CONTRAST_RATIO)).toEqual([]);
    });

    test('has a readable keypad error in the middle of the sky', () => {
      const ratio = calculateContrastRatio(colors.moon, colors.skyTop, `${colors.skyBottom}80`);

      expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });

    test('has readable text on the shade over the horizon', () => {
      const ratios = ['skyHorizon', 'duneFar'].map((background) =>
        calculateContrastRatio(colors.onSky, colors[background], colors.horizonShade),
      );

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });
  },
);
