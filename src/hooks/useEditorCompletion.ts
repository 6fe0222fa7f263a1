import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/services/ServicesContext';

import type { DraftAutosave } from './useDraftAutosave';
import { useSingleFlight } from './useSingleFlight';

export type EditorPhase = 'editing' | 'saving' | 'finished';

/**
 * The last step of an editor. `finishAfter` runs `write` once and clears the draft after it commits.
 * `write` must be a mutation, which reports and shows its own failure; editing then continues.
 */
export function useEditorCompletion(autosave: DraftAutosave) {
  const { haptics } = useServices();
  const [phase, setPhase] = useState<EditorPhase>('editing');

  const finishAfter = useSingleFlight(async (write: () => Promise<void>) => {
    if (phase !== 'editing') return;
    Keyboard.dismiss();
    setPhase('saving');
    // After a kill between the commit and `clear`, the draft then equals the stored record, which
    // marks it as obsolete.
    await autosave.flush();
    try {
      await write();
    } catch {
      setPhase('editing');
      return;
    }
    await autosave.clear();
    haptics.play('success');
    setPhase('finished');
  });

  return { phase, finishAfter };
}
