import { listTags } from '@/db/tags';
import type { Tag } from '@/domain/records';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Every tag, archived ones included. */
export function useTagsQuery() {
  return useDatabaseQuery(['tags'], listTags);
}

export function useTagsById(tagIds: string[]): Tag[] {
  const { data: tags = [] } = useTagsQuery();
  return tags.filter((tag) => tagIds.includes(tag.id));
}
