import { View } from 'react-native';

import { Mark } from '@/components/artwork/Mark';
import { AppText } from '@/components/text/AppText';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';

export function PasscodeHeading({ title }: { title: string }) {
  const isCompact = useIsCompactHeight();
  return (
    <View className="items-center gap-1 pt-2">
      <Mark size={isCompact ? 48 : 76} isOnSky />
      <AppText
        role="heading"
        variant={isCompact ? 'title' : 'display'}
        color="onSky"
        align="center"
      >
        {title}
      </AppText>
    </View>
  );
}
