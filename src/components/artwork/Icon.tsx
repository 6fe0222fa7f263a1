import Ionicons from '@expo/vector-icons/Ionicons';

import { useLocale } from '@/i18n/LocaleProvider';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

export type IconName = keyof typeof Ionicons.glyphMap;

const MIRRORED_ICONS = /^(chevron|arrow)-(back|forward|undo)|^list/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'textMuted' }: IconProps) {
  const { colors } = useTheme();
  const isMirrored = useLocale().direction === 'rtl' && MIRRORED_ICONS.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
