import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/artwork/Icon';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { SectionLabel } from '@/components/layout/SettingsRow';
import { COLOR_SCHEME_SETTINGS, type ColorSchemeSetting } from '@/domain/settings';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

const ICONS: Record<ColorSchemeSetting, IconName> = {
  system: 'phone-portrait',
  light: 'sunny',
  dark: 'moon',
};

export function ColorSchemePicker() {
  const { t } = useTranslation();
  const { colorScheme } = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  return (
    <View className="gap-2">
      <SectionLabel title={t('appearance.colorScheme')} />
      <SegmentedControl
        segments={COLOR_SCHEME_SETTINGS.map((value) => ({
          value,
          icon: ICONS[value],
          label: t(`appearance.colorSchemes.${value}`),
        }))}
        value={colorScheme}
        onChange={(value) => updateSettings({ colorScheme: value })}
      />
    </View>
  );
}
