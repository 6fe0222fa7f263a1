import type { ColorName } from '@/theme/colors';

import { Touchable } from './Touchable';
import { Icon, type IconName } from '../artwork/Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'text', disabled }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center"
      style={disabled && { opacity: 0.3 }}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}
