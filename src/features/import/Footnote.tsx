import { View } from 'react-native';

import { Icon, type IconName } from '@/components/artwork/Icon';
import { AppText } from '@/components/text/AppText';

export function Footnote({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row gap-2 px-1">
      <View className="pt-0.5">
        <Icon name={icon} size={16} color="textSubtle" />
      </View>
      <AppText variant="caption" color="textSubtle" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
