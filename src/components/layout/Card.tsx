import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

import { Touchable } from '../controls/Touchable';

interface CardProps {
  /** Replaces the default padding. */
  className?: string;
  /** Makes the card a button, which a screen reader labels with the text inside it. */
  onPress?: () => void;
  children: ReactNode;
}

export function Card({ className = 'p-4', onPress, children }: CardProps) {
  const { colors } = useTheme();
  const viewProps = {
    className: `rounded-card border border-border bg-surface ${className}`,
    style: { boxShadow: `0 4px 14px ${colors.shadow}` },
    children,
  };
  return onPress ? <Touchable onPress={onPress} {...viewProps} /> : <View {...viewProps} />;
}
