import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Card } from './Card';
import { Icon, type IconName } from '../artwork/Icon';
import { IconBadge, type Tone } from '../artwork/IconBadge';
import { AppText } from '../text/AppText';
import { UserText } from '../text/UserText';

interface LinkCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description: string;
  /** Replaces the chevron. */
  detail?: string;
  onPress: () => void;
}

/** A one-line summary that opens another screen. */
export function LinkCard({ icon, tone, title, description, detail, onPress }: LinkCardProps) {
  const isStacked = useHasLargeText();
  const detailText = detail ? (
    <AppText variant="caption" color="textSubtle">
      {detail}
    </AppText>
  ) : null;
  return (
    <Card className="flex-row items-center gap-3 px-4 py-3" onPress={onPress}>
      <IconBadge icon={icon} tone={tone} />
      <View className="flex-1">
        <AppText variant="headline">{title}</AppText>
        <UserText
          variant="caption"
          color="textSubtle"
          numberOfLines={isStacked ? 3 : 1}
          text={description}
        />
        {isStacked && detailText}
      </View>
      {detailText && !isStacked ? (
        detailText
      ) : (
        <Icon name="chevron-forward" size={18} color="textSubtle" />
      )}
    </Card>
  );
}
