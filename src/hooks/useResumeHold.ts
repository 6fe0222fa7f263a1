import { createContext, use, useEffect } from 'react';

/** Opening the system settings resolves before the app has left the foreground. */
const SYSTEM_SCREEN_DELAY_MILLISECONDS = 2_000;

/** Unlocking opens Today, unless this set had a member when the user left the app. */
export const ResumeHoldsContext = createContext(new Set<symbol>());

/** Returns the function that releases the new hold. */
function acquireHold(holds: Set<symbol>): () => void {
  const hold = Symbol();
  holds.add(hold);
  return () => void holds.delete(hold);
}

/** While `isActive`, unlocking resumes the current screen. */
export function useResumeHold(isActive: boolean): void {
  const holds = use(ResumeHoldsContext);
  useEffect(() => (isActive ? acquireHold(holds) : undefined), [holds, isActive]);
}

/** Returns a function that runs `open`, which leaves the app, and resumes the current screen after. */
export function useSystemScreen() {
  const holds = use(ResumeHoldsContext);
  return async <Result>(open: () => Promise<Result>): Promise<Result> => {
    const releaseHold = acquireHold(holds);
    try {
      return await open();
    } finally {
      setTimeout(releaseHold, SYSTEM_SCREEN_DELAY_MILLISECONDS);
    }
  };
}
