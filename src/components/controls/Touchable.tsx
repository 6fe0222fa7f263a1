import { useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { PRESSED_SCALE } from '@/theme/motion';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every control: a button role by default, and pressed feedback. */
export function Touchable({ role = 'button', style, onPress, ...pressableProps }: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const scale = useReducedMotion() ? 1 : PRESSED_SCALE;
  return (
    <Pressable
      role={role}
      style={[style, isPressed && { opacity: 0.75, transform: [{ scale }] }]}
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...pressableProps}
    />
  );
}
