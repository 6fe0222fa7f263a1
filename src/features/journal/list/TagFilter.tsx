import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { QueryContent } from '@/components/QueryContent';
import { toggleItem } from '@/domain/toggleItem';
import { useTagsById, useTagsQuery } from '@/hooks/useTags';
import { useServices } from '@/services/ServicesContext';

import { FilterChip } from './FilterChip';

interface TagFilterProps {
  tagIds: string[];
  onChange: (tagIds: string[]) => void;
}

/** Offers archived tags too, because they stay on their entries. */
export function TagFilter({ tagIds, onChange }: TagFilterProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const tagsQuery = useTagsQuery();
  const selectedTags = useTagsById(tagIds);

  function toggleTag(tagId: string) {
    haptics.play('selection');
    onChange(toggleItem(tagIds, tagId));
  }

  return (
    <FilterChip
      title={t('tags.title')}
      hint={t('journal.tagFilterHint')}
      selectedLabels={selectedTags.map((tag) => tag.name)}
      onClear={() => onChange([])}
    >
      <QueryContent query={tagsQuery}>
        {(tags) => (
          <View className="flex-row flex-wrap gap-2">
            {tags.map((tag) => (
              <Chip
                key={tag.id}
                role="checkbox"
                label={tag.name}
                emoji={tag.emoji}
                isSelected={tagIds.includes(tag.id)}
                onPress={() => toggleTag(tag.id)}
              />
            ))}
          </View>
        )}
      </QueryContent>
    </FilterChip>
  );
}
