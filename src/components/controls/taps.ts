/** Android's double-tap timeout. */
export const DOUBLE_TAP_MILLISECONDS = 300;

/** Less than half of a touch target, so a quick tap on a neighbouring control still counts. */
const DOUBLE_TAP_DISTANCE = 20;

export interface Tap {
  controlId: string;
  timestamp: number;
  pageX: number;
  pageY: number;
}

let lastTap: Tap | undefined;

export function getLastTap(): Tap | undefined {
  return lastTap;
}

/** Whether `tap` is the second half of a double tap, on a control that replaced the first one. */
function isStrayTap(tap: Tap, previousTap: Tap): boolean {
  return (
    tap.controlId !== previousTap.controlId &&
    tap.timestamp - previousTap.timestamp < DOUBLE_TAP_MILLISECONDS &&
    Math.hypot(tap.pageX - previousTap.pageX, tap.pageY - previousTap.pageY) < DOUBLE_TAP_DISTANCE
  );
}

/** Records `tap`, and returns false when its control must ignore it. */
export function acceptTap(tap: Tap): boolean {
  if (lastTap && isStrayTap(tap, lastTap)) return false;
  lastTap = tap;
  return true;
}
