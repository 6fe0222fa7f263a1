import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenScroll } from './Screen';
import { useToastClearance } from '../overlays/toastPosition';
import { FooterFontScale } from '../text/FontScaleLimit';

interface ScreenScrollWithFooterProps {
  /** Stays in reach while `children` scroll. */
  footer: ReactNode;
  children: ReactNode;
}

export function ScreenScrollWithFooter({ footer, children }: ScreenScrollWithFooterProps) {
  const handleFooterLayout = useToastClearance(useSafeAreaInsets().bottom);
  return (
    <>
      <ScreenScroll>{children}</ScreenScroll>
      <View className="gap-2 px-5 pb-3 pt-2" onLayout={handleFooterLayout}>
        <FooterFontScale>{footer}</FooterFontScale>
      </View>
    </>
  );
}
