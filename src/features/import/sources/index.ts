import { daylioBackupSource } from './daylioBackup';
import { daylioCsvSource } from './daylioCsv';
import { dayOneSource } from './dayOne';
import type { ImportSource } from './importSource';
import { maknunExportSource } from './maknunExport';

/** The first source that matches a file reads it. The Import screen lists them in this order. */
export const IMPORT_SOURCES: ImportSource[] = [
  maknunExportSource,
  dayOneSource,
  daylioBackupSource,
  daylioCsvSource,
];
