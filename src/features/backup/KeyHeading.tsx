import { View } from 'react-native';

import { IconBadge } from '@/components/artwork/IconBadge';
import { AppText } from '@/components/text/AppText';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';

export function KeyHeading({ title, message }: { title: string; message: string }) {
  const isCompact = useIsCompactHeight();
  return (
    <View className="items-center gap-1">
      {!isCompact && <IconBadge icon="key" tone="accent" size={68} />}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center" className="max-w-[270px]">
        {message}
      </AppText>
    </View>
  );
}
