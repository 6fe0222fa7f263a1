import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Chip } from '@/components/controls/Chip';
import { useToastClearance } from '@/components/overlays/toastPosition';
import { DraftIndicator } from '@/components/status/DraftIndicator';
import { FooterFontScale } from '@/components/text/FontScaleLimit';
import type { Entry } from '@/domain/records';
import { MoodSelector } from '@/features/mood';
import { TagSheet } from '@/features/tags';
import type { DraftAutosave } from '@/hooks/useDraftAutosave';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useTagsById } from '@/hooks/useTags';

import type { EntryStore } from './entryStore';
import { BodyCounter } from './EntryTextFields';
import { PhotosChip, PickFailureText } from './photos/EntryPhotos';
import type { PhotoPicker } from './photos/usePhotoPicker';
import { SaveHint } from './SaveHint';

interface EntryToolbarProps {
  store: EntryStore;
  savedEntry: Entry | null;
  autosave: DraftAutosave;
  picker: PhotoPicker;
}

export function EntryToolbar({ store, savedEntry, autosave, picker }: EntryToolbarProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const moodScore = useStore(store, (entry) => entry.moodScore);
  const tagIds = useStore(store, (entry) => entry.tagIds);
  const tags = useTagsById(tagIds);
  const keepToastsAbove = useToastClearance();
  const tagSheet = useOverlayState();

  return (
    <View
      className="gap-1.5 border-t border-border bg-surface pt-2"
      style={{ paddingBottom: insets.bottom + 8 }}
      onLayout={keepToastsAbove}
    >
      <FooterFontScale>
        <View className="px-4">
          <PickFailureText picker={picker} />
          <SaveHint store={store} savedEntry={savedEntry} />
          <BodyCounter store={store} />
          <View className="flex-row items-center justify-between gap-1">
            <MoodSelector
              score={moodScore}
              onSelect={(score) =>
                store.setState({ moodScore: score === moodScore ? null : score })
              }
            />
            <DraftIndicator autosave={autosave} />
          </View>
        </View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow gap-2 px-5"
        >
          <PhotosChip store={store} picker={picker} />
          <Chip label={t('tags.title')} icon="pricetag-outline" onPress={tagSheet.open} />
          {tags.map((tag) => (
            <Chip
              key={tag.id}
              isSelected
              label={tag.name}
              emoji={tag.emoji}
              onPress={tagSheet.open}
            />
          ))}
        </ScrollView>
      </FooterFontScale>
      <TagSheet
        sheet={tagSheet}
        score={moodScore}
        tagIds={tagIds}
        onChange={(nextTagIds) => store.setState({ tagIds: nextTagIds })}
      />
    </View>
  );
}
