import { useWindowDimensions } from 'react-native';

import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

/** At this font scale two texts no longer share a row without breaking words, so they are stacked. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > FIXED_CONTROL_FONT_SCALE;
}
