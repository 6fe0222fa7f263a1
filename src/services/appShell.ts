export interface AppShell {
  /** The user-facing version, such as 1.0.0. */
  version: string;
  hideSplashScreen(): void;
  /** Hides the Android recents thumbnail. Screenshots stay allowed. */
  protectAppSwitcher(): Promise<void>;
  /** Cancels an open share sheet or file picker, which would stay above the lock screen. */
  dismissSystemSheets(): Promise<void>;
}
