import {
  getAppIconName,
  setAlternateAppIcon,
  supportsAlternateIcons,
} from 'expo-alternate-app-icons';

import { ICON_IDS, type IconId } from '@/domain/settings';
import type { AppIcons } from '@/services/appIcons';

/** The names that app.config.ts registers. Android launchers store them, so they never change. */
const NATIVE_ICON_NAMES: Record<IconId, string | null> = {
  default: null,
  night: 'Night',
  dune: 'Dune',
  rose: 'Rose',
  disguise: 'Disguise',
};

export function createAppIcons(): AppIcons {
  let appliedIconId: IconId | null = null;

  return {
    isSupported: () => supportsAlternateIcons,

    getActiveIconId: () =>
      appliedIconId ??
      ICON_IDS.find((iconId) => NATIVE_ICON_NAMES[iconId] === getAppIconName()) ??
      'default',

    async setIcon(iconId) {
      const reportedName = getAppIconName();
      const activeName = appliedIconId === null ? reportedName : NATIVE_ICON_NAMES[appliedIconId];
      if (NATIVE_ICON_NAMES[iconId] === activeName) return;

      // On Android the library disables the running activity's alias, not the enabled one. A second
      // change before that activity restarts would leave two launcher icons.
      if (reportedName !== activeName) {
        throw new Error(
          `Cannot set icon "${iconId}" until the activity restarts as ${activeName}.`,
        );
      }
      await setAlternateAppIcon(NATIVE_ICON_NAMES[iconId]);
      appliedIconId = iconId;
    },
  };
}
