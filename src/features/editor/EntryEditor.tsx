import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';

import { Button } from '@/components/controls/Button';
import { StackScreen } from '@/components/layout/Screen';
import { DiscardGuard } from '@/components/overlays/DiscardGuard';
import { saveEntry } from '@/db/entries';
import type { Entry } from '@/domain/records';
import { useDeleteRecord } from '@/features/deleted';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDraftAutosave } from '@/hooks/useDraftAutosave';
import { useEditorCompletion } from '@/hooks/useEditorCompletion';

import { DeleteEntryButton } from './DeleteEntryButton';
import { EntryMomentField } from './EntryMomentField';
import { canSaveEntry, hasEntryChanges } from './entryRules';
import { BodyField, TitleField } from './EntryTextFields';
import { EntryToolbar } from './EntryToolbar';

/** The toolbar's height and one line of text. */
const CARET_CLEARANCE = 150;

interface EntryEditorProps {
  title: string;
  draftKey: string;
  initialEntry: Entry;
  /** Null for an entry that is not in the database yet. */
  savedEntry: Entry | null;
}

/** The content is in a store that each field subscribes to, so a keystroke renders only its field. */
export function EntryEditor({ title, draftKey, initialEntry, savedEntry }: EntryEditorProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [store] = useState(() => createStore<Entry>(() => initialEntry));
  const hasChanges = useStore(store, (entry) => hasEntryChanges(entry, savedEntry));
  const canSave = useStore(store, canSaveEntry);
  const saveMutation = useDatabaseMutation(saveEntry);
  const deleteRecord = useDeleteRecord();

  const autosave = useDraftAutosave(draftKey, () =>
    hasEntryChanges(store.getState(), savedEntry) ? store.getState() : null,
  );
  const { phase, finishAfter } = useEditorCompletion(autosave);

  return (
    <StackScreen
      isEditor
      title={title}
      action={
        <>
          {savedEntry && (
            <DeleteEntryButton
              onDelete={() => finishAfter(() => deleteRecord({ type: 'entry', id: savedEntry.id }))}
            />
          )}
          <Button
            label={t('common.save')}
            size="small"
            disabled={!canSave}
            onPress={() => finishAfter(() => saveMutation.mutateAsync(store.getState()))}
          />
        </>
      }
    >
      <View className="flex-1" style={{ pointerEvents: phase === 'editing' ? 'auto' : 'none' }}>
        <KeyboardAwareScrollView
          bottomOffset={CARET_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={{ flexGrow: 1, gap: 8, paddingHorizontal: 20, paddingTop: 4 }}
        >
          <EntryMomentField store={store} />
          <TitleField store={store} />
          <BodyField store={store} autoFocus={savedEntry === null} />
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <EntryToolbar store={store} draftStatus={autosave.status} />
        </KeyboardStickyView>
      </View>
      <DiscardGuard
        hasChanges={hasChanges}
        isSaving={phase === 'saving'}
        isFinished={phase === 'finished'}
        onDiscard={autosave.clear}
      />
    </StackScreen>
  );
}
