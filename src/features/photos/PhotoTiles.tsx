import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { Icon } from '@/components/artwork/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { MAX_ENTRY_PHOTO_COUNT } from '@/domain/photos';
import { useTheme } from '@/theme/ThemeProvider';

const TILE_CLASSES = 'h-20 w-20 items-center justify-center rounded-field';

interface PhotoTilesProps {
  photoIds: string[];
  /** Picked photos that are not stored yet. */
  pendingCount: number;
  onSelect: (photoId: string) => void;
  onAdd: () => void;
}

/** The photos of an entry that is being edited, in a row that scrolls past the screen's gutter. */
export function PhotoTiles({ photoIds, pendingCount, onSelect, onAdd }: PhotoTilesProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const total = photoIds.length;
  if (total + pendingCount === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="grow gap-2 px-5 py-1"
    >
      {photoIds.map((photoId, index) => (
        <Touchable
          key={photoId}
          aria-label={t('photos.position', { position: index + 1, total })}
          onPress={() => onSelect(photoId)}
        >
          <PhotoImage photoId={photoId} className={TILE_CLASSES} />
        </Touchable>
      ))}
      {Array.from({ length: pendingCount }, (_, index) => (
        <View key={index} className={`bg-surfaceMuted ${TILE_CLASSES}`}>
          <ActivityIndicator aria-label={t('photos.adding')} color={colors.primary} />
        </View>
      ))}
      {pendingCount === 0 && total < MAX_ENTRY_PHOTO_COUNT && (
        <Touchable
          aria-label={t('photos.add')}
          onPress={onAdd}
          className={`bg-primarySoft ${TILE_CLASSES}`}
        >
          <Icon name="add" size={28} color="primary" />
        </Touchable>
      )}
    </ScrollView>
  );
}
