import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StackScreen } from '@/components/layout/Screen';
import { DiscardGuard } from '@/components/overlays/DiscardGuard';
import { useDraftAutosave } from '@/hooks/useDraftAutosave';
import { useEditorCompletion } from '@/hooks/useEditorCompletion';
import { useServices } from '@/services/ServicesContext';

import { useCachedDraftRemoval } from './draftListQuery';
import { DeleteEntryButton, SaveEntryButton } from './EntryActions';
import { EntryMomentField } from './EntryMomentField';
import { hasEntryChanges } from './entryRules';
import { createEntryStore, selectEntry, type EntryForm } from './entryStore';
import { BodyField, TitleField } from './EntryTextFields';
import { EntryToolbar } from './EntryToolbar';
import type { EditorContent } from './loadEditorContent';
import { PhotosField } from './photos/EntryPhotos';
import { usePhotoPicker } from './photos/usePhotoPicker';

/** The toolbar's height and one line of text. */
const CARET_CLEARANCE = 150;

interface EntryEditorProps extends EditorContent {
  caretIndex?: number;
  /** The placeholder of the body. */
  prompt?: string;
}

export function EntryEditor({
  draftKey,
  initialForm,
  savedEntry,
  caretIndex,
  prompt,
}: EntryEditorProps) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const insets = useSafeAreaInsets();
  const [store] = useState(() => createEntryStore(initialForm, clock));
  const selectHasChanges = (form: EntryForm) => hasEntryChanges(form, savedEntry);
  const autosave = useDraftAutosave({
    key: draftKey,
    store,
    selectDraft: (form) =>
      selectHasChanges(form) ? { ...selectEntry(form), baseChecksum: form.baseChecksum } : null,
  });
  const removeCachedDraft = useCachedDraftRemoval();
  const { phase, finishAfter } = useEditorCompletion({ ...autosave, clear: clearDraft });
  const picker = usePhotoPicker(store, autosave, draftKey);

  function clearDraft() {
    removeCachedDraft(draftKey);
    return autosave.clear();
  }

  return (
    <StackScreen
      isEditor
      title={t(savedEntry ? 'editor.entry' : 'editor.newEntry')}
      action={
        <>
          {savedEntry && (
            <DeleteEntryButton store={store} savedEntry={savedEntry} finishAfter={finishAfter} />
          )}
          <SaveEntryButton store={store} savedEntry={savedEntry} finishAfter={finishAfter} />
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
          <PhotosField store={store} picker={picker} />
          <TitleField store={store} />
          <BodyField store={store} caretIndex={caretIndex} prompt={prompt} />
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <EntryToolbar store={store} savedEntry={savedEntry} autosave={autosave} picker={picker} />
        </KeyboardStickyView>
      </View>
      <DiscardGuard
        store={store}
        selectHasChanges={(form) => form.pendingPhotoCount > 0 || selectHasChanges(form)}
        phase={phase}
        onDiscard={clearDraft}
      />
    </StackScreen>
  );
}
