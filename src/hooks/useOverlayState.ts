import { useState } from 'react';

export interface OverlayState<Value = void> {
  isOpen: boolean;
  /** The last argument of `open`. It outlives `close`, so content stays during the exit animation. */
  value: Value | undefined;
  open(value: Value): void;
  close(): void;
}

export function useOverlayState<Value = void>(): OverlayState<Value> {
  const [state, setState] = useState<{ isOpen: boolean; value: Value | undefined }>({
    isOpen: false,
    value: undefined,
  });
  return {
    ...state,
    open: (value) => setState({ isOpen: true, value }),
    close: () => setState((previousState) => ({ ...previousState, isOpen: false })),
  };
}
