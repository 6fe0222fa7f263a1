import { useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';

import type { Trend, TrendPoint } from '@/domain/insights';
import { MOOD_SCORES, roundMoodScore } from '@/domain/records';
import { useLocale } from '@/i18n/LocaleProvider';
import { getMoodColor } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import {
  findNearestPoint,
  getPositionX,
  getScoreY,
  PLOT_HEIGHT,
  type PlotFrame,
} from './trendGeometry';
import { TrendMarks } from './TrendMarks';

/** A touch that moves this far vertically scrolls the screen, and horizontally selects points. */
const PAN_THRESHOLD = 8;

function GridLines({ width }: { width: number }) {
  const { colors } = useTheme();
  return MOOD_SCORES.map((score) => (
    <Line
      key={score}
      x2={width}
      y1={getScoreY(score)}
      y2={getScoreY(score)}
      stroke={colors.border}
      strokeDasharray="3 4"
    />
  ));
}

function SelectionMarker({ point, frame }: { point: TrendPoint; frame: PlotFrame }) {
  const { colors } = useTheme();
  const x = getPositionX(point.position, frame);
  return (
    <>
      <Line x1={x} x2={x} y1={getScoreY(5)} y2={getScoreY(1)} stroke={colors.textSubtle} />
      <Circle
        cx={x}
        cy={getScoreY(point.meanScore)}
        r={7}
        fill={getMoodColor(colors, roundMoodScore(point.meanScore))}
        stroke={colors.text}
        strokeWidth={2}
      />
    </>
  );
}

interface TrendPlotProps {
  trend: Trend;
  selectedPoint: TrendPoint | undefined;
  onSelect: (point: TrendPoint | undefined) => void;
  spokenSummary: string;
  spokenSelection: string | undefined;
}

/** A tap or a horizontal drag selects the nearest point. A screen reader steps through the points. */
export function TrendPlot(props: TrendPlotProps) {
  const { trend, selectedPoint, onSelect, spokenSummary, spokenSelection } = props;
  const { points } = trend;
  const { direction } = useLocale();
  const [width, setWidth] = useState(0);
  const frame = { width, direction };

  const tapGesture = Gesture.Tap()
    .withTestId('trendTap')
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const point = findNearestPoint(points, { x, y }, frame);
      onSelect(point === selectedPoint ? undefined : point);
    });
  const panGesture = Gesture.Pan()
    .withTestId('trendPan')
    .runOnJS(true)
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onUpdate(({ x }) => onSelect(findNearestPoint(points, { x }, frame)));

  function stepSelection({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const point = selectedPoint ? points[points.indexOf(selectedPoint) + step] : points.at(-1);
    if (point) onSelect(point);
  }

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
      <View
        accessible
        // iOS gives the Adjustable trait to this prop only, not to `role="slider"`.
        accessibilityRole="adjustable"
        aria-label={spokenSummary}
        aria-valuetext={spokenSelection}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={stepSelection}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height: PLOT_HEIGHT }}
      >
        {width > 0 && (
          <Svg width={width} height={PLOT_HEIGHT}>
            <GridLines width={width} />
            <TrendMarks trend={trend} frame={frame} />
            {selectedPoint && <SelectionMarker point={selectedPoint} frame={frame} />}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}
