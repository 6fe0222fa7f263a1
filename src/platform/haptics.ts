import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticFeedback, Haptics } from '@/services/haptics';

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics: Haptics = {
  play(feedback) {
    // A device without a vibrator must not fail the action that the feedback accompanies.
    PLAYERS[feedback]().catch(() => undefined);
  },
};
