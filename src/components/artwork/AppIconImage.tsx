import { Image, View } from 'react-native';

import type { IconId } from '@/domain/settings';

import defaultImage from '../../../assets/icons/default.png';
import disguiseImage from '../../../assets/icons/disguise.png';
import duneImage from '../../../assets/icons/dune.png';
import nightImage from '../../../assets/icons/night.png';
import roseImage from '../../../assets/icons/rose.png';

const ICON_IMAGES: Record<IconId, number> = {
  default: defaultImage,
  night: nightImage,
  dune: duneImage,
  rose: roseImage,
  disguise: disguiseImage,
};

/** The image that the launcher shows, as wide as its parent. */
export function AppIconImage({ iconId }: { iconId: IconId }) {
  return (
    <View aria-hidden className="aspect-square overflow-hidden rounded-field">
      <Image
        source={ICON_IMAGES[iconId]}
        // Android would otherwise decode all 1024 x 1024 pixels.
        resizeMethod="resize"
        style={{ width: '100%', height: '100%' }}
      />
    </View>
  );
}
