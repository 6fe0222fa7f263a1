import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import type { DraftStore } from '@/db/drafts';
import type { ReportError } from '@/services/errorLog';
import { useServices } from '@/services/ServicesContext';

import { useJournal } from './JournalContext';

const AUTOSAVE_INTERVAL_MILLISECONDS = 5_000;

/** `saved` holds only while the stored draft equals the editor's content. */
export type DraftStatus = 'idle' | 'saved' | 'failed';

export interface DraftAutosave {
  /** A store, so that a change of status renders only the indicator. */
  statusStore: StoreApi<DraftStatus>;
  /** Stores the draft if it changed. It reports a failure and resolves. */
  flush(): Promise<void>;
  /** Stops autosaving and removes the draft. Call it after a committed save or a confirmed discard. */
  clear(): Promise<void>;
}

interface DraftSource<State> {
  key: string;
  store: StoreApi<State>;
  /** Returns null when `state` has no unsaved changes. */
  selectDraft: (state: State) => object | null;
}

function createDraftAutosave<State>(
  { key, store, selectDraft }: DraftSource<State>,
  drafts: DraftStore,
  reportError: ReportError,
): DraftAutosave {
  const statusStore = createStore<DraftStatus>(() => 'idle');
  let flushedState: State | undefined = store.getState();
  let isCleared = false;

  store.subscribe(() => {
    if (statusStore.getState() === 'saved') statusStore.setState('idle');
  });

  return {
    statusStore,

    async flush() {
      const state = store.getState();
      if (isCleared || state === flushedState) return;
      flushedState = state;
      const draft = selectDraft(state);
      try {
        await (draft === null ? drafts.remove(key) : drafts.save(key, draft));
        statusStore.setState(draft !== null && state === store.getState() ? 'saved' : 'idle');
      } catch (error) {
        reportError(error, 'saveDraft');
        flushedState = undefined;
        statusStore.setState('failed');
      }
    },

    clear() {
      isCleared = true;
      return drafts.removeObsolete(key);
    },
  };
}

/**
 * Stores the draft of `source` every 5 s, when the app leaves the foreground (which precedes every
 * lock), and on unmount. Only the `source` of the first render is used.
 */
export function useDraftAutosave<State>(source: DraftSource<State>): DraftAutosave {
  const { appState, reportError } = useServices();
  const { drafts } = useJournal();
  const [autosave] = useState(() => createDraftAutosave(source, drafts, reportError));

  useEffect(() => {
    const flushDraft = () => void autosave.flush();
    const intervalId = setInterval(flushDraft, AUTOSAVE_INTERVAL_MILLISECONDS);
    const unsubscribe = appState.subscribe(flushDraft);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
      flushDraft();
    };
  }, [appState, autosave]);

  return autosave;
}
