import { useRef, type ComponentPropsWithRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Enough for a day's heading and its first record. */
const REVEALED_HEIGHT = 170;

/** Scrolls the top of the selected day's records into view, where the month's grid fills the screen. */
export function useRecordsReveal() {
  const scrollRef = useRef<ScrollView>(null);
  const metricsRef = useRef({ viewportHeight: 0, scrollOffset: 0, recordsOffset: 0 });
  const isMotionReduced = useReducedMotion();

  function revealRecords() {
    const { viewportHeight, scrollOffset, recordsOffset } = metricsRef.current;
    const y = recordsOffset + REVEALED_HEIGHT - viewportHeight;
    if (y > scrollOffset) scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  function handleRecordsLayout({ nativeEvent }: LayoutChangeEvent) {
    metricsRef.current.recordsOffset = nativeEvent.layout.y;
  }

  const scrollProps: ComponentPropsWithRef<typeof ScrollView> = {
    ref: scrollRef,
    scrollEventThrottle: 32,
    onLayout({ nativeEvent }) {
      metricsRef.current.viewportHeight = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      metricsRef.current.scrollOffset = nativeEvent.contentOffset.y;
    },
  };

  return { scrollProps, handleRecordsLayout, revealRecords };
}
