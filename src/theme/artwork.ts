import type { MoodScore } from '@/domain/records';

/** SVG path data on a 48 x 48 canvas. `features` is stroked; `filledFeatures` is also filled. */
export const MOOD_FACE_OUTLINE = 'M24 1C39 1 47 9 47 24S39 47 24 47 1 39 1 24 9 1 24 1z';

export const MOOD_FACE_STROKE_WIDTH = 2.3;

function buildEyesPath(centerY: number): string {
  const circle = 'a1 1 0 1 0 2 0a1 1 0 1 0-2 0';
  return `M16.5 ${centerY}${circle}M29.5 ${centerY}${circle}`;
}

export const MOOD_FACES: Record<MoodScore, { features: string; filledFeatures: string }> = {
  1: {
    features: 'M13 21l6-2.5M35 21l-6-2.5M16.5 34q7.5-8 15 0',
    filledFeatures: buildEyesPath(24),
  },
  2: { features: 'M18 32.5q6-4.5 12 0', filledFeatures: buildEyesPath(21.5) },
  3: { features: 'M18.5 31h11', filledFeatures: buildEyesPath(21.5) },
  4: { features: 'M17 29q7 6.5 14 0', filledFeatures: buildEyesPath(21) },
  5: {
    features: 'M13.5 21.5q3.5-5 7 0M27.5 21.5q3.5-5 7 0',
    filledFeatures: 'M16 27.5h16a8 8 0 0 1-16 0z',
  },
};

/** The app mark, a pearl held in a crescent, on a 96 x 96 canvas. */
export const MARK = {
  crescent: 'M21.5 33A30 30 0 1 0 74.5 33 26.6 26.6 0 1 1 21.5 33z',
  pearl: { cx: 48, cy: 45, r: 11.5 },
};
