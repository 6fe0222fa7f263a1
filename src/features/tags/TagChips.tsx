import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import type { Tag } from '@/domain/records';
import { toggleItem } from '@/lib/toggleItem';
import { useServices } from '@/services/ServicesContext';

interface TagChipsProps {
  tags: Tag[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  /** Follows the last chip. */
  children?: ReactNode;
}

export function TagChips({ tags, selectedIds, onChange, children }: TagChipsProps) {
  const { haptics } = useServices();

  function toggleTag(tagId: string) {
    haptics.play('selection');
    onChange(toggleItem(selectedIds, tagId));
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {tags.map((tag) => (
        <Chip
          key={tag.id}
          role="checkbox"
          label={tag.name}
          emoji={tag.emoji}
          isSelected={selectedIds.includes(tag.id)}
          onPress={() => toggleTag(tag.id)}
        />
      ))}
      {children}
    </View>
  );
}
