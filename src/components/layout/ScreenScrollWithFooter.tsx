import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenScroll } from './Screen';

interface ScreenScrollWithFooterProps {
  /** Stays in reach while `children` scroll. */
  footer: ReactNode;
  children: ReactNode;
}

export function ScreenScrollWithFooter({ footer, children }: ScreenScrollWithFooterProps) {
  return (
    <>
      <ScreenScroll>{children}</ScreenScroll>
      <View className="gap-2 px-5 pb-3 pt-2">{footer}</View>
    </>
  );
}
