import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useLocale } from '@/i18n/LocaleProvider';
import { DURATION_MILLISECONDS } from '@/theme/motion';

import { Icon } from '../artwork/Icon';

const THUMB_TRAVEL = 18;

/**
 * Draws a switch: off is an empty track with a hollow thumb, on is filled and has a check mark. The
 * row around it is the control, so the whole row is the touch target.
 */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const onOffset = useLocale().direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? onOffset : 0, { duration: DURATION_MILLISECONDS.short }) },
    ],
  }));

  return (
    <View
      className={`h-7 w-[46px] flex-row items-center rounded-full px-[3px] ${
        isOn ? 'bg-primary' : 'bg-border'
      }`}
    >
      <Animated.View style={thumbStyle}>
        <View
          className={`h-[22px] w-[22px] items-center justify-center rounded-full border-[1.5px] ${
            isOn ? 'border-onPrimary bg-onPrimary' : 'border-textSubtle bg-surface'
          }`}
        >
          {isOn && <Icon name="checkmark" size={14} color="primary" />}
        </View>
      </Animated.View>
    </View>
  );
}
