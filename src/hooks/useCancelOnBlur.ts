import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/**
 * Cancels the queries named `queryName` when the screen loses focus. A reload of several pages could
 * otherwise finish after a write, and mark outdated pages as fresh.
 */
export function useCancelOnBlur(queryName: string): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(
      () => () => void queryClient.cancelQueries({ queryKey: [queryName] }),
      [queryClient, queryName],
    ),
  );
}
