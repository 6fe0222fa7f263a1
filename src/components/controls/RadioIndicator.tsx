import { Icon } from '../artwork/Icon';

export function RadioIndicator({ isSelected }: { isSelected: boolean }) {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isSelected ? 'primary' : 'textSubtle'}
    />
  );
}
