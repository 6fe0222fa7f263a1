import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '@/services/ServicesContext';

import type { DraftAutosave } from './useDraftAutosave';
import { useSingleFlight } from './useSingleFlight';

/**
 * The last step of an editor. `finishAfter` runs `write` once and clears the draft after it commits.
 * `write` must report its own failure, after which the phase returns to editing.
 */
export function useEditorCompletion(autosave: DraftAutosave) {
  const { haptics } = useServices();
  const [phase, setPhase] = useState<'editing' | 'saving' | 'finished'>('editing');

  const finishAfter = useSingleFlight(async (write: () => Promise<void>) => {
    if (phase !== 'editing') return;
    Keyboard.dismiss();
    setPhase('saving');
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
