import { useTranslation } from 'react-i18next';

import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

import { ReminderNotice } from './ReminderNotice';
import { useReminderSync } from './ReminderProvider';
import { ReminderRows } from './ReminderRows';

/** The reminder rows of the stored settings. */
export function ReminderSettings() {
  const { t } = useTranslation();
  const settings = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  const { failure, syncReminder } = useReminderSync();

  return (
    <ReminderRows
      settings={settings}
      onChange={updateSettings}
      failureNotice={
        failure && (
          <ReminderNotice
            message={t(`reminders.failures.${failure}`)}
            actionLabel={t('common.retry')}
            actionIcon="refresh"
            onPress={syncReminder}
          />
        )
      }
    />
  );
}
