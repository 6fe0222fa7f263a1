import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '@/components/controls/Button';
import { LanguageControl } from '@/components/controls/LanguageControl';
import { AppFrame } from '@/components/layout/AppFrame';
import { ScreenScroll } from '@/components/layout/Screen';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { Sheet } from '@/components/overlays/Sheet';
import { EmptyState } from '@/components/status/EmptyState';
import { AppText } from '@/components/text/AppText';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useServices } from '@/services/ServicesContext';
import type { SessionState } from '@/session/session';
import { useSession } from '@/session/SessionProvider';

import { DisguiseContext, useIsDisguised } from './DisguiseContext';
import { ResetForm } from './ResetForm';

type Failure = Extract<SessionState, { status: 'storageError' }>['failure'];

/** Any other failure can pass with the journal intact, so it offers no reset. */
const PERMANENT_FAILURES: Failure[] = ['missingKey', 'corrupt', 'damagedSettings'];

function getResetMessageKey(failure: Failure, isDisguised: boolean) {
  if (failure === 'damagedSettings') return 'storage.damagedSettings.resetMessage';
  return isDisguised ? 'storage.disguised.resetMessage' : 'storage.resetMessage';
}

function StorageError({ failure }: { failure: Failure }) {
  const { t } = useTranslation();
  const session = useSession();
  const isDisguised = useIsDisguised();
  const resetSheet = useOverlayState();
  const retry = failure === 'resetFailed' ? session.eraseAllData : session.startSession;

  const actions = (
    <>
      {failure === 'damagedSettings' ? (
        <Button
          label={t('storage.openWithDefaults')}
          onPress={() => void session.startWithDefaultSettings()}
        />
      ) : (
        <Button label={t('common.retry')} icon="refresh" onPress={() => void retry()} />
      )}
      {PERMANENT_FAILURES.includes(failure) && (
        <Button label={t('lock.reset.title')} variant="plain" onPress={resetSheet.open} />
      )}
    </>
  );

  return (
    <SafeAreaView style={{ flex: 1 }}>
      <ScreenScroll>
        {isDisguised ? (
          <View className="grow items-center justify-center gap-3 px-4">
            <AppText align="center">{t(`storage.disguised.${failure}`)}</AppText>
            {actions}
          </View>
        ) : (
          <EmptyState
            illustration={failure === 'missingKey' ? 'lock' : 'warning'}
            title={t(`storage.${failure}.title`)}
            message={t(`storage.${failure}.message`)}
          >
            {actions}
          </EmptyState>
        )}
        <LanguageControl onChange={session.setLanguage} />
      </ScreenScroll>
      <Sheet isOpen={resetSheet.isOpen} onClose={resetSheet.close}>
        <ResetForm
          message={t(getResetMessageKey(failure, isDisguised))}
          onCancel={resetSheet.close}
        />
      </Sheet>
    </SafeAreaView>
  );
}

/** The settings are in the database that failed to open, so the session and the launcher stand in. */
export function StorageErrorScreen({ failure }: { failure: Failure }) {
  const { appIcons } = useServices();
  const language = useStore(useSession().languageStore);
  return (
    <AppFrame settings={{ ...DEFAULT_SETTINGS, language }}>
      <DisguiseContext value={appIcons.getActiveIconId() === 'disguise'}>
        <OverlayHost>
          <StorageError failure={failure} />
        </OverlayHost>
      </DisguiseContext>
    </AppFrame>
  );
}
