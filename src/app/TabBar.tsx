import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/artwork/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { useToastClearance } from '@/components/overlays/toastPosition';
import { AppText } from '@/components/text/AppText';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

const TABS = [
  { name: 'Today', icon: 'moon' },
  { name: 'Journal', icon: 'book' },
  { name: 'Insights', icon: 'stats-chart' },
  { name: 'Settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const handleLayout = useToastClearance();
  return (
    <View
      role="tablist"
      onLayout={handleLayout}
      className="flex-row border-t border-border bg-surface pt-1.5"
      style={{ paddingBottom: Math.max(insets.bottom - 6, 6) }}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routeNames[state.index] === name;
        const color = isSelected ? 'primary' : 'textSubtle';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`common.tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center"
          >
            <View
              className={`h-8 w-[58px] items-center justify-center overflow-hidden rounded-field ${
                isSelected ? 'bg-primarySoft' : 'bg-transparent'
              }`}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
            </View>
            <AppText
              variant="caption"
              font={isSelected ? 'sansSemibold' : 'sans'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
            >
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
