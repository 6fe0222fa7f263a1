import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackupCard } from '@/features/backup';
import { DraftCards } from '@/features/editor';
import { GratitudeCard } from '@/features/gratitude';
import { TodayMoodCard } from '@/features/mood';
import { OnThisDayCard } from '@/features/onThisDay';
import { useTagPreload } from '@/features/tags';
import { useToday } from '@/hooks/useClock';

import { TodayHeader } from './TodayHeader';
import { TodayTimeline } from './TodayTimeline';

/** Today is always mounted. A separate component, so that the queries render nothing else. */
function TagPreload() {
  useTagPreload();
  return null;
}

export function TodayScreen() {
  const today = useToday();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View className="flex-1 bg-skyTop" style={{ paddingTop: insets.top }}>
      {isFocused && <StatusBar style="light" />}
      <TagPreload />
      <ScrollView bounces={false} contentContainerClassName="grow bg-background pb-6">
        <TodayHeader today={today} />
        <View className="-mt-8 gap-3 px-5">
          <TodayMoodCard />
          <DraftCards />
          <TodayTimeline today={today} />
          <OnThisDayCard today={today} />
          <BackupCard />
          <GratitudeCard today={today} />
        </View>
      </ScrollView>
    </View>
  );
}
