import { View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';

export type Tone = 'primary' | 'accent' | 'danger';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = 'primary', size = 40 }: IconBadgeProps) {
  const { colors } = useTheme();
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.34,
        backgroundColor: colors[`${tone}Soft`],
      }}
    >
      <Icon name={icon} size={size * 0.52} color={tone} />
    </View>
  );
}
