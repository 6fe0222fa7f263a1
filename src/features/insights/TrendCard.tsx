import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { MoodFace } from '@/components/artwork/MoodFace';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import type { MoodSummary } from '@/domain/insights';
import { MOOD_SCORES } from '@/domain/records';
import { useServices } from '@/services/ServicesContext';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

import { CardHeading } from './CardHeading';
import { PLOT_HEIGHT, PLOT_INSET, positionPoints, type PositionedPoint } from './trendGeometry';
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

export function TrendCard({ summary }: { summary: MoodSummary }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const labels = useTrendLabels(summary);
  const points = useMemo(() => positionPoints(summary.points, summary.axis.bucketCount), [summary]);
  const [lastSelection, setLastSelection] = useState<PositionedPoint>();
  // Another range or a write replaces `points`, which ends the selection.
  const selectedPoint = points.find((point) => point === lastSelection);

  function selectPoint(point: PositionedPoint | undefined) {
    if (point === selectedPoint) return;
    haptics.play('selection');
    setLastSelection(point);
  }

  return (
    <Card className="gap-2 p-4">
      <View
        className="flex-row items-start justify-between gap-3"
        style={{ opacity: selectedPoint ? 0 : 1 }}
      >
        <CardHeading
          title={t('insights.trend.title')}
          caption={t(`insights.trend.resolutions.${summary.axis.bucketDayCount}`)}
        />
        <View accessible className="-mt-1.5 flex-row items-baseline gap-1.5">
          <AppText variant="caption" color="textSubtle">
            {t('insights.trend.average')}
          </AppText>
          <AppText variant="title">{labels.average}</AppText>
        </View>
      </View>
      <View className="flex-row gap-2">
        <ScoreAxis />
        <View className="flex-1 gap-1">
          <TrendPlot
            points={points}
            selectedPoint={selectedPoint}
            onSelect={selectPoint}
            spokenSummary={labels.describeTrend()}
            spokenSelection={selectedPoint && labels.describePoint(selectedPoint)}
          />
          <TimeAxis formatLabel={labels.formatAxisLabel} />
        </View>
      </View>
      {selectedPoint && (
        <TrendTooltip point={selectedPoint} dates={labels.formatPointDates(selectedPoint)} />
      )}
    </Card>
  );
}
