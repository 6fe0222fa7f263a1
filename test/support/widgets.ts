import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { buildSnapshots, type SnapshotInput } from '@/features/widgets/buildSnapshots';
import type { HomeScreenSnapshot, LockScreenSnapshot } from '@/features/widgets/snapshotFormat';
import { createI18n } from '@/i18n/createI18n';
import { createFormatter } from '@/i18n/formatter';

import type { Device } from './device';

const DEFAULT_TODAY = '2027-02-12';

/** Parses the files that the app wrote last. */
export function readWidgetSnapshots({ widgetStore: { files } }: Device) {
  if (!files) throw new Error('The widget store has no files.');
  return {
    homeScreen: JSON.parse(files.homeScreen) as HomeScreenSnapshot,
    lockScreen: JSON.parse(files.lockScreen) as LockScreenSnapshot,
  };
}

export function findDayRow<Row extends { day: string }>(
  snapshot: { days: Row[] },
  day = DEFAULT_TODAY,
): Row | undefined {
  return snapshot.days.find((row) => row.day === day);
}

interface SnapshotOptions extends Partial<SnapshotInput['activity']> {
  today?: string;
  settings?: Partial<Settings>;
}

/** Builds snapshots without an app: by default in English, on 5 Ramadan 1448, for an empty journal. */
export function buildTestSnapshots(options: SnapshotOptions = {}) {
  const {
    today = DEFAULT_TODAY,
    streak = { current: 0, longest: 0, lastActiveDay: null },
    laterActiveDays = [],
    dailyMoods = [],
  } = options;
  const settings: Settings = { ...DEFAULT_SETTINGS, language: 'en', ...options.settings };
  return buildSnapshots({
    today,
    timestamp: Date.parse(today),
    activity: { streak, laterActiveDays, dailyMoods },
    settings,
    formatter: createFormatter({ ...settings, uses24HourClock: false, regionCode: null }),
    t: createI18n(settings.language, settings.arabicDigits).t,
  });
}
