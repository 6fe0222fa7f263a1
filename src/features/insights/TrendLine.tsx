import { useState } from 'react';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { Circle, Path, type PathProps } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

import {
  buildTrendPaths,
  createVertices,
  type PlotFrame,
  type PositionedPoint,
  type TrendPaths,
  type Vertex,
} from './trendGeometry';
import { useAnimatedNumber } from './useAnimatedNumber';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** With more points than this, a thinner line keeps neighboring peaks apart. */
const DENSE_POINT_COUNT = 45;

interface LayerProps extends PathProps {
  paths: DerivedValue<TrendPaths>;
  layer: keyof TrendPaths;
}

function Layer({ paths, layer, ...pathProps }: LayerProps) {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[layer] }));
  return (
    <AnimatedPath fill="none" strokeLinecap="round" animatedProps={animatedProps} {...pathProps} />
  );
}

function Marker({ vertex, progress }: { vertex: Vertex; progress: DerivedValue<number> }) {
  const { colors } = useTheme();
  const { x, y, startY } = vertex;
  const animatedProps = useAnimatedProps(() => ({ cy: startY + (y - startY) * progress.get() }));
  return (
    <AnimatedCircle
      cx={x}
      r={5}
      fill={colors.surface}
      stroke={colors.primary}
      strokeWidth={2.5}
      animatedProps={animatedProps}
    />
  );
}

/** Plays one transition, on mount. */
function TransitioningLine({ vertices, markerIndex }: { vertices: Vertex[]; markerIndex: number }) {
  const { primary } = useTheme().colors;
  const progress = useAnimatedNumber(1);
  const paths = useDerivedValue(() => buildTrendPaths(vertices, progress.get()));
  const lineWidth = vertices.length > DENSE_POINT_COUNT ? 1.5 : 2.25;
  const markedVertex = vertices[markerIndex];
  return (
    <>
      <Layer paths={paths} layer="area" fill={primary} fillOpacity={0.1} />
      <Layer
        paths={paths}
        layer="gaps"
        stroke={primary}
        strokeOpacity={0.5}
        strokeWidth={1.5}
        strokeDasharray="1 4"
      />
      <Layer paths={paths} layer="line" stroke={primary} strokeWidth={lineWidth} />
      <Layer paths={paths} layer="dots" stroke={primary} strokeWidth={lineWidth * 3} />
      {markedVertex && <Marker vertex={markedVertex} progress={progress} />}
    </>
  );
}

interface TrendLineProps {
  /** A new array starts a transition from the previous one. */
  points: PositionedPoint[];
  markerIndex: number;
  frame: PlotFrame;
}

export function TrendLine({ points, markerIndex, frame }: TrendLineProps) {
  const [transition, setTransition] = useState({
    id: 0,
    from: [] as PositionedPoint[],
    to: points,
  });
  if (transition.to !== points) {
    setTransition({ id: transition.id + 1, from: transition.to, to: points });
  }
  return (
    <TransitioningLine
      key={transition.id}
      vertices={createVertices(transition.to, transition.from, frame)}
      markerIndex={markerIndex}
    />
  );
}
