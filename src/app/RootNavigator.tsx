import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { OverlayHost } from '@/components/overlays/OverlayHost';
import { AboutScreen } from '@/features/about';
import { AppearanceScreen } from '@/features/appearance';
import { BackupScreen, RecoveryKeyScreen, RestoreScreen } from '@/features/backup';
import { RecentlyDeletedScreen } from '@/features/deleted';
import { EntryEditorScreen, EntryScreen } from '@/features/editor';
import { ExportScreen } from '@/features/export';
import { GratitudeScreen } from '@/features/gratitude';
import { ImportScreen } from '@/features/import';
import { InsightsScreen, TagInsightsScreen } from '@/features/insights';
import { JournalScreen } from '@/features/journal';
import { OnThisDayScreen } from '@/features/onThisDay';
import { PremiumProvider } from '@/features/premium';
import { ReportScreen } from '@/features/report';
import { SettingsScreen } from '@/features/settings';
import { TagsScreen } from '@/features/tags';
import { TodayScreen } from '@/features/today';
import type { StackRoutes, TabRoutes } from '@/hooks/navigation';
import { ResumeHoldsContext } from '@/hooks/useResumeHold';
import { useLocale } from '@/i18n/LocaleProvider';
import { useTheme } from '@/theme/ThemeProvider';

import { TabBar } from './TabBar';
import { useReturnToToday } from './useReturnToToday';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Journal" component={JournalScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

/** Every screen is a card. iOS would present a modal above the lock screen. */
function Screens() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Entry" component={EntryScreen} />
      <Stack.Screen
        name="EntryEditor"
        component={EntryEditorScreen}
        // Otherwise a second tap on another entry would change the parameters of the open editor.
        getId={({ params }) => params.entryId ?? params.draftKey ?? 'new'}
        // Above its entry, the editor appears in place.
        options={({ route }) => ({ animation: route.params.entryId ? 'fade' : 'default' })}
      />
      <Stack.Screen name="Gratitude" component={GratitudeScreen} />
      <Stack.Screen name="OnThisDay" component={OnThisDayScreen} />
      <Stack.Screen name="TagInsights" component={TagInsightsScreen} />
      <Stack.Screen name="Tags" component={TagsScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="RecoveryKey" component={RecoveryKeyScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
      <Stack.Screen name="MoodReport" component={ReportScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}

export function RootNavigator() {
  const { direction } = useLocale();
  const { colors } = useTheme();
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const [resumeHolds] = useState(() => new Set<symbol>());
  useReturnToToday(navigationRef, resumeHolds);

  return (
    <NavigationContainer
      ref={navigationRef}
      direction={direction}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }}
    >
      <ResumeHoldsContext value={resumeHolds}>
        <OverlayHost>
          <PremiumProvider>
            <Screens />
          </PremiumProvider>
        </OverlayHost>
      </ResumeHoldsContext>
    </NavigationContainer>
  );
}
