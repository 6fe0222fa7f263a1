import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getTimeOfDay } from '@/domain/moment';
import { useLocale } from '@/i18n/LocaleProvider';
import { getMomentAt } from '@/services/clock';
import { useServices } from '@/services/ServicesContext';
import type { BackupManager } from '@/session/backups/backupManager';
import type { BackupState } from '@/session/backups/backupState';
import { useSession } from '@/session/SessionProvider';

import { useToday } from './useClock';

export function useBackups(): BackupManager {
  return useSession().getBackups();
}

export function useBackupState(): BackupState {
  return useStore(useBackups().store);
}

/** Returns the function that formats the day and time of a backup, to follow a noun. */
export function useBackupTimeFormat(): (timestamp: number) => string {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDatePair, formatTime } = useLocale();
  const today = useToday();

  return (timestamp) => {
    const moment = getMomentAt(clock, timestamp);
    const time = formatTime(getTimeOfDay(moment));
    const [date] = formatDatePair(moment.day);
    return t(moment.day === today ? 'backup.time.today' : 'backup.time.earlier', { date, time });
  };
}
