import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { MoodFace } from '@/components/artwork/MoodFace';
import { Touchable } from '@/components/controls/Touchable';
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
  label: string;
  onPress: () => void;
}

function ScoreBar({ score, logCount, maxLogCount, label, onPress }: ScoreBarProps) {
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
    <Touchable
      aria-label={label}
      disabled={logCount === 0}
      onPress={onPress}
      className="flex-1 items-center justify-end gap-1"
    >
      <Animated.View style={countStyle}>
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
        >
          {logCount > 0 && formatNumber(logCount)}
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
    </Touchable>
  );
}

interface DistributionCardProps {
  scoreCounts: ScoreCounts;
  onOpenScore: (score: MoodScore) => void;
}

export function DistributionCard({ scoreCounts, onOpenScore }: DistributionCardProps) {
  const { t } = useTranslation();
  const { formatList } = useLocale();
  const maxLogCount = Math.max(...Object.values(scoreCounts));
  const describeScore = (score: MoodScore) =>
    t('insights.times', { name: t(`common.moods.${score}`), count: scoreCounts[score] });

  return (
    <Card className="gap-1 p-4">
      <AppText role="heading" variant="headline">
        {t('insights.distribution')}
      </AppText>
      <View
        role="group"
        aria-label={formatList(MOOD_SCORES.map(describeScore))}
        className="flex-row"
      >
        {MOOD_SCORES.map((score) => (
          <ScoreBar
            key={score}
            score={score}
            logCount={scoreCounts[score]}
            maxLogCount={maxLogCount}
            label={describeScore(score)}
            onPress={() => onOpenScore(score)}
          />
        ))}
      </View>
    </Card>
  );
}
