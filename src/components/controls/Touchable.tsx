import { useId, useState } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { PRESSED_SCALE } from '@/theme/motion';

import { acceptTap } from './taps';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/**
 * The base of every control: a button role by default, and pressed feedback. It ignores the second
 * half of a double tap that began on another control in the same position.
 */
export function Touchable({ role = 'button', style, onPress, ...pressableProps }: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const scale = useReducedMotion() ? 1 : PRESSED_SCALE;
  // A recycled list row, or a button that serves several steps, changes only its label.
  const controlId = `${useId()} ${pressableProps['aria-label'] ?? ''}`;

  function handlePress(event?: GestureResponderEvent) {
    // A screen reader or a keyboard presses without a position.
    if (!event?.nativeEvent.pageY) return onPress();
    const { pageX, pageY } = event.nativeEvent;
    if (acceptTap({ controlId, timestamp: event.timeStamp, pageX, pageY })) onPress();
  }

  return (
    <Pressable
      role={role}
      style={[style, isPressed && { opacity: 0.75, transform: [{ scale }] }]}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...pressableProps}
    />
  );
}
