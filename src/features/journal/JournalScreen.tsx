import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { HideableView } from '@/components/layout/HideableView';
import { TabScreen } from '@/components/layout/Screen';
import type { DayKey, DayRange } from '@/domain/day';
import type { TabRoutes } from '@/hooks/navigation';
import { useToday } from '@/hooks/useClock';

import { CalendarView } from './calendar/CalendarView';
import { ListView } from './list/ListView';
import { YearView } from './year/YearView';

const VIEWS = [
  { value: 'list', icon: 'list-outline' },
  { value: 'calendar', icon: 'calendar-outline' },
  { value: 'year', icon: 'grid-outline' },
] as const;

type JournalView = (typeof VIEWS)[number]['value'];

export function JournalScreen({ route }: BottomTabScreenProps<TabRoutes, 'Journal'>) {
  const { t } = useTranslation();
  const today = useToday();
  const [view, setView] = useState<JournalView>('list');
  // Null follows today across midnight.
  const [calendarDay, setCalendarDay] = useState<DayKey | null>(null);
  const [yearDay, setYearDay] = useState<DayKey | null>(null);

  // Each link starts a new list. The tab bar navigates without parameters, which keeps the list.
  const [link, setLink] = useState({ params: route.params, count: 0 });
  if (route.params && route.params !== link.params) {
    setLink({ params: route.params, count: link.count + 1 });
    setView('list');
  }

  function switchView(nextView: JournalView) {
    Keyboard.dismiss();
    setView(nextView);
  }

  function openCalendar({ firstDay, lastDay }: DayRange) {
    setCalendarDay(firstDay <= today && today <= lastDay ? null : firstDay);
    setView('calendar');
  }

  const segments = VIEWS.map((segment) => ({
    ...segment,
    label: t(`journal.views.${segment.value}`),
    isIconOnly: true,
  }));
  return (
    <TabScreen
      title={t('common.tabs.Journal')}
      action={<SegmentedControl segments={segments} value={view} onChange={switchView} />}
    >
      <View className="flex-1">
        {/* The list stays mounted, and so keeps its filter and scroll position. */}
        <HideableView isHidden={view !== 'list'}>
          <ListView
            key={link.count}
            initialFilter={link.params?.filter ?? {}}
            isVisible={view === 'list'}
          />
        </HideableView>
        {view !== 'list' && (
          <View className="absolute inset-0">
            {view === 'calendar' ? (
              <CalendarView selectedDay={calendarDay ?? today} onSelectDay={setCalendarDay} />
            ) : (
              <YearView day={yearDay ?? today} onShowDay={setYearDay} onOpenMonth={openCalendar} />
            )}
          </View>
        )}
      </View>
    </TabScreen>
  );
}
