import type { HapticFeedback } from '@/services/haptics';

export function createFakeHaptics() {
  const playedFeedback: HapticFeedback[] = [];
  return { playedFeedback, play: (feedback: HapticFeedback) => void playedFeedback.push(feedback) };
}
