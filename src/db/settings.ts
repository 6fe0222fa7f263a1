import type { Settings } from '@/domain/settings';
import type { SqlExecutor } from '@/services/databaseFile';

interface SettingsRow extends Omit<Settings, 'biometricsOn' | 'faithPromptsOn'> {
  biometricsOn: number;
  faithPromptsOn: number;
}

/** Resolves to null until onboarding has committed. */
export async function findSettings(sql: SqlExecutor): Promise<Settings | null> {
  const [row] = await sql.query<SettingsRow>(
    `SELECT biometrics_on AS biometricsOn, auto_lock_seconds AS autoLockSeconds, language,
       hijri_offset AS hijriOffset, primary_calendar AS primaryCalendar,
       faith_prompts_on AS faithPromptsOn, reminder_time AS reminderTime, theme_id AS themeId,
       icon_id AS iconId, last_exported_at AS lastExportedAt
     FROM settings`,
  );
  if (!row) return null;
  return { ...row, biometricsOn: row.biometricsOn === 1, faithPromptsOn: row.faithPromptsOn === 1 };
}

export async function getSettings(sql: SqlExecutor): Promise<Settings> {
  const settings = await findSettings(sql);
  if (!settings) throw new Error('The settings table is empty; expected one row.');
  return settings;
}

export async function saveSettings(sql: SqlExecutor, settings: Settings): Promise<void> {
  await sql.query(
    `REPLACE INTO settings (row_id, biometrics_on, auto_lock_seconds, language, hijri_offset,
       primary_calendar, faith_prompts_on, reminder_time, theme_id, icon_id, last_exported_at)
     VALUES (1, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      Number(settings.biometricsOn),
      settings.autoLockSeconds,
      settings.language,
      settings.hijriOffset,
      settings.primaryCalendar,
      Number(settings.faithPromptsOn),
      settings.reminderTime,
      settings.themeId,
      settings.iconId,
      settings.lastExportedAt,
    ],
  );
}

export async function updateSettings(sql: SqlExecutor, changes: Partial<Settings>): Promise<void> {
  await saveSettings(sql, { ...(await getSettings(sql)), ...changes });
}
