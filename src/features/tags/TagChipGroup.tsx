import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { AppText } from '@/components/text/AppText';
import type { Tag } from '@/domain/records';

import { useSeenIds } from './useSeenIds';
import { useVisibleCount } from './useVisibleCount';

interface TagChipGroupProps {
  title: string;
  tags: Tag[];
  /** How many of `tags` are shown before More is pressed. */
  initialCount: number;
  selectedIds: string[];
  onToggle: (tagId: string) => void;
  /** Follows the last chip. */
  children?: ReactNode;
}

/** The first few `tags`, and any other that is or was selected, so a tap never hides its chip. */
export function TagChipGroup(props: TagChipGroupProps) {
  const { title, tags, initialCount, selectedIds, onToggle, children } = props;
  const { t } = useTranslation();
  const { visibleCount, showMore } = useVisibleCount(initialCount);
  const seenIds = useSeenIds(selectedIds);
  const visibleTags = tags.filter((tag, index) => index < visibleCount || seenIds.has(tag.id));
  if (tags.length === 0 && !children) return null;

  return (
    <View className="gap-2">
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <View className="flex-row flex-wrap gap-2">
        {visibleTags.map((tag) => (
          <Chip
            key={tag.id}
            role="checkbox"
            label={tag.name}
            emoji={tag.emoji}
            isSelected={selectedIds.includes(tag.id)}
            onPress={() => onToggle(tag.id)}
          />
        ))}
        {visibleTags.length < tags.length && (
          <Chip label={t('tags.more')} endIcon="chevron-down" onPress={showMore} />
        )}
        {children}
      </View>
    </View>
  );
}
