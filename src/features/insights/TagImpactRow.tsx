import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Line, Rect } from 'react-native-svg';

import { AppText } from '@/components/text/AppText';
import type { TagImpact } from '@/domain/insights';
import { useLocale } from '@/i18n/LocaleProvider';
import { useTheme } from '@/theme/ThemeProvider';

import { useAnimatedNumber } from './useAnimatedNumber';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const MAX_BAR_LENGTH = 48;
const BAR_THICKNESS = 10;
const ROW_HEIGHT = 24;

/** `ratio` is -1 to 1. A positive bar points to the end edge, as higher scores do elsewhere. */
function ImpactBar({ ratio }: { ratio: number }) {
  const { colors } = useTheme();
  const { direction } = useLocale();
  const offset = useAnimatedNumber((direction === 'rtl' ? -ratio : ratio) * MAX_BAR_LENGTH);
  const barProps = useAnimatedProps(() => ({
    x: MAX_BAR_LENGTH + Math.min(0, offset.get()),
    width: Math.abs(offset.get()),
  }));
  return (
    <Svg width={2 * MAX_BAR_LENGTH} height={ROW_HEIGHT}>
      <Line x1={MAX_BAR_LENGTH} x2={MAX_BAR_LENGTH} y2={ROW_HEIGHT} stroke={colors.border} />
      <AnimatedRect
        y={(ROW_HEIGHT - BAR_THICKNESS) / 2}
        height={BAR_THICKNESS}
        rx={BAR_THICKNESS / 2}
        fill={ratio < 0 ? colors.mood1 : colors.mood5}
        animatedProps={barProps}
      />
    </Svg>
  );
}

/** An impact that is displayed as 0.0 has no sign. */
function classifyImpact(impact: number) {
  if (Math.abs(impact) < 0.05) return 'neutral';
  return impact > 0 ? 'positive' : 'negative';
}

interface TagImpactRowProps {
  tagImpact: TagImpact;
  /** The absolute impact that fills a bar. */
  maxImpact: number;
}

export function TagImpactRow({ tagImpact, maxImpact }: TagImpactRowProps) {
  const { name, emoji, impact, taggedLogCount, untaggedLogCount } = tagImpact;
  const { t } = useTranslation();
  const { formatList, formatNumber } = useLocale();
  const sign = classifyImpact(impact);
  const value = formatNumber(Math.abs(impact), 1);
  const counts = t('insights.impact.counts', { taggedLogCount, untaggedLogCount });

  return (
    <View
      accessible
      role="img"
      aria-label={formatList([name, t(`insights.impact.spokenValues.${sign}`, { value }), counts])}
    >
      <View className="flex-row items-center gap-1.5">
        {emoji ? <AppText variant="label">{emoji}</AppText> : null}
        <AppText variant="label" className="flex-1">
          {name}
        </AppText>
        <ImpactBar ratio={impact / maxImpact} />
        <AppText variant="label" font="sansSemibold" align="end" className="min-w-9">
          {t(`insights.impact.values.${sign}`, { value })}
        </AppText>
      </View>
      <AppText variant="caption" color="textSubtle">
        {counts}
      </AppText>
    </View>
  );
}
