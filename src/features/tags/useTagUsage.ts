import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { getRecentTagUsage } from '@/db/tagUsage';
import type { TagUsage } from '@/domain/tagOrder';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useTagsQuery } from '@/hooks/useTags';

const QUERY_KEY = ['recentTagUsage'];

/** Keeps the tags and their usage cached, so that a sheet has its chips in its first render. */
export function useTagPreload(): void {
  useTagsQuery();
  useDatabaseQuery(QUERY_KEY, getRecentTagUsage);
}

/** The usage that `useTagPreload` had cached at mount, so that selecting a tag moves no chip. */
export function useInitialTagUsage(): Map<string, TagUsage> {
  const queryClient = useQueryClient();
  const [usageById] = useState(
    () => queryClient.getQueryData<Map<string, TagUsage>>(QUERY_KEY) ?? new Map<string, TagUsage>(),
  );
  return usageById;
}
