import { createContext, use } from 'react';

/** True around the screens that someone without the passcode sees, while the icon is the disguise. */
export const DisguiseContext = createContext(false);

/** A disguised screen has no name, mark or sky, and no word about a journal. */
export function useIsDisguised(): boolean {
  return use(DisguiseContext);
}
