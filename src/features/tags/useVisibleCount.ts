import { useState } from 'react';

export const TAG_PAGE_SIZE = 40;

/** The number of tags that a list renders, and the function that adds a page to it. */
export function useVisibleCount(initialCount: number) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return { visibleCount, showMore: () => setVisibleCount(visibleCount + TAG_PAGE_SIZE) };
}
