import type { Settings } from '@/domain/settings';
import type { SqlExecutor } from '@/services/databaseFile';

import { mapBoolean, mapJson, mapValue } from './columns';
import { findRow, upsertRows, type Table } from './table';

const SETTINGS_ROW_ID = 1;

const SETTINGS_TABLE: Table<Settings> = {
  name: 'settings',
  keyColumn: 'row_id',
  fields: {
    biometricsOn: mapBoolean('biometrics_on'),
    autoLockSeconds: mapValue('auto_lock_seconds'),
    language: mapValue('language'),
    hijriOffset: mapValue('hijri_offset'),
    hijriAdjustments: mapJson('hijri_adjustments'),
    primaryCalendar: mapValue('primary_calendar'),
    arabicDigits: mapValue('arabic_digits'),
    monthNameSet: mapValue('month_name_set'),
    faithPromptsOn: mapBoolean('faith_prompts_on'),
    reminderTime: mapValue('reminder_time'),
    lastReminderTime: mapValue('last_reminder_time'),
    colorScheme: mapValue('color_scheme'),
    themeId: mapValue('theme_id'),
    iconId: mapValue('icon_id'),
  },
  derivedColumns: { row_id: () => SETTINGS_ROW_ID },
};

/** Resolves to null until onboarding has committed. */
export async function findSettings(sql: SqlExecutor): Promise<Settings | null> {
  return (await findRow(sql, SETTINGS_TABLE, SETTINGS_ROW_ID)) ?? null;
}

export async function getSettings(sql: SqlExecutor): Promise<Settings> {
  const settings = await findSettings(sql);
  if (!settings) throw new Error('The settings table is empty; expected one row.');
  return settings;
}

export function saveSettings(sql: SqlExecutor, settings: Settings): Promise<void> {
  return upsertRows(sql, SETTINGS_TABLE, [settings]);
}

export async function updateSettings(sql: SqlExecutor, changes: Partial<Settings>): Promise<void> {
  await saveSettings(sql, { ...(await getSettings(sql)), ...changes });
}
