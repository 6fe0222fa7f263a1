import type { IconId } from '@/domain/settings';

export interface AppIcons {
  isSupported(): boolean;
  /** The icon that the launcher shows. It is known without the database. */
  getActiveIconId(): IconId;
  /** Does nothing when `iconId` is already active. iOS shows an alert; Android may close the app. */
  setIcon(iconId: IconId): Promise<void>;
}
