import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { MoodFace } from '@/components/artwork/MoodFace';
import { Touchable } from '@/components/controls/Touchable';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { logMood } from '@/db/moodLogs';
import type { DayKey } from '@/domain/day';
import { MOOD_SCORES, type MoodLog, type MoodScore } from '@/domain/records';
import { END_OF_DAY } from '@/domain/yesterday';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { resolveLocalTime } from '@/services/clock';
import { useServices } from '@/services/ServicesContext';
import { DURATION_MILLISECONDS } from '@/theme/motion';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

import { MoodLogSheet } from './MoodLogSheet';

interface MoodButtonProps {
  score: MoodScore;
  onPress: (score: MoodScore) => void;
}

const MoodButton = memo(function MoodButton({ score, onPress }: MoodButtonProps) {
  const label = useTranslation().t(`common.moods.${score}`);
  const faceSize = useWindowDimensions().width < 360 ? 44 : 52;
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    scale.set(
      withSequence(withTiming(1.18, { duration: DURATION_MILLISECONDS.short }), withSpring(1)),
    );
    onPress(score);
  }

  return (
    <Touchable aria-label={label} onPress={handlePress} className="flex-1 items-center gap-1">
      <Animated.View style={scaleStyle}>
        <MoodFace score={score} size={faceSize} />
      </Animated.View>
      <AppText
        variant="caption"
        color="textSubtle"
        align="center"
        maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
});

interface MoodCardProps {
  question: string;
  /** The past day at whose end the mood is logged, or null for now. */
  day: DayKey | null;
  /** A control at the end edge of the heading. */
  action?: ReactNode;
  onLogged?: () => void;
}

/** The five faces. The tap itself commits the log; the sheet that follows is optional. */
export function MoodCard({ question, day, action, onLogged }: MoodCardProps) {
  const { clock, haptics } = useServices();
  const isStacked = useHasLargeText();
  const sheet = useOverlayState<MoodLog>();
  const logMutation = useDatabaseMutation((transaction, score: MoodScore) =>
    logMood(transaction, score, day ? resolveLocalTime(clock, day, END_OF_DAY) : transaction.now),
  );

  const logScore = useSingleFlight(async (score: MoodScore) => {
    if (sheet.isOpen) return;
    sheet.open(await logMutation.mutateAsync(score));
    haptics.play('success');
    onLogged?.();
  });

  return (
    <Card className="gap-3 px-3 py-3.5">
      <View className={`min-h-7 gap-1 ps-1.5 ${isStacked ? '' : 'flex-row items-center'}`}>
        <AppText role="heading" variant="headline" className={isStacked ? '' : 'flex-1'}>
          {question}
        </AppText>
        {/* The negative margin keeps the faces in position when the action appears. */}
        {action ? <View className={isStacked ? '' : '-my-2 max-w-[55%]'}>{action}</View> : null}
      </View>
      <View className="flex-row">
        {MOOD_SCORES.map((score) => (
          <MoodButton key={score} score={score} onPress={logScore} />
        ))}
      </View>
      <MoodLogSheet sheet={sheet} isNew />
    </Card>
  );
}
