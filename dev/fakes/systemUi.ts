import type { AppStatus } from '@/services/appState';

const DIALOG_DURATION_MILLISECONDS = 150;

export interface ScriptedAppState {
  setStatus(status: AppStatus): void;
}

/** A permission dialog, an alert or a payment sheet pauses the app until the user answers it. */
export async function showSystemDialog(
  appState: ScriptedAppState,
  durationMilliseconds = DIALOG_DURATION_MILLISECONDS,
): Promise<void> {
  appState.setStatus('inactive');
  await new Promise((resolve) => setTimeout(resolve, durationMilliseconds));
  appState.setStatus('active');
}

/** Another app's screen stops the app. It stays in the background until the caller returns it. */
export function showSystemScreen(appState: ScriptedAppState): void {
  appState.setStatus('inactive');
  appState.setStatus('background');
}
