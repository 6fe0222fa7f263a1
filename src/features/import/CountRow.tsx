import { View } from 'react-native';

import type { IconName } from '@/components/artwork/Icon';
import { IconBadge, type Tone } from '@/components/artwork/IconBadge';
import { AppText } from '@/components/text/AppText';
import { useLocale } from '@/i18n/LocaleProvider';

interface CountRowProps {
  icon: IconName;
  tone: Tone;
  label: string;
  count: number;
}

export function CountRow({ icon, tone, label, count }: CountRowProps) {
  const { formatNumber } = useLocale();
  return (
    <View
      accessible
      aria-label={`${label}: ${formatNumber(count)}`}
      className="min-h-14 flex-row items-center gap-3 py-2"
    >
      <IconBadge icon={icon} tone={tone} size={32} />
      <AppText className="flex-1">{label}</AppText>
      <AppText variant="headline">{formatNumber(count)}</AppText>
    </View>
  );
}
