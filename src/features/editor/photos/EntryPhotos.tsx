import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Chip } from '@/components/controls/Chip';
import { AlertText } from '@/components/text/AlertText';
import { MAX_ENTRY_PHOTO_COUNT } from '@/domain/photos';
import { PhotoOrderSheet, PhotoTiles } from '@/features/photos';
import { useOverlayState } from '@/hooks/useOverlayState';

import type { PhotoPicker } from './usePhotoPicker';
import type { EntryStore } from '../entryStore';

interface EntryPhotosProps {
  store: EntryStore;
  picker: PhotoPicker;
}

export function PhotosField({ store, picker }: EntryPhotosProps) {
  const photoIds = useStore(store, (form) => form.photoIds);
  const pendingCount = useStore(store, (form) => form.pendingPhotoCount);
  const sheet = useOverlayState<string>();
  return (
    <>
      <PhotoTiles
        photoIds={photoIds}
        pendingCount={pendingCount}
        onSelect={sheet.open}
        onAdd={picker.pickPhotos}
      />
      <PhotoOrderSheet
        sheet={sheet}
        photoIds={photoIds}
        onChange={(nextPhotoIds) => store.setState({ photoIds: nextPhotoIds })}
      />
    </>
  );
}

/** Opens the picker. It also counts the photos, whose tiles a long body scrolls out of view. */
export function PhotosChip({ store, picker }: EntryPhotosProps) {
  const { t } = useTranslation();
  const count = useStore(store, (form) => form.photoIds.length);
  const isAdding = useStore(store, (form) => form.pendingPhotoCount > 0);
  const idleLabel = count > 0 ? t('photos.count', { count }) : t('photos.title');
  return (
    <Chip
      label={isAdding ? t('photos.adding') : idleLabel}
      icon="image-outline"
      endIcon={count > 0 && count < MAX_ENTRY_PHOTO_COUNT ? 'add' : undefined}
      isSelected={count > 0}
      onPress={picker.pickPhotos}
    />
  );
}

export function PickFailureText({ picker }: Pick<EntryPhotosProps, 'picker'>) {
  const { t } = useTranslation();
  if (picker.failure === null) return null;
  return (
    <AlertText variant="caption" className="px-1">
      {t(`photos.errors.${picker.failure}`)}
    </AlertText>
  );
}
