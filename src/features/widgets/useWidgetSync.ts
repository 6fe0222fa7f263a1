import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getWidgetActivity } from '@/db/widgetActivity';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useForegroundCount } from '@/hooks/useForegroundCount';
import { useSettings } from '@/hooks/useSettings';
import { useLocale } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import type { WidgetStore } from '@/services/widgetStore';

import { buildSnapshots, type SnapshotInput } from './buildSnapshots';
import { getSnapshotRange } from './snapshotDays';

async function writeSnapshots(widgetStore: WidgetStore, input: SnapshotInput): Promise<void> {
  const { homeScreen, lockScreen } = buildSnapshots(input);
  await widgetStore.write({
    homeScreen: JSON.stringify(homeScreen),
    lockScreen: JSON.stringify(lockScreen),
  });
}

/**
 * Rewrites the widget files after each database write, at midnight and on each foreground. It runs
 * after the commit, so its failure cannot fail a save, and the next of those events retries it.
 */
export function useWidgetSync(): void {
  const { t } = useTranslation();
  const { clock, reportError, widgetStore } = useServices();
  const formatter = useLocale();
  const settings = useSettings();
  const today = useToday();
  const foregroundCount = useForegroundCount();
  const { data: activity, dataUpdatedAt } = useDatabaseQuery(['widgetActivity', today], (sql) =>
    getWidgetActivity(sql, getSnapshotRange(today)),
  );

  useEffect(() => {
    if (!activity) return;
    const input = { today, timestamp: clock.getTimestamp(), activity, settings, formatter, t };
    writeSnapshots(widgetStore, input).catch((error: unknown) =>
      reportError(error, 'writeWidgetSnapshots'),
    );
  }, [
    activity,
    clock,
    dataUpdatedAt,
    foregroundCount,
    formatter,
    reportError,
    settings,
    t,
    today,
    widgetStore,
  ]);
}
