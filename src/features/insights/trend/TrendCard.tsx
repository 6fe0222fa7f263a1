import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MoodFace } from '@/components/artwork/MoodFace';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import type { MoodSummary } from '@/db/insights';
import type { DayRange } from '@/domain/day';
import type { TrendPoint } from '@/domain/insights';
import { MOOD_SCORES, roundMoodScore } from '@/domain/records';
import { useServices } from '@/services/ServicesContext';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

import { useOutsideTouch } from './OutsideTouchArea';
import { PLOT_HEIGHT, PLOT_INSET } from './trendGeometry';
import { TrendPlot } from './TrendPlot';
import { TrendTooltip } from './TrendTooltip';
import { useTrendLabels } from './useTrendLabels';

const TIME_AXIS_LABELS = [
  { position: 0, align: 'start' },
  { position: 0.5, align: 'center' },
  { position: 1, align: 'end' },
] as const;

/** A narrower window has no room for the middle label. */
const MIN_WIDTH_FOR_MIDDLE_LABEL = 375;

/** A face of twice the plot's inset is centered on its grid line. */
function ScoreAxis() {
  return (
    <View className="flex-col-reverse justify-between" style={{ height: PLOT_HEIGHT }}>
      {MOOD_SCORES.map((score) => (
        <MoodFace key={score} score={score} size={2 * PLOT_INSET} />
      ))}
    </View>
  );
}

function TimeAxis({ formatLabel }: { formatLabel: (position: number) => string }) {
  const hasMiddleLabel = useWindowDimensions().width >= MIN_WIDTH_FOR_MIDDLE_LABEL;
  const labels = TIME_AXIS_LABELS.filter(({ align }) => hasMiddleLabel || align !== 'center');
  return (
    <View aria-hidden className="flex-row gap-1">
      {labels.map(({ position, align }) => (
        <AppText
          key={position}
          variant="caption"
          color="textSubtle"
          align={align}
          className="flex-1"
          maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
        >
          {formatLabel(position)}
        </AppText>
      ))}
    </View>
  );
}

interface TrendCardProps {
  summary: MoodSummary;
  onOpenRange: (range: DayRange) => void;
}

export function TrendCard({ summary, onOpenRange }: TrendCardProps) {
  const { haptics } = useServices();
  const labels = useTrendLabels(summary);
  const resolution = labels.describeResolution();
  const [lastSelection, setLastSelection] = useState<TrendPoint>();
  // Another range or a write replaces the points, which ends the selection.
  const selectedPoint = summary.trend.points.find((point) => point === lastSelection);
  const clearSelection = useCallback(() => setLastSelection(undefined), []);
  const plotAreaProps = useOutsideTouch(clearSelection);
  useFocusEffect(clearSelection);

  function selectPoint(point: TrendPoint | undefined) {
    if (point === selectedPoint) return;
    haptics.play('selection');
    setLastSelection(point);
  }

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <MoodFace score={roundMoodScore(labels.meanScore)} size={50} />
        <View className="flex-1">
          <AppText role="heading" variant="sentence">
            {labels.sentence}
          </AppText>
          <AppText variant="caption" color="textSubtle">
            {labels.describeAverage()}
          </AppText>
        </View>
      </View>
      <View className="flex-row gap-2">
        <ScoreAxis />
        <View className="flex-1 gap-1">
          <View {...plotAreaProps}>
            <TrendPlot
              trend={summary.trend}
              selectedPoint={selectedPoint}
              onSelect={selectPoint}
              spokenSummary={labels.describeTrend()}
              spokenSelection={selectedPoint && labels.describePoint(selectedPoint)}
            />
            {selectedPoint && (
              <TrendTooltip
                point={selectedPoint}
                captions={labels.formatPointCaptions(selectedPoint)}
                onPress={() => onOpenRange(selectedPoint.range)}
              />
            )}
          </View>
          <TimeAxis formatLabel={labels.formatAxisLabel} />
        </View>
      </View>
      {resolution && (
        <AppText variant="caption" color="textSubtle" align="center" className="-mt-1">
          {resolution}
        </AppText>
      )}
    </Card>
  );
}
