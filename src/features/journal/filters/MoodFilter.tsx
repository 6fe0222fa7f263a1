import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MoodFace } from '@/components/artwork/MoodFace';
import { MOOD_SCORES, type MoodScore } from '@/domain/records';
import { toggleItem } from '@/lib/toggleItem';

import { FilterChip } from './FilterChip';
import { OptionTile, TILE_ARTWORK_SIZE } from './OptionTile';

interface MoodFilterProps {
  moodScores: MoodScore[];
  onChange: (moodScores: MoodScore[]) => void;
}

export function MoodFilter({ moodScores, onChange }: MoodFilterProps) {
  const { t } = useTranslation();
  return (
    <FilterChip
      title={t('mood.label')}
      hint={t('journal.moodFilterHint')}
      selectedLabels={moodScores.map((score) => t(`common.moods.${score}`))}
      onClear={() => onChange([])}
    >
      <View className="flex-row gap-1.5">
        {MOOD_SCORES.map((score) => (
          <OptionTile
            key={score}
            label={t(`common.moods.${score}`)}
            isSelected={moodScores.includes(score)}
            onToggle={() => onChange(toggleItem(moodScores, score))}
          >
            <MoodFace score={score} size={TILE_ARTWORK_SIZE} />
          </OptionTile>
        ))}
      </View>
    </FilterChip>
  );
}
