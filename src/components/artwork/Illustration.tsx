import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { Colors } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import { DecorativeSvg } from './DecorativeSvg';

// Shapes inherit a surface fill and a primary outline, on a 120 x 76 canvas.
const DRAWINGS = {
  book: (colors) => (
    <>
      <Path d="M60 24c-9-6-20-7-31-4v36c11-3 22-2 31 4 9-6 20-7 31-4V20c-11-3-22-2-31 4zM60 24v36" />
      <Path d="M36 30q9-1 17 2M36 38q9-1 17 2M36 46q6-.6 11 .7" stroke={colors.border} />
      <Path d="M75 19h8v19l-4-4-4 4z" fill={colors.accent} stroke="none" />
    </>
  ),
  search: (colors) => (
    <>
      <Rect x={36} y={14} width={38} height={48} rx={6} />
      <Path d="M44 26h22M44 34h14M44 42h10" stroke={colors.border} />
      <Circle cx={73} cy={44} r={12} stroke={colors.accent} />
      <Path d="M82 53l9 9" stroke={colors.accent} strokeWidth={4} />
    </>
  ),
  chart: (colors) => (
    <>
      <Rect x={28} y={16} width={64} height={44} rx={8} />
      <Path d="M37 48c7 0 7-15 14-15s7 10 14 10 8-15 16-16" fill="none" />
      <Circle cx={81} cy={27} r={4} fill={colors.accent} stroke="none" />
    </>
  ),
  calendar: (colors) => (
    <>
      <Rect x={35} y={17} width={50} height={45} rx={8} />
      <Path d="M35 30h50M48 12v9M72 12v9" />
      <Path d="M62 37a9 9 0 1 0 7 13 8 8 0 0 1-7-13z" fill={colors.accent} stroke="none" />
    </>
  ),
  box: (colors) => (
    <>
      <Path d="M37 30h46v24a7 7 0 0 1-7 7H44a7 7 0 0 1-7-7z" />
      <Rect x={32} y={18} width={56} height={12} rx={4} />
      <Path d="M53 41h14" stroke={colors.accent} strokeWidth={4} />
    </>
  ),
  lock: (colors) => (
    <>
      <Path d="M48 32v-7a12 12 0 0 1 24 0v7" fill="none" />
      <Rect x={40} y={32} width={40} height={30} rx={8} />
      <Path d="M60 43v8" stroke={colors.accent} strokeWidth={5} />
    </>
  ),
  warning: (colors) => (
    <>
      <Path d="M55 17a6 6 0 0 1 10 0l21 35a6 6 0 0 1-5 9H39a6 6 0 0 1-5-9z" />
      <Path d="M60 30v13M60 51v.5" stroke={colors.accent} strokeWidth={4} />
    </>
  ),
} satisfies Record<string, (colors: Colors) => ReactNode>;

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name }: { name: IllustrationName }) {
  const { colors } = useTheme();
  return (
    <DecorativeSvg width={120} height={76} viewBox="0 0 120 76">
      <Ellipse cx={60} cy={38} rx={58} ry={37} fill={colors.primarySoft} />
      <G
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {DRAWINGS[name](colors)}
      </G>
    </DecorativeSvg>
  );
}
