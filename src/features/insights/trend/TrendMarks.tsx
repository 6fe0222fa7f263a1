import { useState } from 'react';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import type { Trend, TrendPoint } from '@/domain/insights';
import { MOOD_SCORES } from '@/domain/records';
import { getMoodColor } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import {
  buildDotPath,
  buildLinePath,
  createVertices,
  type PlotFrame,
  type Vertex,
} from './trendGeometry';
import { useAnimatedNumber } from '../useAnimatedNumber';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** With more points than this, smaller dots keep neighbors apart. */
const DENSE_POINT_COUNT = 45;
const DOT_DIAMETERS = { dense: 5.5, smoothed: 8, joined: 13 };

interface LayerProps {
  vertices: Vertex[];
  progress: SharedValue<number>;
}

function Dots(props: LayerProps & { color: string; diameter: number }) {
  const { vertices, progress, color, diameter } = props;
  const animatedProps = useAnimatedProps(() => ({ d: buildDotPath(vertices, progress.get()) }));
  return (
    <AnimatedPath
      stroke={color}
      strokeWidth={diameter}
      strokeLinecap="round"
      animatedProps={animatedProps}
    />
  );
}

function Line({ vertices, progress, isCurved }: LayerProps & { isCurved: boolean }) {
  const { colors } = useTheme();
  const animatedProps = useAnimatedProps(() => ({
    d: buildLinePath(vertices, isCurved, progress.get()),
  }));
  return (
    <AnimatedPath
      fill="none"
      stroke={colors.primary}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeLinejoin="round"
      animatedProps={animatedProps}
    />
  );
}

/** Plays one transition, on mount. */
function TransitioningMarks({ vertices, isSmoothed }: { vertices: Vertex[]; isSmoothed: boolean }) {
  const { colors } = useTheme();
  const progress = useAnimatedNumber(1);
  const smoothedDensity = vertices.length > DENSE_POINT_COUNT ? 'dense' : 'smoothed';
  const line = <Line vertices={vertices} progress={progress} isCurved={isSmoothed} />;
  // A smoothed line passes above the dots, and a line that joins them passes beneath.
  return (
    <>
      {!isSmoothed && line}
      {MOOD_SCORES.map((score) => (
        <Dots
          key={score}
          vertices={vertices.filter((vertex) => vertex.score === score)}
          progress={progress}
          color={getMoodColor(colors, score)}
          diameter={DOT_DIAMETERS[isSmoothed ? smoothedDensity : 'joined']}
        />
      ))}
      {isSmoothed && line}
    </>
  );
}

/** The dots and the line. A new `trend.points` array starts a transition from the previous one. */
export function TrendMarks({ trend, frame }: { trend: Trend; frame: PlotFrame }) {
  const [transition, setTransition] = useState({
    id: 0,
    from: [] as TrendPoint[],
    to: trend.points,
  });
  if (transition.to !== trend.points) {
    setTransition({ id: transition.id + 1, from: transition.to, to: trend.points });
  }
  return (
    <TransitioningMarks
      key={transition.id}
      vertices={createVertices(transition.to, transition.from, frame)}
      isSmoothed={trend.isSmoothed}
    />
  );
}
