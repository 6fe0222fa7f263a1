import { useWindowDimensions } from 'react-native';

/** Below this window height, full-size artwork and keys do not fit without scrolling. */
const MIN_REGULAR_HEIGHT = 760;

export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
