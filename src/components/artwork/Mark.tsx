import { Circle, Path, Rect } from 'react-native-svg';

import { MARK } from '@/theme/artwork';
import { useTheme } from '@/theme/ThemeProvider';

import { DecorativeSvg } from './DecorativeSvg';

/** The app mark. On the sky its tile is translucent. */
export function Mark({ size, isOnSky = false }: { size: number; isOnSky?: boolean }) {
  const { colors } = useTheme();
  return (
    <DecorativeSvg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={isOnSky ? colors.skyControl : colors.duneNear} />
      <Path d={MARK.crescent} fill={colors.markCrescent} />
      <Circle {...MARK.pearl} fill={colors.onSky} />
    </DecorativeSvg>
  );
}
