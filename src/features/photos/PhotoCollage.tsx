import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { MorePhotosBadge } from '@/components/photos/MorePhotosBadge';
import { PhotoImage } from '@/components/photos/PhotoImage';
import type { PhotoVariant } from '@/domain/photos';
import { useOverlayState } from '@/hooks/useOverlayState';

import { PhotoViewer } from './PhotoViewer';

const MAX_TILE_COUNT = 3;

/** One photo, two side by side, or a large one beside two small ones. Each opens the viewer. */
export function PhotoCollage({ photoIds }: { photoIds: string[] }) {
  const { t } = useTranslation();
  const viewer = useOverlayState<number>();
  const total = photoIds.length;
  if (total === 0) return null;

  function renderTile(index: number, variant: PhotoVariant, className: string) {
    const photoId = photoIds[index];
    if (photoId === undefined) return null;
    return (
      <Touchable
        aria-label={t('photos.position', { position: index + 1, total })}
        onPress={() => viewer.open(index)}
        className={className}
      >
        <PhotoImage photoId={photoId} variant={variant} className="flex-1" />
        {index === MAX_TILE_COUNT - 1 && <MorePhotosBadge hiddenCount={total - MAX_TILE_COUNT} />}
      </Touchable>
    );
  }

  return (
    <View
      className="flex-row gap-1 overflow-hidden rounded-card"
      style={{ aspectRatio: total === 1 ? 4 / 3 : 5 / 3 }}
    >
      {renderTile(0, 'full', 'flex-[2]')}
      {total < MAX_TILE_COUNT ? (
        renderTile(1, 'full', 'flex-[2]')
      ) : (
        <View className="flex-1 gap-1">
          {renderTile(1, 'thumbnail', 'flex-1')}
          {renderTile(2, 'thumbnail', 'flex-1')}
        </View>
      )}
      <PhotoViewer viewer={viewer} photoIds={photoIds} />
    </View>
  );
}
