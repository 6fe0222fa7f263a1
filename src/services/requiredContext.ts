import { createContext, use, type Context } from 'react';

/** Returns a context and a hook that throws when no provider is above the calling component. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = use(context);
    if (value === null) throw new Error(`${name} has no provider above this component.`);
    return value;
  }

  return [context, useRequiredContext];
}
