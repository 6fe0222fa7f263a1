import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Touchable } from './Touchable';
import { Icon, type IconName } from '../artwork/Icon';
import { AppText } from '../text/AppText';

interface ChipProps {
  label: string;
  onPress: () => void;
  emoji?: string | null;
  icon?: IconName;
  endIcon?: IconName;
  isSelected?: boolean;
  role?: 'button' | 'checkbox';
}

export function Chip({
  label,
  onPress,
  emoji,
  icon,
  endIcon,
  isSelected = false,
  role = 'button',
}: ChipProps) {
  const lineCount = useHasLargeText() ? 2 : 1;
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'checkbox' ? isSelected : undefined}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${
        isSelected ? 'border-primary bg-primarySoft' : 'border-border bg-surface'
      }`}
    >
      {emoji ? <AppText variant="label">{emoji}</AppText> : null}
      {icon && <Icon name={icon} size={17} color={color} />}
      <AppText variant="label" color={color} numberOfLines={lineCount} className="shrink">
        {label}
      </AppText>
      {endIcon && <Icon name={endIcon} size={15} color={color} />}
    </Touchable>
  );
}
