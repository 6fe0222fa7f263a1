import type { AppIcons } from './appIcons';
import type { AppShell } from './appShell';
import type { AppState } from './appState';
import type { BackupDirectories } from './backupDirectories';
import type { BackupFiles } from './backupFiles';
import type { Biometrics } from './biometrics';
import type { Clock } from './clock';
import type { Cryptography } from './cryptography';
import type { DatabaseFile } from './databaseFile';
import type { DateTimePicker } from './dateTimePicker';
import type { DeviceLocale } from './deviceLocale';
import type { ErrorLog, ReportError } from './errorLog';
import type { ExportFiles } from './exportFiles';
import type { Haptics } from './haptics';
import type { Images } from './images';
import type { ImportFiles } from './importFiles';
import type { DraftStorage, KeyValueStorage } from './keyValueStorage';
import type { Purchases } from './purchases';
import type { Reminders } from './reminders';
import type { WidgetStore } from './widgetStore';

/** Every device capability that the app uses. An entry point passes the implementations to `App`. */
export interface Services {
  appIcons: AppIcons;
  appShell: AppShell;
  appState: AppState;
  backupDirectories: BackupDirectories;
  backupFiles: BackupFiles;
  biometrics: Biometrics;
  clock: Clock;
  cryptography: Cryptography;
  databaseFile: DatabaseFile;
  dateTimePicker: DateTimePicker;
  deviceLocale: DeviceLocale;
  draftStorage: DraftStorage;
  errorLog: ErrorLog;
  exportFiles: ExportFiles;
  haptics: Haptics;
  images: Images;
  importFiles: ImportFiles;
  purchases: Purchases;
  reminders: Reminders;
  reportError: ReportError;
  secureStorage: KeyValueStorage;
  widgetStore: WidgetStore;
}
