import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType, type SwipeDirection } from 'react-native-zoom-toolkit';

import { IconButton } from '@/components/controls/IconButton';
import { Overlay } from '@/components/overlays/Overlay';
import { AppText } from '@/components/text/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { OverlayState } from '@/hooks/useOverlayState';
import { useLocale } from '@/i18n/LocaleProvider';

import { ViewerPage } from './ViewerPage';

const PAGE_GAP = 16;
const MAX_ZOOM_SCALE = 4;
/** The open photo and its two neighbors. A decoded photo takes up to 16 MB. */
const MOUNTED_PAGE_COUNT = 3;

const renderPage = (photoId: string) => <ViewerPage photoId={photoId} />;

interface ViewerContentProps {
  photoIds: string[];
  initialIndex: number;
  onClose: () => void;
}

function ViewerContent({ photoIds, initialIndex, onClose }: ViewerContentProps) {
  const { t } = useTranslation();
  const { direction } = useLocale();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const total = photoIds.length;
  const position = t('photos.position', { position: index + 1, total });
  useAnnouncement(position);

  function closeOnSwipeDown(swipeDirection: SwipeDirection) {
    if (swipeDirection === 'down' && galleryRef.current?.getState().scale === 1) onClose();
  }

  return (
    <View role="dialog" aria-label={t('photos.title')} className="flex-1 bg-scrim">
      <StatusBar style="light" />
      <Gallery
        ref={galleryRef}
        data={photoIds}
        renderItem={renderPage}
        initialIndex={initialIndex}
        rtl={direction === 'rtl'}
        gap={PAGE_GAP}
        maxScale={MAX_ZOOM_SCALE}
        windowSize={MOUNTED_PAGE_COUNT}
        onIndexChange={setIndex}
        onSwipe={closeOnSwipeDown}
      />
      <View
        className="absolute start-3 rounded-full bg-photoControl"
        style={{ top: insets.top + 8 }}
      >
        <IconButton icon="close" color="onSky" label={t('common.close')} onPress={onClose} />
      </View>
      {total > 1 && (
        <View
          className="absolute max-w-full flex-row items-center self-center rounded-full bg-photoControl"
          style={{ bottom: insets.bottom + 16 }}
        >
          <IconButton
            icon="chevron-back"
            color="onSky"
            label={t('photos.previous')}
            disabled={index === 0}
            onPress={() => galleryRef.current?.setIndex(index - 1)}
          />
          <AppText variant="label" color="onSky" align="center" className="shrink">
            {position}
          </AppText>
          <IconButton
            icon="chevron-forward"
            color="onSky"
            label={t('photos.next')}
            disabled={index === total - 1}
            onPress={() => galleryRef.current?.setIndex(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

interface PhotoViewerProps {
  /** Opened with the index of a photo. */
  viewer: OverlayState<number>;
  photoIds: string[];
}

/** Fills the screen, with swipe and zoom. It is an `Overlay`, so the lock hides it. */
export function PhotoViewer({ viewer, photoIds }: PhotoViewerProps) {
  return (
    <Overlay placement="center" isOpen={viewer.isOpen} onClose={viewer.close}>
      <ViewerContent photoIds={photoIds} initialIndex={viewer.value ?? 0} onClose={viewer.close} />
    </Overlay>
  );
}
