import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconBadge } from '@/components/artwork/IconBadge';
import { MoodFace } from '@/components/artwork/MoodFace';
import type { RecordType } from '@/domain/dayRecords';
import { toggleItem } from '@/lib/toggleItem';

import { FilterChip } from './FilterChip';
import { OptionTile, TILE_ARTWORK_SIZE } from './OptionTile';

const OPTIONS = [
  { type: 'entry', artwork: <IconBadge icon="book" size={TILE_ARTWORK_SIZE} /> },
  { type: 'moodLog', artwork: <MoodFace score={4} size={TILE_ARTWORK_SIZE} /> },
  {
    type: 'gratitudeNote',
    artwork: <IconBadge icon="heart" tone="accent" size={TILE_ARTWORK_SIZE} />,
  },
] as const;

interface TypeFilterProps {
  types: RecordType[];
  onChange: (types: RecordType[]) => void;
}

export function TypeFilter({ types, onChange }: TypeFilterProps) {
  const { t } = useTranslation();
  return (
    <FilterChip
      title={t('journal.typeFilter')}
      hint={t('journal.typeFilterHint')}
      selectedLabels={types.map((type) => t(`journal.types.${type}`))}
      onClear={() => onChange([])}
    >
      <View className="flex-row gap-1.5">
        {OPTIONS.map(({ type, artwork }) => (
          <OptionTile
            key={type}
            label={t(`journal.types.${type}`)}
            isSelected={types.includes(type)}
            onToggle={() => onChange(toggleItem(types, type))}
          >
            {artwork}
          </OptionTile>
        ))}
      </View>
    </FilterChip>
  );
}
