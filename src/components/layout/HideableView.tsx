import { useEffect, useRef, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useAppStatus } from '@/hooks/useAppStatus';
import { useServices } from '@/services/ServicesContext';

// `display: 'none'` would discard the layout, and with it every scroll position.
const HIDDEN_STYLE: ViewStyle = { opacity: 0, pointerEvents: 'none' };

/** Hides `children` from sight, touch, screen readers and hardware keyboards, and keeps their layout. */
export function HideableView({ isHidden, children }: { isHidden: boolean; children: ReactNode }) {
  const { appShell, reportError } = useServices();
  const viewRef = useRef<View>(null);
  // Android mounts no view and delivers no key while the app is paused.
  const isActive = useAppStatus() === 'active';

  useEffect(() => {
    if (!isActive || !viewRef.current) return;
    appShell
      .setFocusBlocked(viewRef.current, isHidden)
      .catch((error: unknown) => reportError(error, 'setFocusBlocked'));
  }, [appShell, isActive, isHidden, reportError]);

  return (
    <View
      ref={viewRef}
      aria-hidden={isHidden}
      collapsable={false}
      style={[{ flex: 1 }, isHidden && HIDDEN_STYLE]}
    >
      {children}
    </View>
  );
}
