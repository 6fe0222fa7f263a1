import { preferencesSchema, type Preferences } from '@/domain/exportFormat';
import type { SqlExecutor } from '@/services/databaseFile';

import { getPremiumPurchase } from '../purchases';
import { getSettings } from '../settings';

export interface PreferencePlan {
  /** The preferences that can be restored and that differ from the current ones. */
  changes: Partial<Preferences>;
  /** Whether the file has another theme or icon, which this phone cannot use without Premium. */
  skipsPremiumAppearance: boolean;
}

const PREFERENCE_NAMES = preferencesSchema.keyof().options;
const PREMIUM_PREFERENCE_NAMES: (keyof Preferences)[] = ['themeId', 'iconId'];

export async function planPreferences(
  sql: SqlExecutor,
  preferences: Preferences,
): Promise<PreferencePlan> {
  const settings = await getSettings(sql);
  const isPremium = (await getPremiumPurchase(sql)).state === 'owned';
  const changedNames = PREFERENCE_NAMES.filter(
    (name) => JSON.stringify(preferences[name]) !== JSON.stringify(settings[name]),
  );
  const restoredNames = changedNames.filter(
    (name) => isPremium || !PREMIUM_PREFERENCE_NAMES.includes(name),
  );
  return {
    changes: Object.fromEntries(restoredNames.map((name) => [name, preferences[name]])),
    skipsPremiumAppearance: restoredNames.length < changedNames.length,
  };
}
