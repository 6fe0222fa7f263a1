import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LIST_PHOTO_COUNT } from '@/domain/photos';

import { MorePhotosBadge } from './MorePhotosBadge';
import { PhotoImage } from './PhotoImage';

/** The first thumbnails of an entry, in its row of a list. Its height is known before they load. */
export function PhotoStrip({ photoIds }: { photoIds: string[] }) {
  const { t } = useTranslation();
  if (photoIds.length === 0) return null;
  return (
    <View
      role="img"
      aria-label={t('photos.count', { count: photoIds.length })}
      className="mt-2 max-w-sm flex-row gap-1.5"
    >
      {Array.from({ length: LIST_PHOTO_COUNT }, (_, index) => (
        <View key={index} className="aspect-[4/3] flex-1">
          {photoIds[index] && (
            <PhotoImage photoId={photoIds[index]} className="flex-1 rounded-xl" />
          )}
        </View>
      ))}
      <MorePhotosBadge hiddenCount={photoIds.length - LIST_PHOTO_COUNT} />
    </View>
  );
}
