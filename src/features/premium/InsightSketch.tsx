import { useId, type ComponentType } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, FeGaussianBlur, Filter, G, Path, Rect } from 'react-native-svg';

import type { MoodScore } from '@/domain/records';
import { useLocale } from '@/i18n/LocaleProvider';
import { getMoodColor, type Colors } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

// The sketches have shapes only. With no digit or word, none can pass for the user's figures.

export const INSIGHT_BENEFITS = ['impact', 'rhythm', 'ramadan', 'longPeriods'] as const;
export type InsightBenefit = (typeof INSIGHT_BENEFITS)[number];

const WIDTH = 240;
const HEIGHT = 110;

type SketchProps = { colors: Colors };

const IMPACT_ROWS = [
  { y: 22, tickX: 145, faceX: 208, score: 5 },
  { y: 55, tickX: 165, faceX: 108, score: 2 },
  { y: 88, tickX: 150, faceX: 190, score: 4 },
] as const;

const RHYTHM_ROWS: MoodScore[][] = [
  [3, 2, 3, 4, 4, 5, 4],
  [2, 3, 3, 3, 4, 5, 4],
  [4, 3, 4, 5, 5, 5, 3],
];

const TREND_SCORES: MoodScore[] = [2, 3, 1, 3, 4, 3, 2, 4, 3, 5, 4, 5];

function ImpactSketch({ colors }: SketchProps) {
  return IMPACT_ROWS.map(({ y, tickX, faceX, score }) => (
    <G key={y} strokeLinecap="round">
      <Path d={`M22 ${y}h42`} stroke={colors.textSubtle} strokeWidth={10} opacity={0.45} />
      <Path d={`M90 ${y}H222`} stroke={colors.border} strokeWidth={5} />
      <Path d={`M${tickX} ${y}H${faceX}`} stroke={getMoodColor(colors, score)} strokeWidth={6} />
      <Path d={`M${tickX} ${y - 6}v12`} stroke={colors.textSubtle} strokeWidth={4} />
      <Circle cx={faceX} cy={y} r={12} fill={getMoodColor(colors, score)} />
    </G>
  ));
}

function RhythmSketch({ colors }: SketchProps) {
  return RHYTHM_ROWS.flatMap((scores, rowIndex) =>
    scores.map((score, columnIndex) => (
      <Rect
        key={`${rowIndex} ${columnIndex}`}
        x={15 + columnIndex * 31}
        y={12 + rowIndex * 31}
        width={24}
        height={24}
        rx={9}
        fill={getMoodColor(colors, score)}
      />
    )),
  );
}

function RamadanSketch({ colors }: SketchProps) {
  return (
    <>
      <Path d="M208 8a15 15 0 1 0 18 20 13 13 0 0 1-18-20z" fill={colors.moon} />
      <Path
        d="M22 24h90"
        stroke={colors.onSky}
        strokeWidth={9}
        strokeLinecap="round"
        opacity={0.6}
      />
      {([5, 4, 3] as const).map((score, index) => (
        <G key={score}>
          <Rect x={14 + index * 73} y={48} width={66} height={50} rx={12} fill={colors.skyTop} />
          <Circle cx={47 + index * 73} cy={73} r={14} fill={getMoodColor(colors, score)} />
        </G>
      ))}
    </>
  );
}

function LongPeriodSketch({ colors }: SketchProps) {
  return (
    <>
      {TREND_SCORES.map((score, index) => (
        <Circle
          key={index}
          cx={21 + index * 18}
          cy={113 - score * 19}
          r={6}
          fill={getMoodColor(colors, score)}
        />
      ))}
      <Path
        d="M21 72C50 84 70 46 98 48S135 66 160 48 200 26 219 24"
        fill="none"
        stroke={colors.primary}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </>
  );
}

const SKETCHES: Record<InsightBenefit, ComponentType<SketchProps>> = {
  impact: ImpactSketch,
  rhythm: RhythmSketch,
  ramadan: RamadanSketch,
  longPeriods: LongPeriodSketch,
};

interface InsightSketchProps {
  benefit: InsightBenefit;
  isBlurred?: boolean;
}

/** A drawing of a Premium card that fills its parent. */
export function InsightSketch({ benefit, isBlurred = false }: InsightSketchProps) {
  const { colors } = useTheme();
  const isMirrored = useLocale().direction === 'rtl';
  const filterId = useId();
  const Sketch = SKETCHES[benefit];
  return (
    <View
      aria-hidden
      className={`absolute inset-0 ${benefit === 'ramadan' ? 'bg-skyBottom' : 'bg-surfaceMuted'}`}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {/* An SVG filter, because Android draws no expo-blur by default. */}
        <Defs>
          <Filter id={filterId}>
            <FeGaussianBlur stdDeviation={2.6} />
          </Filter>
        </Defs>
        <G filter={isBlurred ? `url(#${filterId})` : undefined}>
          <Sketch colors={colors} />
        </G>
      </Svg>
    </View>
  );
}
