import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

import { useJournal } from './JournalContext';

const AUTOSAVE_INTERVAL_MILLISECONDS = 5_000;

export type DraftStatus = 'idle' | 'saved' | 'failed';

export interface DraftAutosave {
  status: DraftStatus;
  /** Stops autosaving and removes the draft. Call it after a committed save or a confirmed discard. */
  clear(): Promise<void>;
}

/**
 * Stores `getDraft()` under `key` every 5 s, when the app leaves the foreground (which precedes every
 * lock), and on unmount. A null draft means "no changes". `key` must not change while mounted.
 */
export function useDraftAutosave(key: string, getDraft: () => object | null): DraftAutosave {
  const { appState } = useServices();
  const { drafts } = useJournal();
  const [status, setStatus] = useState<DraftStatus>('idle');
  const storedJsonRef = useRef<string>(undefined);
  const isClearedRef = useRef(false);

  const storeDraft = useEffectEvent(async () => {
    const draft = getDraft();
    const json = JSON.stringify(draft);
    if (isClearedRef.current || json === storedJsonRef.current) return;
    storedJsonRef.current = json;
    try {
      await (draft === null ? drafts.remove(key) : drafts.save(key, draft));
      setStatus(draft === null ? 'idle' : 'saved');
    } catch {
      storedJsonRef.current = undefined;
      setStatus('failed');
    }
  });

  useEffect(() => {
    const intervalId = setInterval(() => void storeDraft(), AUTOSAVE_INTERVAL_MILLISECONDS);
    const unsubscribe = appState.subscribe(() => void storeDraft());
    return () => {
      clearInterval(intervalId);
      unsubscribe();
      void storeDraft();
    };
  }, [appState]);

  async function clear() {
    isClearedRef.current = true;
    // The save has committed, so this must not fail it. A remaining draft is only offered again.
    await drafts.remove(key).catch(() => undefined);
  }

  return { status, clear };
}
