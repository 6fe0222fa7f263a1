import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

/** Near the side edges only: a dot beside Arabic text would read as a zero. */
const STARS = [
  { start: '8%', top: '9%', width: 2.4 },
  { start: '19%', top: '16%', width: 1.8 },
  { start: '11%', top: '24%', width: 1.8 },
  { start: '79%', top: '10%', width: 2.6 },
  { start: '91%', top: '17%', width: 1.8 },
  { start: '85%', top: '25%', width: 2 },
] as const;

/** The opacity of the glow, from its top to the far dune. It eases in, so that it has no edge. */
const GLOW_STOPS = [
  { offset: 0, stopOpacity: 0 },
  { offset: 0.12, stopOpacity: 0.06 },
  { offset: 0.26, stopOpacity: 0.28 },
  { offset: 0.42, stopOpacity: 0.62 },
  { offset: 0.62, stopOpacity: 0.95 },
];

function HorizonGlow({ height }: { height: number }) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View className="absolute bottom-0 end-0 start-0">
      <Svg width="100%" height={height} viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {GLOW_STOPS.map((stop) => (
              <Stop key={stop.offset} {...stop} stopColor={colors.skyHorizon} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface SkyProps {
  duneHeight: number;
  /** Stars show at dusk and at night. */
  hasStars?: boolean;
  /** The height of the glow above the bottom edge. Text on it needs `horizonShade` behind it. */
  horizonHeight?: number;
  /** Ends the dunes in a wave of the screen's background colour. */
  hasForeground?: boolean;
}

/** A sky over dunes that fills its parent, behind the parent's other children. */
export function Sky({
  duneHeight,
  horizonHeight = duneHeight,
  hasStars = false,
  hasForeground = false,
}: SkyProps) {
  const { colors, dayPeriod } = useTheme();
  const isStarlit = dayPeriod === 'dusk' || dayPeriod === 'night';
  const gradientId = useId();
  return (
    <View aria-hidden className="absolute inset-0">
      {/* react-native-svg caches a shape's percentages at its first size, so a viewBox scales it. */}
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.skyTop} />
            <Stop offset="1" stopColor={colors.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
      {dayPeriod !== 'night' && <HorizonGlow height={horizonHeight} />}
      {hasStars &&
        isStarlit &&
        STARS.map((star) => (
          <View
            key={star.start}
            className="absolute aspect-square rounded-full bg-onSky opacity-50"
            style={star}
          />
        ))}
      <View className="absolute -bottom-px end-0 start-0">
        <Svg width="100%" height={duneHeight} viewBox="0 0 390 100" preserveAspectRatio="none">
          <Path d="M0 24C50 4 95-4 150 6s110 34 240 26v68H0z" fill={colors.duneFar} />
          <Path d="M0 40c70 24 130 26 200 6s130-26 190-14v68H0z" fill={colors.duneNear} />
          {hasForeground && (
            <Path d="M0 86c70-12 120-12 195 0s130 12 195 4v10H0z" fill={colors.background} />
          )}
        </Svg>
      </View>
    </View>
  );
}
