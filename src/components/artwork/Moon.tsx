import { Circle, G, Path } from 'react-native-svg';

import { getMoonPhase } from '@/domain/moonPhase';
import { useTheme } from '@/theme/ThemeProvider';

import { DecorativeSvg } from './DecorativeSvg';

const RADIUS = 24;

const CLOUDS_PATH =
  'M-42 34a7 7 0 0 1 0-14 11 11 0 0 1 21-3 8 8 0 0 1 10 5 6 6 0 0 1 1 12zM26-26a4 4 0 0 1 0-8 7 7 0 0 1 13-2 5 5 0 0 1 3 10z';

/** Returns the lit area of a waxing moon centred on the origin: the right limb, then the terminator. */
function buildLitPath(illuminatedFraction: number): string {
  const terminatorRadius = RADIUS * Math.abs(1 - 2 * illuminatedFraction);
  const sweepFlag = illuminatedFraction > 0.5 ? 1 : 0;
  return `M0 ${-RADIUS}A${RADIUS} ${RADIUS} 0 0 1 0 ${RADIUS}A${terminatorRadius} ${RADIUS} 0 0 ${sweepFlag} 0 ${-RADIUS}z`;
}

export function Moon({ hijriDayOfMonth, size }: { hijriDayOfMonth: number; size: number }) {
  const { colors, dayPeriod } = useTheme();
  const { illuminatedFraction, rotationDegrees } = getMoonPhase(hijriDayOfMonth);
  const isDay = dayPeriod === 'day';
  return (
    <DecorativeSvg width={size} height={size} viewBox="-50 -50 100 100">
      <G fill={isDay ? colors.onSky : colors.moon}>
        <Circle r={50} opacity={0.06} />
        <Circle r={36} opacity={0.09} />
        <Circle r={RADIUS} opacity={0.12} />
        <Path d={buildLitPath(illuminatedFraction)} transform={`rotate(${rotationDegrees})`} />
      </G>
      {isDay ? (
        <Path d={CLOUDS_PATH} fill={colors.onSky} opacity={0.32} />
      ) : (
        <G fill={colors.onSky} opacity={0.5}>
          <Circle cx={-44} cy={-42} r={1} />
          <Circle cx={43} cy={-38} r={1.3} />
          <Circle cx={46} cy={36} r={0.9} />
        </G>
      )}
    </DecorativeSvg>
  );
}

/** The phase alone, for a card's surface. */
export function MoonIcon({ hijriDayOfMonth, size }: { hijriDayOfMonth: number; size: number }) {
  const { colors } = useTheme();
  const { illuminatedFraction, rotationDegrees } = getMoonPhase(hijriDayOfMonth);
  return (
    <DecorativeSvg
      width={size}
      height={size}
      viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
    >
      <G fill={colors.accent}>
        <Circle r={RADIUS} opacity={0.16} />
        <Path
          d={buildLitPath(illuminatedFraction)}
          transform={`rotate(${rotationDegrees})`}
          opacity={0.8}
        />
      </G>
    </DecorativeSvg>
  );
}
