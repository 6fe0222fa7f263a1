import { QueryClientProvider } from '@tanstack/react-query';
import { useDeferredValue, useState } from 'react';

import { AppFrame } from '@/components/layout/AppFrame';
import { ToastHost } from '@/components/overlays/toast';
import { useAppIconSync } from '@/features/appearance';
import { useAutomaticBackup } from '@/features/backup';
import { useExpiredRecordPurge } from '@/features/deleted';
import { LockGate } from '@/features/lock';
import { ReminderProvider } from '@/features/reminders';
import { useStarterTagSync } from '@/features/tags';
import { useWidgetSync } from '@/features/widgets';
import { IsLockedContext, JournalContext, useIsLocked } from '@/hooks/JournalContext';
import { useSettings } from '@/hooks/useSettings';
import { useServices } from '@/services/ServicesContext';
import type { JournalStorage } from '@/session/journalStorage';

import { ErrorBoundary } from './ErrorBoundary';
import { createQueryClient } from './queryClient';
import { RootNavigator } from './RootNavigator';
import { useStorageCleanup } from './useStorageCleanup';

/** Keeps storage and the device in step with the journal. It stays mounted while the app is locked. */
function BackgroundTasks() {
  useStorageCleanup();
  useExpiredRecordPurge();
  useStarterTagSync();
  useWidgetSync();
  useAppIconSync();
  useAutomaticBackup();
  return null;
}

/** At launch the lock screen is committed alone. The navigator follows in an interruptible render. */
function DeferredNavigator() {
  const isMounted = useDeferredValue(true, !useIsLocked());
  return isMounted ? <RootNavigator /> : null;
}

function JournalFrame() {
  const { reportError } = useServices();
  return (
    <AppFrame settings={useSettings()}>
      <BackgroundTasks />
      <ReminderProvider>
        <LockGate>
          <ErrorBoundary reportError={reportError}>
            <DeferredNavigator />
          </ErrorBoundary>
          <ToastHost />
        </LockGate>
      </ReminderProvider>
    </AppFrame>
  );
}

export function JournalApp({ journal, isLocked }: { journal: JournalStorage; isLocked: boolean }) {
  const { reportError } = useServices();
  const [queryClient] = useState(() => createQueryClient(reportError));
  return (
    <JournalContext value={journal}>
      <IsLockedContext value={isLocked}>
        <QueryClientProvider client={queryClient}>
          <JournalFrame />
        </QueryClientProvider>
      </IsLockedContext>
    </JournalContext>
  );
}
