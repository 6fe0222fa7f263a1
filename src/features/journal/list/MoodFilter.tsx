import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MoodFace } from '@/components/artwork/MoodFace';
import { Touchable } from '@/components/controls/Touchable';
import { AppText } from '@/components/text/AppText';
import { MOOD_SCORES, type MoodScore } from '@/domain/records';
import { toggleItem } from '@/lib/toggleItem';
import { useServices } from '@/services/ServicesContext';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

import { FilterChip } from './FilterChip';

interface MoodFilterProps {
  moodScores: MoodScore[];
  onChange: (moodScores: MoodScore[]) => void;
}

export function MoodFilter({ moodScores, onChange }: MoodFilterProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function toggleScore(score: MoodScore) {
    haptics.play('selection');
    onChange(toggleItem(moodScores, score));
  }

  return (
    <FilterChip
      title={t('mood.label')}
      hint={t('journal.moodFilterHint')}
      selectedLabels={moodScores.map((score) => t(`common.moods.${score}`))}
      onClear={() => onChange([])}
    >
      <View className="flex-row gap-1.5">
        {MOOD_SCORES.map((score) => {
          const isSelected = moodScores.includes(score);
          return (
            <Touchable
              key={score}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => toggleScore(score)}
              className={`flex-1 items-center gap-1 rounded-button border py-2.5 ${
                isSelected ? 'border-primary bg-primarySoft' : 'border-border bg-surface'
              }`}
            >
              <MoodFace score={score} size={36} />
              <AppText
                variant="caption"
                align="center"
                color={isSelected ? 'primary' : 'textMuted'}
                maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
              >
                {t(`common.moods.${score}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FilterChip>
  );
}
