import { useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';

import { MOOD_SCORES } from '@/domain/records';
import { useLocale } from '@/i18n/LocaleProvider';
import { useTheme } from '@/theme/ThemeProvider';

import {
  findNearestPoint,
  getPositionX,
  getScoreY,
  PLOT_HEIGHT,
  type PositionedPoint,
} from './trendGeometry';
import { TrendLine } from './TrendLine';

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

interface TrendPlotProps {
  points: PositionedPoint[];
  selectedPoint: PositionedPoint | undefined;
  onSelect: (point: PositionedPoint | undefined) => void;
  spokenSummary: string;
  spokenSelection: string | undefined;
}

/** A tap or a horizontal drag selects the nearest point. A screen reader steps through the points. */
export function TrendPlot(props: TrendPlotProps) {
  const { points, selectedPoint, onSelect, spokenSummary, spokenSelection } = props;
  const { colors } = useTheme();
  const { direction } = useLocale();
  const [width, setWidth] = useState(0);
  const frame = { width, direction };
  const markerIndex = selectedPoint ? points.indexOf(selectedPoint) : points.length - 1;
  const cursorX = selectedPoint && getPositionX(selectedPoint.position, frame);

  const tapGesture = Gesture.Tap()
    .withTestId('trendTap')
    .runOnJS(true)
    .onStart(({ x }) => {
      const point = findNearestPoint(points, x, frame);
      onSelect(point === selectedPoint ? undefined : point);
    });
  const panGesture = Gesture.Pan()
    .withTestId('trendPan')
    .runOnJS(true)
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onUpdate(({ x }) => onSelect(findNearestPoint(points, x, frame)));

  function stepSelection({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const point = points[selectedPoint ? markerIndex + step : markerIndex];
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
            {cursorX !== undefined && (
              <Line x1={cursorX} x2={cursorX} y2={getScoreY(1)} stroke={colors.textSubtle} />
            )}
            <TrendLine points={points} markerIndex={markerIndex} frame={frame} />
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}
