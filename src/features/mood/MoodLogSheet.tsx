import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/artwork/Icon';
import { MoodFace } from '@/components/artwork/MoodFace';
import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { TextField } from '@/components/controls/TextField';
import { Sheet, SheetBody } from '@/components/overlays/Sheet';
import { AppText } from '@/components/text/AppText';
import { purgeRecord } from '@/db/deletion';
import { saveMoodLog } from '@/db/moodLogs';
import { getTimeOfDay } from '@/domain/moment';
import { TEXT_LIMITS, type MoodLog } from '@/domain/records';
import { countCharacters } from '@/domain/text';
import { useDeleteRecord } from '@/features/deleted';
import { TagPicker, type TagPickerHandle } from '@/features/tags';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import type { OverlayState } from '@/hooks/useOverlayState';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useLocale } from '@/i18n/LocaleProvider';

import { MoodSelector } from './MoodSelector';

function MoodLogSummary({ moodLog }: { moodLog: MoodLog }) {
  const { t } = useTranslation();
  const time = useLocale().formatTime(getTimeOfDay(moodLog.moment));
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <MoodFace score={moodLog.score} size={56} />
      <View className="flex-1">
        <AppText role="heading" variant="title">
          {t(`common.moods.${moodLog.score}`)}
        </AppText>
        <View className="flex-row items-center gap-1">
          <Icon name="checkmark-circle" size={16} color="primary" />
          <AppText variant="caption" color="textSubtle" className="shrink">
            {t('mood.savedAt', { time })}
          </AppText>
        </View>
      </View>
    </View>
  );
}

interface MoodLogFormHandle {
  saveAndClose(): void;
}

interface MoodLogFormProps {
  ref: Ref<MoodLogFormHandle>;
  savedLog: MoodLog;
  isNew: boolean;
  onClose: () => void;
}

function MoodLogForm({ ref, savedLog, isNew, onClose }: MoodLogFormProps) {
  const { t } = useTranslation();
  const [moodLog, setMoodLog] = useState(savedLog);
  const tagPickerRef = useRef<TagPickerHandle>(null);
  const saveMutation = useDatabaseMutation(saveMoodLog);
  const purgeMutation = useDatabaseMutation(purgeRecord);
  const deleteRecord = useDeleteRecord();

  const hasChanges = moodLog !== savedLog;
  const note = moodLog.note ?? '';
  const isNoteTooLong = countCharacters(note) > TEXT_LIMITS.moodNote;
  const record = { type: 'moodLog', id: savedLog.id } as const;

  const closeAfter = useSingleFlight(async (task: () => Promise<void>) => {
    await task();
    onClose();
  });

  function saveAndClose() {
    if (isNoteTooLong) return;
    closeAfter(async () => {
      const tagIds = (await tagPickerRef.current?.submitNewTag()) ?? moodLog.tagIds;
      if (hasChanges || tagIds !== moodLog.tagIds)
        await saveMutation.mutateAsync({ ...moodLog, tagIds });
    });
  }

  useImperativeHandle(ref, () => ({ saveAndClose }));

  return (
    <SheetBody
      footer={
        <>
          <TextField
            multiline
            label={t('mood.note')}
            value={note}
            limit={TEXT_LIMITS.moodNote}
            style={{ maxHeight: 120 }}
            onChangeText={(text) => setMoodLog({ ...moodLog, note: text })}
          />
          <View className="flex-row gap-3">
            <Button
              label={t('common.done')}
              className="flex-1"
              disabled={isNoteTooLong}
              onPress={saveAndClose}
            />
            {isNew && !hasChanges && (
              <Button
                label={t('mood.skip')}
                variant="secondary"
                className="flex-1"
                onPress={saveAndClose}
              />
            )}
            {(isNoteTooLong || saveMutation.isError) && (
              <Button
                label={t('common.discard')}
                variant="danger"
                className="flex-1"
                onPress={onClose}
              />
            )}
          </View>
        </>
      }
    >
      <View className="flex-row items-center">
        <MoodLogSummary moodLog={moodLog} />
        {isNew ? (
          <Button
            label={t('common.undo')}
            variant="plain"
            size="small"
            onPress={() => closeAfter(() => purgeMutation.mutateAsync(record))}
          />
        ) : (
          <IconButton
            icon="trash-outline"
            label={t('common.delete')}
            color="danger"
            onPress={() => closeAfter(() => deleteRecord(record))}
          />
        )}
      </View>
      {!isNew && (
        <MoodSelector
          score={moodLog.score}
          onSelect={(score) => setMoodLog({ ...moodLog, score })}
        />
      )}
      <AppText variant="headline">{t('mood.tagsQuestion')}</AppText>
      <TagPicker
        ref={tagPickerRef}
        tagIds={moodLog.tagIds}
        onChange={(tagIds) => setMoodLog({ ...moodLog, tagIds })}
      />
    </SheetBody>
  );
}

interface MoodLogSheetProps {
  sheet: OverlayState<MoodLog>;
  /** The log was created by the tap that opened the sheet. */
  isNew?: boolean;
}

/** Edits a stored log. Dismissing the sheet saves, so a selected tag or a typed note is never lost. */
export function MoodLogSheet({ sheet, isNew = false }: MoodLogSheetProps) {
  const formRef = useRef<MoodLogFormHandle>(null);
  return (
    <Sheet isOpen={sheet.isOpen} onClose={() => formRef.current?.saveAndClose()}>
      {sheet.value && (
        <MoodLogForm
          key={sheet.value.id}
          ref={formRef}
          savedLog={sheet.value}
          isNew={isNew}
          onClose={sheet.close}
        />
      )}
    </Sheet>
  );
}
