import { memo } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { MoodScore } from '@/domain/records';
import { MOOD_FACE_OUTLINE, MOOD_FACE_STROKE_WIDTH, MOOD_FACES } from '@/theme/artwork';
import { getMoodColor } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

interface MoodFaceProps {
  score: MoodScore;
  size: number;
  /** Required unless the mood's word is beside the face or on the control around it. */
  label?: string;
}

export const MoodFace = memo(function MoodFace({ score, size, label }: MoodFaceProps) {
  const { colors } = useTheme();
  const { features, filledFeatures } = MOOD_FACES[score];
  return (
    // Svg ignores aria props on a phone.
    <View accessible={Boolean(label)} role="img" aria-label={label} aria-hidden={!label}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path d={MOOD_FACE_OUTLINE} fill={getMoodColor(colors, score)} />
        <G
          stroke={colors.onMood}
          strokeWidth={MOOD_FACE_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={features} fill="none" />
          <Path d={filledFeatures} fill={colors.onMood} />
        </G>
      </Svg>
    </View>
  );
});
