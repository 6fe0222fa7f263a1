import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useLocale } from '@/i18n/LocaleProvider';
import { DURATION_MILLISECONDS } from '@/theme/motion';

const THUMB_TRAVEL = 18;

/** Draws a switch. The row around it is the control, so the whole row is the touch target. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const onOffset = useLocale().direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? onOffset : 0, { duration: DURATION_MILLISECONDS.short }) },
    ],
  }));

  return (
    <View
      className={`h-7 w-[46px] flex-row items-center rounded-full border-2 px-0.5 ${
        isOn ? 'border-primary bg-primary' : 'border-border bg-surfaceMuted'
      }`}
    >
      <Animated.View style={thumbStyle}>
        <View className={`h-5 w-5 rounded-full ${isOn ? 'bg-onPrimary' : 'bg-textSubtle'}`} />
      </Animated.View>
    </View>
  );
}
