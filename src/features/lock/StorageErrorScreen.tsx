import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/controls/Button';
import { LanguageControl } from '@/components/controls/LanguageControl';
import { AppFrame } from '@/components/layout/AppFrame';
import { ScreenScroll } from '@/components/layout/Screen';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { EmptyState } from '@/components/status/EmptyState';
import { DEFAULT_SETTINGS, type Language } from '@/domain/settings';
import { useOverlayState } from '@/hooks/useOverlayState';
import type { SessionState } from '@/session/session';
import { useSession } from '@/session/SessionProvider';

import { ResetSheet } from './ResetSheet';

type Failure = Extract<SessionState, { status: 'storageError' }>['failure'];

/** Freeing space or updating the app opens the journal, so these offer no reset. */
const RECOVERABLE_FAILURES: Failure[] = ['diskFull', 'newerVersion'];

function StorageError({
  failure,
  onChangeLanguage,
}: {
  failure: Failure;
  onChangeLanguage: (language: Language) => void;
}) {
  const { t } = useTranslation();
  const session = useSession();
  const resetSheet = useOverlayState();
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <ScreenScroll>
        <EmptyState
          illustration={failure === 'missingKey' ? 'lock' : 'warning'}
          title={t(`storage.${failure}.title`)}
          message={t(`storage.${failure}.message`)}
        >
          <Button
            label={t('common.retry')}
            icon="refresh"
            onPress={() => void session.startSession()}
          />
          {!RECOVERABLE_FAILURES.includes(failure) && (
            <Button label={t('lock.reset.title')} variant="plain" onPress={resetSheet.open} />
          )}
        </EmptyState>
        <LanguageControl onChange={onChangeLanguage} />
      </ScreenScroll>
      <ResetSheet sheet={resetSheet} message={t('storage.resetMessage')} />
    </SafeAreaView>
  );
}

/** The language setting is in the database that failed to open, so this screen has its own. */
export function StorageErrorScreen({ failure }: { failure: Failure }) {
  const [language, setLanguage] = useState(DEFAULT_SETTINGS.language);
  return (
    <AppFrame settings={{ ...DEFAULT_SETTINGS, language }}>
      <OverlayHost>
        <StorageError failure={failure} onChangeLanguage={setLanguage} />
      </OverlayHost>
    </AppFrame>
  );
}
