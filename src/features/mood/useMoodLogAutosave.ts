import { useEffect, useState } from 'react';
import { createStore } from 'zustand';

import type { RecordReference } from '@/db/deletion';
import { hasLongNote, saveMoodLogOrEntry } from '@/db/moodNotes';
import type { MoodLog } from '@/domain/records';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useServices } from '@/services/ServicesContext';

const TYPING_PAUSE_MILLISECONDS = 300;

interface AutosaveState {
  /** What the sheet shows. */
  moodLog: MoodLog;
  /** What the database holds. */
  storedLog: MoodLog;
  hasFailed: boolean;
}

export type MoodLogAutosave = ReturnType<typeof createAutosave>;

export function getSaveStatus({ moodLog, storedLog, hasFailed }: AutosaveState) {
  if (hasFailed) return 'failed';
  if (moodLog !== storedLog) return 'saving';
  return hasLongNote(moodLog) ? 'savedAsEntry' : 'saved';
}

/** `save` must report its own failure. */
function createAutosave(
  initialLog: MoodLog,
  entryId: string,
  save: (variables: { moodLog: MoodLog; entryId: string }) => Promise<void>,
) {
  const store = createStore<AutosaveState>(() => ({
    moodLog: initialLog,
    storedLog: initialLog,
    hasFailed: false,
  }));
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  /** Stores the pending changes, and resolves to whether the database holds them. */
  async function flush(): Promise<boolean> {
    clearTimeout(timeoutId);
    const { moodLog, storedLog } = store.getState();
    if (isStopped || moodLog === storedLog) return true;
    try {
      await save({ moodLog, entryId });
      store.setState({ storedLog: moodLog, hasFailed: false });
      return true;
    } catch {
      store.setState({ hasFailed: true });
      return false;
    }
  }

  function applyChanges(changes: Partial<MoodLog>): void {
    store.setState(({ moodLog }) => ({ moodLog: { ...moodLog, ...changes } }));
  }

  return {
    store,
    flush,
    changeFields(changes: Partial<MoodLog>): void {
      applyChanges(changes);
      void flush();
    },
    changeNote(note: string): void {
      applyChanges({ note });
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => void flush(), TYPING_PAUSE_MILLISECONDS);
    },
    /** Saving restores a deleted log, so nothing may be saved after a delete or a discard. */
    stop(): void {
      isStopped = true;
    },
    getStoredRecord(): RecordReference {
      return hasLongNote(store.getState().storedLog)
        ? { type: 'entry', id: entryId }
        : { type: 'moodLog', id: initialLog.id };
    },
  };
}

/** Stores each change to `initialLog` at once, and the note when typing pauses or the user leaves. */
export function useMoodLogAutosave(initialLog: MoodLog): MoodLogAutosave {
  const { appState, cryptography } = useServices();
  const { mutateAsync } = useDatabaseMutation(saveMoodLogOrEntry);
  const [autosave] = useState(() =>
    createAutosave(initialLog, cryptography.createUuid(), mutateAsync),
  );

  useEffect(() => appState.subscribe(() => void autosave.flush()), [appState, autosave]);

  return autosave;
}
