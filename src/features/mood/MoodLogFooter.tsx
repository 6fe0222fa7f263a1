import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/controls/Button';
import { TextField } from '@/components/controls/TextField';
import { AppText } from '@/components/text/AppText';
import { hasLongNote } from '@/db/moodNotes';
import { TEXT_LIMITS } from '@/domain/records';

import type { MoodLogAutosave } from './useMoodLogAutosave';

interface MoodLogFooterProps {
  autosave: MoodLogAutosave;
  onDone: () => void;
  onContinueAsEntry: () => void;
  onDiscard: () => void;
}

/** The note and the sheet's buttons. A keystroke renders only this. */
export function MoodLogFooter({
  autosave,
  onDone,
  onContinueAsEntry,
  onDiscard,
}: MoodLogFooterProps) {
  const { t } = useTranslation();
  const { moodLog, hasFailed } = useStore(autosave.store);
  const isLongNote = hasLongNote(moodLog);
  return (
    <>
      <TextField
        multiline
        label={t('mood.note')}
        value={moodLog.note ?? ''}
        limit={isLongNote ? TEXT_LIMITS.entryBody : TEXT_LIMITS.moodNote}
        style={{ maxHeight: 120 }}
        onChangeText={autosave.changeNote}
      />
      {isLongNote && (
        <AppText variant="caption" color="textSubtle">
          {t('mood.longNote', { limit: TEXT_LIMITS.moodNote })}
        </AppText>
      )}
      <View className="flex-row gap-3">
        <Button
          label={t(isLongNote ? 'mood.continueAsEntry' : 'common.done')}
          className="flex-1"
          onPress={isLongNote ? onContinueAsEntry : onDone}
        />
        {hasFailed && (
          <Button
            label={t('common.discard')}
            variant="danger"
            className="flex-1"
            onPress={onDiscard}
          />
        )}
      </View>
    </>
  );
}
