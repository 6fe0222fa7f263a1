import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';

export function CardHeading({ title, caption }: { title: string; caption: string }) {
  return (
    <View className="shrink">
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText variant="caption" color="textSubtle">
        {caption}
      </AppText>
    </View>
  );
}
