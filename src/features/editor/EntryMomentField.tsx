import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { MomentField } from '@/components/controls/MomentField';
import { getTimeOfDay, type Moment } from '@/domain/moment';
import { END_OF_DAY } from '@/domain/yesterday';
import { YesterdayToggle } from '@/features/mood';
import { useClockValue, useToday } from '@/hooks/useClock';
import { useYesterdayOffer } from '@/hooks/useYesterdayOffer';
import { getCurrentMoment, resolveLocalTime } from '@/services/clock';
import { useServices } from '@/services/ServicesContext';

import { isFollowingClock, type EntryStore } from './entryStore';

export function EntryMomentField({ store }: { store: EntryStore }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const today = useToday();
  const currentTime = useClockValue(getTimeOfDay);
  const yesterday = useYesterdayOffer();
  const fixedMoment = useStore(store, (form) => (isFollowingClock(form) ? null : form.moment));
  // Only an entry that began undated is offered yesterday.
  const [isUndated] = useState(store.getState().isMomentAutomatic);
  const day = fixedMoment?.day ?? today;

  function setMoment(moment: Moment) {
    store.setState({ moment, isMomentAutomatic: false });
  }

  function resetMoment() {
    store.setState({ moment: getCurrentMoment(clock), isMomentAutomatic: true });
  }

  return (
    <View className="flex-row flex-wrap gap-x-2">
      <MomentField
        day={day}
        time={fixedMoment ? getTimeOfDay(fixedMoment) : currentTime}
        futureMessage={t('editor.futureMoment')}
        onChange={setMoment}
      />
      {isUndated && yesterday && (
        <YesterdayToggle
          isOn={day === yesterday}
          onChange={(isOn) =>
            isOn ? setMoment(resolveLocalTime(clock, yesterday, END_OF_DAY)) : resetMoment()
          }
        />
      )}
    </View>
  );
}
