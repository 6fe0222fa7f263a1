import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/artwork/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { AppText } from '@/components/text/AppText';
import { useIsPremium } from '@/features/premium';
import { useServices } from '@/services/ServicesContext';

export function LockBadge() {
  return (
    <View className="absolute -end-0.5 -top-0.5 h-6 w-6 items-center justify-center rounded-full bg-accentSoft">
      <Icon name="lock-closed" size={12} color="accent" />
    </View>
  );
}

interface AppearanceOptionProps {
  name: string;
  showsName?: boolean;
  isFree: boolean;
  isSelected: boolean;
  onSelect: () => void;
  /** The picture, with a corner radius of 16. */
  children: ReactNode;
}

/** A theme or an icon to choose. It has a lock badge while it needs Premium. */
export function AppearanceOption(props: AppearanceOptionProps) {
  const { name, showsName = false, isFree, isSelected, onSelect, children } = props;
  const { t } = useTranslation();
  const { haptics } = useServices();
  const needsPremium = !useIsPremium() && !isFree;

  function selectOption() {
    haptics.play('selection');
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      aria-label={needsPremium ? t('appearance.premiumOption', { name }) : name}
      aria-checked={isSelected}
      onPress={selectOption}
    >
      <View
        className={`rounded-[21px] border-2 p-[3px] ${isSelected ? 'border-primary' : 'border-transparent'}`}
      >
        {children}
        {needsPremium && <LockBadge />}
      </View>
      {showsName && (
        <AppText variant="label" color={isSelected ? 'primary' : 'text'} align="center">
          {name}
        </AppText>
      )}
    </Touchable>
  );
}
