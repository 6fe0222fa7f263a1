import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { DURATION_MILLISECONDS } from '@/theme/motion';

/** Starts at 0 and animates to each new `target`. With reduced motion, `withTiming` jumps to it. */
export function useAnimatedNumber(target: number): SharedValue<number> {
  const value = useSharedValue(0);
  useEffect(() => {
    value.set(withTiming(target, { duration: DURATION_MILLISECONDS.long }));
  }, [value, target]);
  return value;
}
