import { useImperativeHandle, useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { MomentField } from '@/components/controls/MomentField';
import { SheetBody } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/toast';
import { purgeRecord } from '@/db/deletion';
import { getTimeOfDay } from '@/domain/moment';
import type { MoodLog } from '@/domain/records';
import { isBlank } from '@/domain/text';
import { useDeleteRecord } from '@/features/deleted';
import { TagPicker, type TagPickerHandle } from '@/features/tags';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useSingleFlight } from '@/hooks/useSingleFlight';

import { MoodLogFooter } from './MoodLogFooter';
import { MoodLogSummary } from './MoodLogSummary';
import { MoodSelector } from './MoodSelector';
import { useMoodLogAutosave } from './useMoodLogAutosave';

export interface MoodLogFormHandle {
  saveAndClose(): void;
}

interface MoodLogFormProps {
  ref: Ref<MoodLogFormHandle>;
  initialLog: MoodLog;
  isNew: boolean;
  onClose: () => void;
  onOpenEntry: (entryId: string) => void;
}

export function MoodLogForm({ ref, initialLog, isNew, onClose, onOpenEntry }: MoodLogFormProps) {
  const { t } = useTranslation();
  const autosave = useMoodLogAutosave(initialLog);
  const score = useStore(autosave.store, ({ moodLog }) => moodLog.score);
  const moment = useStore(autosave.store, ({ moodLog }) => moodLog.moment);
  const tagIds = useStore(autosave.store, ({ moodLog }) => moodLog.tagIds);
  const tagPickerRef = useRef<TagPickerHandle>(null);
  const purgeMutation = useDatabaseMutation(purgeRecord);
  const deleteRecord = useDeleteRecord();

  const saveAndClose = useSingleFlight(async (onStoredAsEntry: (entryId: string) => void) => {
    await tagPickerRef.current?.submitNewTag();
    if (!(await autosave.flush())) return;
    onClose();
    const record = autosave.getStoredRecord();
    if (record.type === 'entry') onStoredAsEntry(record.id);
  });

  function dismissSheet() {
    saveAndClose(() => showToast({ message: t('mood.savedAsEntryToast') }));
  }

  function discardChanges() {
    autosave.stop();
    onClose();
  }

  // Only a new log without text is erased. Any other goes to Recently deleted, as it is on screen.
  const removeLog = useSingleFlight(async () => {
    if (!(await autosave.flush())) return;
    const record = autosave.getStoredRecord();
    const hasText = !isBlank(autosave.store.getState().moodLog.note ?? '');
    await (isNew && !hasText ? purgeMutation.mutateAsync(record) : deleteRecord(record));
    discardChanges();
  });

  useImperativeHandle(ref, () => ({ saveAndClose: dismissSheet }));

  return (
    <SheetBody
      footer={
        <MoodLogFooter
          autosave={autosave}
          onDone={dismissSheet}
          onContinueAsEntry={() => saveAndClose(onOpenEntry)}
          onDiscard={discardChanges}
        />
      }
    >
      <View className="flex-row items-center">
        <MoodLogSummary autosave={autosave} />
        {isNew ? (
          <Button label={t('common.undo')} variant="plain" size="small" onPress={removeLog} />
        ) : (
          <IconButton
            icon="trash-outline"
            label={t('common.delete')}
            color="danger"
            onPress={removeLog}
          />
        )}
      </View>
      <MomentField
        day={moment.day}
        time={getTimeOfDay(moment)}
        futureMessage={t('mood.futureMoment')}
        onChange={(nextMoment) => autosave.changeFields({ moment: nextMoment })}
      />
      {!isNew && (
        <MoodSelector
          score={score}
          onSelect={(nextScore) => autosave.changeFields({ score: nextScore })}
        />
      )}
      <TagPicker
        ref={tagPickerRef}
        score={score}
        tagIds={tagIds}
        onChange={(nextTagIds) => autosave.changeFields({ tagIds: nextTagIds })}
      />
    </SheetBody>
  );
}
