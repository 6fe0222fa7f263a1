import type { View } from 'react-native';

import type { ColorSchemeSetting } from '@/domain/settings';

export interface AppShell {
  /** The user-facing version, such as 1.0.0. */
  version: string;
  /** The address of the hosted privacy policy. Absent when the build does not configure it. */
  privacyPolicyUrl?: string;
  /** Where users send privacy questions. Absent when the build does not configure it. */
  privacyContact?: string;
  hideSplashScreen(): void;
  /** Sets the scheme of native views, such as pickers, alerts and the share sheet. */
  setNativeColorScheme(setting: ColorSchemeSetting): void;
  /** Hides the Android recents thumbnail. Screenshots stay allowed. */
  protectAppSwitcher(): Promise<void>;
  /** Android covers the window at each pause. Call this once the resumed screen is committed. */
  hidePauseCover(): Promise<void>;
  /** Keeps an Android hardware keyboard from focusing anything in `view`, whose layout stays. */
  setFocusBlocked(view: View, isBlocked: boolean): Promise<void>;
  /** Cancels an open share sheet or file picker, which would stay above the lock screen. */
  dismissSystemSheets(): Promise<void>;
}
