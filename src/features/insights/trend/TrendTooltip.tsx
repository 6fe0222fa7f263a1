import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/artwork/Icon';
import { MoodFace } from '@/components/artwork/MoodFace';
import { Touchable } from '@/components/controls/Touchable';
import { AppText } from '@/components/text/AppText';
import type { TrendPoint } from '@/domain/insights';
import { roundMoodScore } from '@/domain/records';
import { useLocale } from '@/i18n/LocaleProvider';
import { useTheme } from '@/theme/ThemeProvider';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

const MIDDLE_SCORE = 3;

interface TrendTooltipProps {
  point: TrendPoint;
  captions: [primary: string, secondary: string];
  onPress: () => void;
}

/** Covers the half of the plot that `point` is not in. Two spacers move it along the time axis. */
export function TrendTooltip({ point, captions, onPress }: TrendTooltipProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatList, formatNumber } = useLocale();
  const edgeClass = point.meanScore >= MIDDLE_SCORE ? 'bottom-0' : 'top-0';
  const textProps = {
    variant: 'caption',
    maxFontSizeMultiplier: FIXED_CONTROL_FONT_SCALE,
  } as const;

  return (
    <View
      className={`absolute end-0 start-0 flex-row ${edgeClass}`}
      style={{ pointerEvents: 'box-none' }}
    >
      <View style={{ flexGrow: point.position, pointerEvents: 'none' }} />
      <Touchable
        aria-label={formatList([t('insights.showRecords'), captions[0]])}
        onPress={onPress}
        className="min-h-11 shrink flex-row items-center gap-2 rounded-field border border-border bg-surfaceMuted py-1 pe-2 ps-3"
        style={{ boxShadow: `0 2px 8px ${colors.shadow}` }}
      >
        <View className="items-center pt-0.5">
          <MoodFace score={roundMoodScore(point.meanScore)} size={18} />
          <AppText {...textProps} font="sansSemibold">
            {formatNumber(point.meanScore, 1)}
          </AppText>
        </View>
        <View className="shrink">
          <AppText {...textProps} font="sansSemibold" color="primary">
            {captions[0]}
          </AppText>
          <AppText {...textProps} color="textMuted">
            {captions[1]}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={16} color="primary" />
      </Touchable>
      <View style={{ flexGrow: 1 - point.position, pointerEvents: 'none' }} />
    </View>
  );
}
