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
      {hasStars &&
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
