import { View } from 'react-native';

import { MoodFace } from '@/components/artwork/MoodFace';
import { AppText } from '@/components/text/AppText';
import { roundMoodScore } from '@/domain/records';
import { useLocale } from '@/i18n/LocaleProvider';

import type { PositionedPoint } from './trendGeometry';

interface TrendTooltipProps {
  point: PositionedPoint;
  dates: [primary: string, secondary: string];
}

/** Covers the card's header, clear of the finger. Two spacers move it along the time axis. */
export function TrendTooltip({ point, dates }: TrendTooltipProps) {
  const { formatNumber } = useLocale();
  return (
    <View className="absolute end-2 start-2 top-2.5 flex-row" style={{ pointerEvents: 'none' }}>
      <View style={{ flexGrow: point.position }} />
      <View className="shrink flex-row items-center gap-2 rounded-field bg-surfaceMuted px-3 py-1">
        <View className="items-center pt-0.5">
          <MoodFace score={roundMoodScore(point.meanScore)} size={18} />
          <AppText variant="headline">{formatNumber(point.meanScore, 1)}</AppText>
        </View>
        <View className="shrink">
          <AppText variant="caption" font="sansSemibold" color="primary">
            {dates[0]}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {dates[1]}
          </AppText>
        </View>
      </View>
      <View style={{ flexGrow: 1 - point.position }} />
    </View>
  );
}
