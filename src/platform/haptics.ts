import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { ReportError } from '@/services/errorLog';
import type { HapticFeedback, Haptics } from '@/services/haptics';

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function createHaptics(reportError: ReportError): Haptics {
  return {
    play(feedback) {
      PLAYERS[feedback]().catch((error: unknown) => reportError(error, 'playHaptics'));
    },
  };
}
