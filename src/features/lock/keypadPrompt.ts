import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useIsLocked } from '@/hooks/JournalContext';
import { createRequiredContext } from '@/services/requiredContext';

export type PromptResult = 'completed' | 'cancelled' | 'forgotPasscode';

export interface PromptProps {
  onClose: (result: PromptResult) => void;
}

/** Shows a full-screen keypad above the app, and resolves when it closes. */
type ShowPrompt = (renderPrompt: (props: PromptProps) => ReactNode) => Promise<PromptResult>;

export const [ShowPromptContext, useShowPrompt] =
  createRequiredContext<ShowPrompt>('ShowPromptContext');

interface Prompt {
  id: number;
  element: ReactNode;
  resolve: (result: PromptResult) => void;
}

let lastPromptId = 0;

/** Holds at most one prompt. A lock or a newer prompt cancels it, so an unlock never resumes past it. */
export function usePromptState(): { prompt: Prompt | null; showPrompt: ShowPrompt } {
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  if (useIsLocked() && prompt) setPrompt(null);

  // A promise keeps its first result, so this affects only a prompt that did not close itself.
  useEffect(() => () => prompt?.resolve('cancelled'), [prompt]);

  const showPrompt = useCallback<ShowPrompt>(
    (renderPrompt) =>
      new Promise((resolve) => {
        const id = (lastPromptId += 1);
        function closePrompt(result: PromptResult) {
          resolve(result);
          setPrompt((openPrompt) => (openPrompt?.id === id ? null : openPrompt));
        }
        Keyboard.dismiss();
        setPrompt({ id, resolve, element: renderPrompt({ onClose: closePrompt }) });
      }),
    [],
  );

  return { prompt, showPrompt };
}
