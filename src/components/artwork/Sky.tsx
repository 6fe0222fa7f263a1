import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

/** Near the side edges only: a dot beside Arabic text would read as a zero. */
const STARS = [
  { cx: '8%', cy: '9%', r: 1.2 },
  { cx: '19%', cy: '16%', r: 0.9 },
  { cx: '11%', cy: '24%', r: 0.9 },
  { cx: '79%', cy: '10%', r: 1.3 },
  { cx: '91%', cy: '17%', r: 0.9 },
  { cx: '85%', cy: '25%', r: 1 },
];

interface SkyProps {
  duneHeight: number;
  hasStars?: boolean;
  /** Ends the dunes in a wave of the screen's background colour. */
  hasForeground?: boolean;
}

/** A sky over dunes that fills its parent, behind the parent's other children. */
export function Sky({ duneHeight, hasStars = false, hasForeground = false }: SkyProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.skyTop} />
            <Stop offset="1" stopColor={colors.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        {hasStars &&
          STARS.map((star) => <Circle key={star.cx} {...star} fill={colors.onSky} opacity={0.5} />)}
      </Svg>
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
