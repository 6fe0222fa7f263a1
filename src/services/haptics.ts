export type HapticFeedback = 'selection' | 'success' | 'warning';

export interface Haptics {
  /** Never throws. */
  play(feedback: HapticFeedback): void;
}
