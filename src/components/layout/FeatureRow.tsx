import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';

import type { IconName } from '../artwork/Icon';
import { IconBadge, type Tone } from '../artwork/IconBadge';
import { AppText } from '../text/AppText';

interface FeatureRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description: string;
}

/** An icon badge beside a title and one explanatory line. */
export function FeatureRow({ icon, tone, title, description }: FeatureRowProps) {
  const isStacked = useHasLargeText();
  return (
    <View className={isStacked ? 'gap-1' : 'flex-row items-center gap-3'}>
      <IconBadge icon={icon} tone={tone} size={44} />
      <View className={isStacked ? '' : 'flex-1'}>
        <AppText variant="headline">{title}</AppText>
        <AppText variant="caption" color="textSubtle">
          {description}
        </AppText>
      </View>
    </View>
  );
}
