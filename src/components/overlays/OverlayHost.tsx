import { PortalHost, PortalProvider } from '@gorhom/portal';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { createRequiredContext } from '@/services/requiredContext';

/** Marks an overlay as open, and returns the function that marks it as closed. */
type RegisterOverlay = () => () => void;

const [OverlayContext, useRegisterOverlay] =
  createRequiredContext<RegisterOverlay>('OverlayContext');
export { useRegisterOverlay };

/**
 * Draws sheets and dialogs above `children`, inside the React tree, so the lock screen can cover
 * them. Their content sees the contexts above this host, not those of the screen that opened them.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [openOverlayCount, setOpenOverlayCount] = useState(0);

  const registerOverlay = useCallback(() => {
    setOpenOverlayCount((count) => count + 1);
    return () => setOpenOverlayCount((count) => count - 1);
  }, []);

  return (
    <OverlayContext value={registerOverlay}>
      <PortalProvider shouldAddRootHost={false}>
        {/* Contains the z-index of react-native-modal, so that toasts draw above a sheet. */}
        <View className="flex-1" collapsable={false}>
          <View className="flex-1" collapsable={false} aria-hidden={openOverlayCount > 0}>
            {children}
          </View>
          <PortalHost name="root" />
        </View>
      </PortalProvider>
    </OverlayContext>
  );
}
