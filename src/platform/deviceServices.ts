import type { Services } from '@/services/services';

import { createAppIcons } from './appIcons';
import { appShell } from './appShell';
import { appState } from './appState';
import { backupDirectories } from './backupDirectories';
import { backupFiles } from './backupFiles';
import { createBiometrics } from './biometrics';
import { clock } from './clock';
import { cryptography } from './cryptography';
import { databaseFile } from './databaseFile';
import { createDateTimePicker } from './dateTimePicker';
import { deviceLocale } from './deviceLocale';
import { draftStorage } from './draftStorage';
import { createErrorLog } from './errorLog';
import { exportFiles } from './exportFiles';
import { createHaptics } from './haptics';
import { createImages } from './images';
import { importFiles } from './importFiles';
import { createPurchases } from './purchases';
import { reminders } from './reminders';
import { secureStorage } from './secureStorage';
import { widgetStore } from './widgetStore';

export function createDeviceServices(): Services {
  const { errorLog, reportError } = createErrorLog(draftStorage, clock);
  return {
    appIcons: createAppIcons(),
    appShell,
    appState,
    backupDirectories,
    backupFiles,
    biometrics: createBiometrics(reportError),
    clock,
    cryptography,
    databaseFile,
    dateTimePicker: createDateTimePicker(reportError),
    deviceLocale,
    draftStorage,
    errorLog,
    exportFiles,
    haptics: createHaptics(reportError),
    images: createImages(reportError),
    importFiles,
    purchases: createPurchases({ appState, clock, reportError, secureStorage }),
    reminders,
    reportError,
    secureStorage,
    widgetStore,
  };
}
