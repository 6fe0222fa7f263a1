import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { ScreenScroll, StackScreen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/status/EmptyState';
import { QueryContent } from '@/components/status/QueryContent';
import { getOtherCalendar } from '@/domain/calendar';
import type { ScreenProps } from '@/hooks/navigation';
import { useToday } from '@/hooks/useClock';
import { useSettings } from '@/hooks/useSettings';
import { useLocale } from '@/i18n/LocaleProvider';

import { AnniversaryList } from './AnniversaryList';
import { useAnniversaryRecords } from './useAnniversaryRecords';

export function OnThisDayScreen({ route, navigation }: ScreenProps<'OnThisDay'>) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { primaryCalendar } = useSettings();
  const today = useToday();
  const [calendar, setCalendar] = useState(route.params.calendar);
  const query = useAnniversaryRecords(today, calendar);

  const segments = [primaryCalendar, getOtherCalendar(primaryCalendar)].map((value) => ({
    value,
    label: t('onThisDay.dateInCalendar', {
      date: formatDate(today, value, { hasYear: false }),
      calendar: t(`common.calendars.${value}`),
    }),
  }));

  return (
    <StackScreen title={t('onThisDay.title')}>
      <View className="px-5 pb-2 pt-1">
        <SegmentedControl segments={segments} value={calendar} onChange={setCalendar} />
      </View>
      <QueryContent query={query}>
        {(records) =>
          records.length > 0 ? (
            <AnniversaryList key={calendar} query={query} today={today} calendar={calendar} />
          ) : (
            <ScreenScroll>
              <EmptyState
                illustration="calendar"
                title={t('onThisDay.emptyTitle')}
                message={t('onThisDay.emptyMessage')}
              >
                <Button
                  label={t('common.write')}
                  icon="create-outline"
                  onPress={() => navigation.navigate('EntryEditor', {})}
                />
              </EmptyState>
            </ScreenScroll>
          )
        }
      </QueryContent>
    </StackScreen>
  );
}
