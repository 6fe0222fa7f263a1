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
import { MOOD_SCORES, type MoodLog, type MoodScore } from '@/domain/records';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useServices } from '@/services/ServicesContext';
import { DURATION_MILLISECONDS } from '@/theme/motion';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

import { MoodLogSheet } from './MoodLogSheet';

function MoodButton({ score, onPress }: { score: MoodScore; onPress: () => void }) {
  const label = useTranslation().t(`common.moods.${score}`);
  const faceSize = useWindowDimensions().width < 360 ? 44 : 52;
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    scale.set(
      withSequence(withTiming(1.18, { duration: DURATION_MILLISECONDS.short }), withSpring(1)),
    );
    onPress();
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
}

/** The five faces. The tap itself commits the log; the sheet that follows is optional. */
export function MoodCard() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const logMutation = useDatabaseMutation(logMood);
  const sheet = useOverlayState<MoodLog>();

  const logScore = useSingleFlight(async (score: MoodScore) => {
    if (sheet.isOpen) return;
    sheet.open(await logMutation.mutateAsync(score));
    haptics.play('success');
  });

  return (
    <Card className="gap-3 px-3 py-3.5">
      <AppText role="heading" variant="headline" className="px-1.5">
        {t('mood.question')}
      </AppText>
      <View className="flex-row">
        {MOOD_SCORES.map((score) => (
          <MoodButton key={score} score={score} onPress={() => logScore(score)} />
        ))}
      </View>
      <MoodLogSheet sheet={sheet} isNew />
    </Card>
  );
}
