import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/status/QueryContent';
import { TagChips } from '@/features/tags';
import { useTagsById, useTagsQuery } from '@/hooks/useTags';

import { FilterChip } from './FilterChip';

interface TagFilterProps {
  tagIds: string[];
  onChange: (tagIds: string[]) => void;
}

/** Offers archived tags too, because they stay on their records. */
export function TagFilter({ tagIds, onChange }: TagFilterProps) {
  const { t } = useTranslation();
  const tagsQuery = useTagsQuery();
  const { isSuccess } = tagsQuery;
  const selectedTags = useTagsById(tagIds);

  // A tag that was merged or deleted would filter out every record with no chip to show why.
  useEffect(() => {
    if (isSuccess && selectedTags.length < tagIds.length)
      onChange(selectedTags.map((tag) => tag.id));
  }, [isSuccess, selectedTags, tagIds, onChange]);

  return (
    <FilterChip
      title={t('tags.title')}
      hint={t('journal.tagFilterHint')}
      selectedLabels={selectedTags.map((tag) => tag.name)}
      onClear={() => onChange([])}
    >
      <QueryContent query={tagsQuery}>
        {(tags) => <TagChips tags={tags} selectedIds={tagIds} onChange={onChange} />}
      </QueryContent>
    </FilterChip>
  );
}
