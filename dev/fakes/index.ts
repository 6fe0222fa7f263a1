import { createErrorLog } from '@/platform/errorLog';
import type { ReportError } from '@/services/errorLog';
import type { Services } from '@/services/services';

import { createFakeAppIcons } from './appIcons';
import { createFakeAppState } from './appState';
import { createFakeBiometrics } from './biometrics';
import { createFakeClock } from './clock';
import { createFakeDateTimePicker } from './dateTimePicker';
import { createFakeDeviceLocale } from './deviceLocale';
import { createFakeExportFiles } from './exportFiles';
import { createFakeHaptics } from './haptics';
import { createFakeImportFiles } from './importFiles';
import { createFakePurchases } from './purchases';
import { createFakeReminders } from './reminders';
import { createMemoryStorage } from './storage';
import { createFakeWidgetStore } from './widgetStore';
import { version } from '../../package.json';

/**
 * Every service except backups, the database file, cryptography and images, which are real on each
 * host. `onError` also receives each reported error.
 */
export function createFakeServices(onError: ReportError) {
  const appState = createFakeAppState();
  const clock = createFakeClock();
  const { errorLog, reportError } = createErrorLog(createMemoryStorage(), clock);
  return {
    appIcons: createFakeAppIcons(),
    appShell: {
      version,
      hideSplashScreen: () => undefined,
      setNativeColorScheme: () => undefined,
      protectAppSwitcher: async () => undefined,
      hidePauseCover: async () => undefined,
      setFocusBlocked: async () => undefined,
      dismissSystemSheets: async () => undefined,
    },
    appState,
    biometrics: createFakeBiometrics(appState),
    clock,
    dateTimePicker: createFakeDateTimePicker(),
    deviceLocale: createFakeDeviceLocale(),
    draftStorage: createMemoryStorage(),
    errorLog,
    exportFiles: createFakeExportFiles(),
    haptics: createFakeHaptics(),
    importFiles: createFakeImportFiles(),
    purchases: createFakePurchases(),
    reminders: createFakeReminders(appState),
    reportError(error: unknown, operation: string) {
      onError(error, operation);
      reportError(error, operation);
    },
    secureStorage: createMemoryStorage(),
    widgetStore: createFakeWidgetStore(),
  } satisfies Omit<
    Services,
    'backupDirectories' | 'backupFiles' | 'databaseFile' | 'cryptography' | 'images'
  >;
}
