import { useState } from 'react';

/** Returns every id that `ids` has held since the component mounted. */
export function useSeenIds(ids: string[]): Set<string> {
  const [seenIds, setSeenIds] = useState(() => new Set(ids));
  if (ids.some((id) => !seenIds.has(id))) setSeenIds(new Set([...seenIds, ...ids]));
  return seenIds;
}
