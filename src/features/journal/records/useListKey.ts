import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** A list that is scrolled less than this many points counts as at its top. */
const TOP_DISTANCE = 24;

/**
 * FlashList keeps the first visible row in position when rows are inserted above it, which would
 * hide a new record from a user at the top of the list. `listKey` changes in that one case.
 */
export function useListKey(firstRowId: string | undefined, hasNewerRows: boolean) {
  const [isAtTop, setIsAtTop] = useState(true);
  const [previous, setPrevious] = useState({ firstRowId, hasNewerRows, listKey: 0 });

  if (firstRowId !== previous.firstRowId || hasNewerRows !== previous.hasNewerRows) {
    const isReset = isAtTop && !previous.hasNewerRows;
    setPrevious({ firstRowId, hasNewerRows, listKey: previous.listKey + (isReset ? 1 : 0) });
  }

  return {
    listKey: previous.listKey,
    handleScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsAtTop(nativeEvent.contentOffset.y < TOP_DISTANCE),
  };
}
