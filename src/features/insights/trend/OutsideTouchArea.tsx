import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createRequiredContext } from '@/services/requiredContext';

const [TouchListenersContext, useTouchListeners] =
  createRequiredContext<Set<() => void>>('TouchListenersContext');

/** Fills its parent, and reports each touch inside it to `useOutsideTouch`. */
export function OutsideTouchArea({ children }: { children: ReactNode }) {
  const [listeners] = useState(() => new Set<() => void>());

  /** The capture phase reaches every ancestor of the touched view, and false leaves it the touch. */
  function notifyListeners() {
    listeners.forEach((listener) => listener());
    return false;
  }

  return (
    <TouchListenersContext value={listeners}>
      <View className="flex-1" onStartShouldSetResponderCapture={notifyListeners}>
        {children}
      </View>
    </TouchListenersContext>
  );
}

/** Calls `onOutsideTouch` for each touch in the area outside the view that has the returned props. */
export function useOutsideTouch(onOutsideTouch: () => void): ViewProps {
  const listeners = useTouchListeners();
  const isInsideRef = useRef(false);

  useEffect(() => {
    function handleTouch() {
      isInsideRef.current = false;
      // The inner view sees the touch after the area does, in the same synchronous dispatch.
      void Promise.resolve().then(() => isInsideRef.current || onOutsideTouch());
    }
    listeners.add(handleTouch);
    return () => void listeners.delete(handleTouch);
  }, [listeners, onOutsideTouch]);

  return {
    onStartShouldSetResponderCapture() {
      isInsideRef.current = true;
      return false;
    },
  };
}
