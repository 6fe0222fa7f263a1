import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, useWindowDimensions } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { AppText } from '@/components/text/AppText';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { useTheme } from '@/theme/ThemeProvider';

/** One whole photo, as large as the window allows. The gallery limits panning to its bounds. */
export function ViewerPage({ photoId }: { photoId: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const source = usePhotoSource(photoId, 'full');

  if (source === undefined) return <ActivityIndicator color={colors.onSky} />;
  if (source === null) return <AppText color="onSky">{t('photos.unavailable')}</AppText>;
  return (
    <Image
      testID={`viewer-photo-${photoId}`}
      source={{ uri: source.uri }}
      resizeMethod="scale"
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      style={fitContainer(source.width / source.height, { width, height })}
    />
  );
}
