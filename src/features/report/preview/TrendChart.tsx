import { useState } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { DecorativeSvg } from '@/components/artwork/DecorativeSvg';
import { useTheme } from '@/theme/ThemeProvider';

import { PaperLabel, PaperSection, usePaperLocale } from './Paper';
import type { ScorePage } from '../buildScorePage';
import { buildTrendGeometry, LEGEND_SIZE, LEGEND_STROKES, type Stroke } from '../trendGeometry';

const PLOT_LAYOUT = { height: 150, maxSegmentCount: 2 };

function Drawing({ strokes, ...size }: { strokes: Stroke[]; width: number; height: number }) {
  const { colors } = useTheme();
  return (
    <DecorativeSvg {...size}>
      {strokes.map(({ name, path, color, width, opacity }) => (
        <Path
          key={name}
          d={path}
          fill="none"
          stroke={colors[color]}
          strokeWidth={width}
          strokeOpacity={opacity}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </DecorativeSvg>
  );
}

function LegendItem({ label, strokes }: { label: string; strokes: Stroke[] }) {
  return (
    <View className="flex-row items-center gap-1">
      <Drawing strokes={strokes} width={LEGEND_SIZE} height={LEGEND_SIZE} />
      <PaperLabel color="textSubtle">{label}</PaperLabel>
    </View>
  );
}

export function TrendChart({ trend }: { trend: ScorePage['trend'] }) {
  const { direction, formatDatePair } = usePaperLocale();
  const [width, setWidth] = useState(0);
  const { height } = PLOT_LAYOUT;
  const layout = { ...PLOT_LAYOUT, width, direction };
  const { strokes, axisSegments } = buildTrendGeometry(trend.series, layout);

  return (
    <PaperSection title={trend.title}>
      <View className="flex-row flex-wrap gap-x-4">
        <LegendItem label={trend.meanLegend} strokes={LEGEND_STROKES.mean} />
        <LegendItem label={trend.spreadLegend} strokes={LEGEND_STROKES.spread} />
      </View>
      <View accessible role="img" aria-label={trend.description} className="flex-row gap-2 pt-2">
        <View className="justify-around" style={{ height }}>
          {trend.scoreLabels.map((label) => (
            <PaperLabel key={label}>{label}</PaperLabel>
          ))}
        </View>
        <View className="flex-1" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <Drawing strokes={strokes} width={width} height={height} />
          <View className="flex-row">
            {axisSegments.map(({ dayCount, labelledDay }, index) => (
              <View key={index} className="pe-2" style={{ flex: dayCount }}>
                {labelledDay && (
                  <PaperLabel color="textSubtle">{formatDatePair(labelledDay)[0]}</PaperLabel>
                )}
              </View>
            ))}
          </View>
        </View>
      </View>
    </PaperSection>
  );
}
