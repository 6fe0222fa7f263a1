import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MoodFace } from '@/components/artwork/MoodFace';
import { Touchable } from '@/components/controls/Touchable';
import { MOOD_SCORES, type MoodScore } from '@/domain/records';
import { useServices } from '@/services/ServicesContext';

interface MoodSelectorProps {
  score: MoodScore | null;
  onSelect: (score: MoodScore) => void;
}

/** Five small faces, with a ring around the selected one. */
export function MoodSelector({ score: selectedScore, onSelect }: MoodSelectorProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function selectScore(score: MoodScore) {
    haptics.play('selection');
    onSelect(score);
  }

  return (
    <View role="radiogroup" aria-label={t('mood.label')} className="flex-row">
      {MOOD_SCORES.map((score) => {
        const isSelected = score === selectedScore;
        return (
          <Touchable
            key={score}
            role="radio"
            aria-label={t(`common.moods.${score}`)}
            aria-checked={isSelected}
            onPress={() => selectScore(score)}
            className={`h-11 w-11 items-center justify-center rounded-[19px] border-2 ${
              isSelected ? 'border-primary' : 'border-transparent'
            }`}
            style={selectedScore !== null && !isSelected && { opacity: 0.45 }}
          >
            <MoodFace score={score} size={36} />
          </Touchable>
        );
      })}
    </View>
  );
}
