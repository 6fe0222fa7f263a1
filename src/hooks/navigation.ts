import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Calendar } from '@/domain/calendar';
import type { DayKey } from '@/domain/day';
import type { PeriodSelection } from '@/domain/insights';
import type { JournalFilter } from '@/domain/journalFilter';

export type TabRoutes = {
  Today: undefined;
  /** `filter` restarts the list with that filter. */
  Journal: { filter: JournalFilter } | undefined;
  Insights: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** The older and newer buttons keep to the entries that meet `filter`. */
  Entry: { entryId: string; filter?: JournalFilter };
  /** Edits `entryId`, or resumes the draft `draftKey`, or starts a new entry dated `day` or now. */
  EntryEditor: {
    entryId?: string;
    caretIndex?: number;
    draftKey?: string;
    day?: DayKey;
    prompt?: string;
  };
  Gratitude: { day: DayKey };
  OnThisDay: { calendar: Calendar };
  TagInsights: { tagId: string; selection: PeriodSelection };
  Tags: undefined;
  RecentlyDeleted: undefined;
  Appearance: undefined;
  Backup: undefined;
  RecoveryKey: undefined;
  Restore: undefined;
  MoodReport: undefined;
  Export: undefined;
  Import: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
