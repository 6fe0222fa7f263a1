import { useTranslation } from 'react-i18next';

import { ScreenScroll, TabScreen } from '@/components/layout/Screen';
import { SettingsGroup, SettingsRow, SwitchRow } from '@/components/layout/SettingsRow';
import { BackupRow } from '@/features/backup';
import { PremiumBanner } from '@/features/premium';
import { ReminderSettings } from '@/features/reminders';
import { WidgetsRow } from '@/features/widgets';
import { useAppNavigation } from '@/hooks/navigation';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

import { LocaleSettings } from './LocaleSettings';
import { LockSettings } from './LockSettings';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { faithPromptsOn } = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();

  return (
    <TabScreen title={t('common.tabs.Settings')}>
      <ScreenScroll>
        <PremiumBanner />
        <LockSettings />
        <LocaleSettings />
        <SettingsGroup title={t('settings.writing')}>
          <ReminderSettings />
          <SwitchRow
            icon="heart"
            label={t('settings.faithPrompts')}
            isOn={faithPromptsOn}
            onChange={(isOn) => updateSettings({ faithPromptsOn: isOn })}
          />
          <SettingsRow icon="pricetags" label={t('tags.title')} onPress={() => navigate('Tags')} />
        </SettingsGroup>
        <SettingsGroup title={t('settings.data')}>
          <BackupRow />
          <SettingsRow
            icon="share"
            label={t('exporting.title')}
            onPress={() => navigate('Export')}
          />
          <SettingsRow
            icon="download"
            label={t('importing.title')}
            onPress={() => navigate('Import')}
          />
          <SettingsRow
            icon="trash"
            label={t('deleted.title')}
            onPress={() => navigate('RecentlyDeleted')}
          />
        </SettingsGroup>
        <SettingsGroup title={t('settings.app')}>
          <SettingsRow
            icon="color-palette"
            label={t('appearance.title')}
            onPress={() => navigate('Appearance')}
          />
          <WidgetsRow />
          <SettingsRow
            icon="information-circle"
            label={t('about.title')}
            onPress={() => navigate('About')}
          />
        </SettingsGroup>
      </ScreenScroll>
    </TabScreen>
  );
}
