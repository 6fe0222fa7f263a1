import { useEffect, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { HideableView } from '@/components/layout/HideableView';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { dismissToasts } from '@/components/overlays/toast';
import { IsLockedContext, useIsLocked } from '@/hooks/JournalContext';
import { useAppStatus } from '@/hooks/useAppStatus';
import { useSettings } from '@/hooks/useSettings';
import { useServices } from '@/services/ServicesContext';
import { useSession } from '@/session/SessionProvider';

import { AppSwitcherCover } from './AppSwitcherCover';
import { DisguiseContext } from './DisguiseContext';
import { ShowPromptContext, usePromptState } from './keypadPrompt';
import { LockScreen } from './LockScreen';
import { UnlockNoticeSheet } from './UnlockNoticeSheet';

/** Keeps `children` mounted under the lock screen, so an open editor resumes with its state. */
export function LockGate({ children }: { children: ReactNode }) {
  const { appIcons, appShell, reportError } = useServices();
  const session = useSession();
  const isLocked = useIsLocked();
  const isActive = useAppStatus() === 'active';
  const settings = useSettings();
  const { prompt, showPrompt } = usePromptState();
  // After a refund, the launcher keeps the disguise until the next unlock.
  const isDisguised = [settings.iconId, appIcons.getActiveIconId()].includes('disguise');

  useEffect(() => session.applySettings(settings), [session, settings]);

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    dismissToasts();
    appShell
      .dismissSystemSheets()
      .catch((error: unknown) => reportError(error, 'dismissSystemSheets'));
  }, [appShell, isLocked, reportError]);

  return (
    <ShowPromptContext value={showPrompt}>
      <HideableView isHidden={isLocked || prompt !== null}>
        <OverlayHost>
          {children}
          <UnlockNoticeSheet />
        </OverlayHost>
      </HideableView>
      {prompt && (
        <View key={prompt.id} className="absolute inset-0">
          {prompt.element}
        </View>
      )}
      <DisguiseContext value={isDisguised}>
        <AppSwitcherCover isVisible={!isActive && !isLocked} />
        {isLocked && (
          <View className="absolute inset-0">
            {/* The lock screen itself is never hidden. */}
            <IsLockedContext value={false}>
              <LockScreen />
            </IsLockedContext>
          </View>
        )}
      </DisguiseContext>
    </ShowPromptContext>
  );
}
