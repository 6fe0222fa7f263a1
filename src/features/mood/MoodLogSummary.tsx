import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/artwork/Icon';
import { MoodFace } from '@/components/artwork/MoodFace';
import { AppText } from '@/components/text/AppText';

import { getSaveStatus, type MoodLogAutosave } from './useMoodLogAutosave';

const STATUS_ICONS = {
  saved: { name: 'checkmark-circle', color: 'primary' },
  savedAsEntry: { name: 'checkmark-circle', color: 'primary' },
  saving: { name: 'ellipse-outline', color: 'textSubtle' },
  failed: { name: 'alert-circle', color: 'danger' },
} as const;

/** The log's face and word, and whether the database holds what the sheet shows. */
export function MoodLogSummary({ autosave }: { autosave: MoodLogAutosave }) {
  const { t } = useTranslation();
  const score = useStore(autosave.store, ({ moodLog }) => moodLog.score);
  const status = useStore(autosave.store, getSaveStatus);
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <MoodFace score={score} size={56} />
      <View className="flex-1">
        <AppText role="heading" variant="title">
          {t(`common.moods.${score}`)}
        </AppText>
        <View className="flex-row items-center gap-1">
          <Icon {...STATUS_ICONS[status]} size={16} />
          <AppText
            variant="caption"
            color={status === 'failed' ? 'danger' : 'textSubtle'}
            className="shrink"
          >
            {t(`mood.status.${status}`)}
          </AppText>
        </View>
      </View>
    </View>
  );
}
