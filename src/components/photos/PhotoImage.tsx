import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import type { PhotoVariant } from '@/domain/photos';
import { usePhotoSource } from '@/hooks/usePhotoSource';

import { Icon } from '../artwork/Icon';

interface PhotoImageProps {
  photoId: string;
  variant?: PhotoVariant;
  /** Gives the size and the corners. */
  className: string;
  resizeMode?: 'cover' | 'contain';
}

/**
 * Decorative: the control around it carries the label. React Native's `Image` caches a data URI
 * only in memory, whereas expo-image writes to disk.
 */
export function PhotoImage(props: PhotoImageProps) {
  const { photoId, variant = 'thumbnail', className, resizeMode = 'cover' } = props;
  const { t } = useTranslation();
  const source = usePhotoSource(photoId, variant);
  return (
    <View className={`items-center justify-center overflow-hidden bg-surfaceMuted ${className}`}>
      {source && (
        <Image
          testID={`photo-${photoId}`}
          source={{ uri: source.uri }}
          resizeMode={resizeMode}
          resizeMethod="resize"
          fadeDuration={0}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
      {source === null && (
        <View role="img" aria-label={t('photos.unavailable')}>
          <Icon name="alert-circle-outline" size={24} color="textSubtle" />
        </View>
      )}
    </View>
  );
}
