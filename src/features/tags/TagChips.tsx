import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MoodScore, Tag, TagKind } from '@/domain/records';
import { sortTags } from '@/domain/tagOrder';
import { toggleItem } from '@/lib/toggleItem';
import { useServices } from '@/services/ServicesContext';

import { TagChipGroup } from './TagChipGroup';
import { useTagSearch } from './useTagSearch';
import { useInitialTagUsage } from './useTagUsage';

const INITIAL_COUNTS = { feeling: 6, activity: 10 };

interface TagChipsProps {
  tags: Tag[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  /** Puts the feelings that fit it first. */
  score?: MoodScore | null;
  /** The catalog section that titles each kind. */
  titles?: 'kinds' | 'questions';
  /** Follows the last activity. */
  children?: ReactNode;
}

/** Feelings and activities as two folded groups of chips, the most used first. */
export function TagChips(props: TagChipsProps) {
  const { tags, selectedIds, onChange, score = null, titles = 'kinds', children } = props;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const sortedTags = sortTags(tags, useInitialTagUsage(), score);
  const { searchField, matchingTags } = useTagSearch(sortedTags);

  function toggleTag(tagId: string) {
    haptics.play('selection');
    onChange(toggleItem(selectedIds, tagId));
  }

  function getGroupProps(kind: TagKind) {
    return {
      title: t(`tags.${titles}.${kind}`),
      tags: matchingTags.filter((tag) => tag.kind === kind),
      initialCount: INITIAL_COUNTS[kind],
      selectedIds,
      onToggle: toggleTag,
    };
  }

  return (
    <View className="gap-3">
      {searchField}
      <TagChipGroup {...getGroupProps('feeling')} />
      <TagChipGroup {...getGroupProps('activity')}>{children}</TagChipGroup>
    </View>
  );
}
