import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/**
 * Cancels the queries named `queryName` when the screen loses focus or `isVisible` turns false. A
 * reload of several pages could otherwise finish after a write, and mark outdated pages as fresh.
 */
export function useCancelOnBlur(queryName: string, isVisible = true): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      if (!isVisible) return undefined;
      return () => void queryClient.cancelQueries({ queryKey: [queryName] });
    }, [queryClient, queryName, isVisible]),
  );
}
