import { View } from 'react-native';

import { useLocale } from '@/i18n/LocaleProvider';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

import { AppText } from '../text/AppText';

/** Sits in the corner of the last visible photo, and counts those that follow it. */
export function MorePhotosBadge({ hiddenCount }: { hiddenCount: number }) {
  const { formatNumber } = useLocale();
  if (hiddenCount <= 0) return null;
  return (
    <View aria-hidden className="absolute bottom-1.5 end-1.5 rounded-full bg-surface px-2">
      <AppText
        variant="caption"
        font="sansSemibold"
        maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
      >
        {`+${formatNumber(hiddenCount)}`}
      </AppText>
    </View>
  );
}
