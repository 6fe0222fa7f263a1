import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { createRequiredContext } from '@/services/requiredContext';
import { useServices } from '@/services/ServicesContext';

import { createSession, type Session, type SessionState } from './session';

const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');
export { useSession };

export function useSessionState(): SessionState {
  return useStore(useSession().store);
}

export function SessionProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [session] = useState(() => createSession(services));

  useEffect(() => {
    void session.startSession();
    const unsubscribe = services.appState.subscribe(session.handleAppStatus);
    // Android mounts the app again in the same process when it recreates the activity.
    return () => {
      unsubscribe();
      session.closeJournal().catch((error: unknown) => services.reportError(error, 'closeJournal'));
    };
  }, [services, session]);

  return <SessionContext value={session}>{children}</SessionContext>;
}
