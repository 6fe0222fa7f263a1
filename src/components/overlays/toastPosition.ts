import { useEffect, useId } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { getLastTap } from '../controls/taps';

const TOAST_GAP = 8;

/** The height of a toast with two lines of text. */
const TOAST_HEIGHT = 72;

/** How far a control can extend above and below the point at which it was tapped. */
const CONTROL_EXTENT = 40;

interface Footer {
  id: string;
  /** The distance from the bottom of the window to the top of the footer. */
  clearance: number;
}

/** `footers` are in order of their last layout, so the last one is in front. */
const usePositionStore = create<{ footers: Footer[]; tapPageY?: number }>(() => ({ footers: [] }));

function removeFooter(id: string): void {
  usePositionStore.setState(({ footers }) => ({
    footers: footers.filter((footer) => footer.id !== id),
  }));
}

/**
 * Returns the `onLayout` handler of a footer that toasts must stay above. `bottomGap` is the
 * distance from the bottom of the window to the bottom of the footer.
 */
export function useToastClearance(bottomGap = 0): (event: LayoutChangeEvent) => void {
  const id = useId();
  useEffect(() => () => removeFooter(id), [id]);

  return ({ nativeEvent }) => {
    const clearance = nativeEvent.layout.height + bottomGap;
    removeFooter(id);
    usePositionStore.setState(({ footers }) => ({ footers: [...footers, { id, clearance }] }));
  };
}

/** Keeps the next toast off the control that was tapped last. */
export function avoidLastTap(): void {
  usePositionStore.setState({ tapPageY: getLastTap()?.pageY });
}

/** The distance from the bottom of the window to the bottom of a toast. */
export function useToastOffset(): number {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState((state) => state.height);
  const { footers, tapPageY } = usePositionStore();

  const clearance = Math.max(footers.at(-1)?.clearance ?? 0, insets.bottom);
  const offset = keyboardHeight + clearance + TOAST_GAP;
  if (tapPageY === undefined) return offset;
  const tapOffset = windowHeight - tapPageY;
  const isTapCovered = tapOffset > offset && tapOffset - CONTROL_EXTENT < offset + TOAST_HEIGHT;
  return isTapCovered ? tapOffset + CONTROL_EXTENT : offset;
}
