import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { TabScreen } from '@/components/layout/Screen';

import { CalendarView } from './calendar/CalendarView';
import { ListView } from './list/ListView';

const VIEWS = ['list', 'calendar'] as const;

export function JournalScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const segments = VIEWS.map((value) => ({
    value,
    label: t(`journal.views.${value}`),
    icon: `${value}-outline` as const,
    isIconOnly: true,
  }));
  return (
    <TabScreen
      title={t('common.tabs.Journal')}
      action={<SegmentedControl segments={segments} value={view} onChange={setView} />}
    >
      {view === 'list' ? <ListView /> : <CalendarView />}
    </TabScreen>
  );
}
