import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';

import { IconBadge } from '@/components/artwork/IconBadge';
import { Button } from '@/components/controls/Button';
import { StackScreen } from '@/components/layout/Screen';
import { DiscardGuard } from '@/components/overlays/DiscardGuard';
import { DraftIndicator } from '@/components/status/DraftIndicator';
import { QueryContent } from '@/components/status/QueryContent';
import { AppText } from '@/components/text/AppText';
import type { DayKey } from '@/domain/day';
import {
  applyGratitudeEdit,
  areItemsWithinLimit,
  hasEdits,
  type GratitudeDraft,
} from '@/domain/gratitude';
import { useDraftAutosave } from '@/hooks/useDraftAutosave';
import { useEditorCompletion } from '@/hooks/useEditorCompletion';

import { DaySelector } from './DaySelector';
import { GratitudeFields } from './GratitudeFields';
import {
  GRATITUDE_DRAFT_KEY,
  serializeGratitudeDraft,
  useGratitudeItemsQuery,
} from './gratitudeQueries';
import { OtherEditedDays } from './OtherEditedDays';
import { useSaveGratitude } from './useSaveGratitude';
import { useSelectedDay } from './useSelectedDay';

/** Keeps the bottom edge of the focused field, with its counter, above the keyboard. */
const CARET_CLEARANCE = 72;

interface GratitudeEditorProps {
  initialDay: DayKey;
  initialDraft: GratitudeDraft;
}

/** Edits stay while the user moves between days, and Save commits all of them together. */
export function GratitudeEditor({ initialDay, initialDraft }: GratitudeEditorProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [store] = useState(() => createStore(() => initialDraft));
  const draft = useStore(store);
  const { edits } = draft;
  const { day, selectDay } = useSelectedDay(initialDay, edits);
  const savedItemsQuery = useGratitudeItemsQuery(day);
  const saveGratitude = useSaveGratitude();
  const autosave = useDraftAutosave({
    key: GRATITUDE_DRAFT_KEY,
    store,
    selectDraft: serializeGratitudeDraft,
  });
  const { phase, finishAfter } = useEditorCompletion(autosave);

  return (
    <StackScreen
      isEditor
      title={t('gratitude.title')}
      action={
        <Button
          label={t('common.save')}
          size="small"
          disabled={!Object.values(edits).every(areItemsWithinLimit)}
          onPress={() => finishAfter(() => saveGratitude(draft))}
        />
      }
    >
      <KeyboardAwareScrollView
        bottomOffset={CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={{ paddingBottom: insets.bottom + 24 }}
      >
        <View
          className="gap-3 px-5 pt-3"
          style={{ pointerEvents: phase === 'editing' ? 'auto' : 'none' }}
        >
          <View className="items-center gap-1">
            <IconBadge icon="heart" tone="accent" size={60} />
            <AppText role="heading" variant="title" align="center">
              {t('gratitude.heading')}
            </AppText>
          </View>
          <DaySelector day={day} onChange={selectDay} />
          <OtherEditedDays edits={edits} selectedDay={day} onSelect={selectDay} />
          <QueryContent query={savedItemsQuery}>
            {(savedItems) => (
              <GratitudeFields
                key={day}
                day={day}
                items={edits[day] ?? savedItems}
                onChange={(items) =>
                  store.setState(applyGratitudeEdit(draft, day, items, savedItems))
                }
              />
            )}
          </QueryContent>
          <View className="items-center">
            <DraftIndicator autosave={autosave} />
          </View>
        </View>
      </KeyboardAwareScrollView>
      <DiscardGuard
        store={store}
        selectHasChanges={(state) => hasEdits(state.edits)}
        phase={phase}
        onDiscard={autosave.clear}
      />
    </StackScreen>
  );
}
