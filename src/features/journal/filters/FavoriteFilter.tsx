import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/artwork/Icon';
import { Touchable } from '@/components/controls/Touchable';

interface FavoriteFilterProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function FavoriteFilter({ isOn, onChange }: FavoriteFilterProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-label={t('journal.favoritesOnly')}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={`h-11 w-11 items-center justify-center rounded-full border ${
        isOn ? 'border-accent bg-accentSoft' : 'border-border bg-surface'
      }`}
    >
      <Icon name={isOn ? 'star' : 'star-outline'} size={18} color={isOn ? 'accent' : 'text'} />
    </Touchable>
  );
}
