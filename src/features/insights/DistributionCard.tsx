import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { MoodFace } from '@/components/artwork/MoodFace';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import type { ScoreCounts } from '@/domain/insights';
import { MOOD_SCORES, type MoodScore } from '@/domain/records';
import { useLocale } from '@/i18n/LocaleProvider';
import { getMoodColor } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

import { useAnimatedNumber } from './useAnimatedNumber';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const BAR_WIDTH = 38;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 56;

interface ScoreBarProps {
  score: MoodScore;
  logCount: number;
  maxLogCount: number;
}

function ScoreBar({ score, logCount, maxLogCount }: ScoreBarProps) {
  const { colors } = useTheme();
  const { formatNumber } = useLocale();
  const height = useAnimatedNumber(
    Math.max(MIN_BAR_HEIGHT, (logCount / maxLogCount) * MAX_BAR_HEIGHT),
  );
  const barProps = useAnimatedProps(() => ({
    y: MAX_BAR_HEIGHT - height.get(),
    height: height.get(),
  }));
  const countStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: MAX_BAR_HEIGHT - height.get() }],
  }));

  return (
    <View className="flex-1 items-center gap-1">
      <Animated.View style={countStyle}>
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
        >
          {formatNumber(logCount)}
        </AppText>
      </Animated.View>
      <Svg width={BAR_WIDTH} height={MAX_BAR_HEIGHT}>
        <AnimatedRect
          width={BAR_WIDTH}
          rx={8}
          fill={logCount === 0 ? colors.border : getMoodColor(colors, score)}
          animatedProps={barProps}
        />
      </Svg>
      <MoodFace score={score} size={22} />
    </View>
  );
}

export function DistributionCard({ scoreCounts }: { scoreCounts: ScoreCounts }) {
  const { t } = useTranslation();
  const { formatList } = useLocale();
  const maxLogCount = Math.max(...Object.values(scoreCounts));
  const spokenCounts = MOOD_SCORES.map((score) =>
    t('insights.distribution.bar', { mood: t(`common.moods.${score}`), count: scoreCounts[score] }),
  );

  return (
    <Card className="gap-1 p-4">
      <AppText role="heading" variant="headline">
        {t('insights.distribution.title')}
      </AppText>
      <View accessible role="img" aria-label={formatList(spokenCounts)} className="flex-row">
        {MOOD_SCORES.map((score) => (
          <ScoreBar
            key={score}
            score={score}
            logCount={scoreCounts[score]}
            maxLogCount={maxLogCount}
          />
        ))}
      </View>
    </Card>
  );
}
