import { View } from 'react-native';

import type { IconName } from '@/components/artwork/Icon';
import { Button } from '@/components/controls/Button';
import { AlertText } from '@/components/text/AlertText';

interface ReminderNoticeProps {
  message: string;
  actionLabel: string;
  actionIcon: IconName;
  onPress: () => void;
}

/** Says why the reminder will not follow its switch, and offers the remedy. */
export function ReminderNotice({ message, actionLabel, actionIcon, onPress }: ReminderNoticeProps) {
  return (
    <View className="my-3 items-center rounded-field bg-accentSoft px-3 pt-3">
      <AlertText color="accent" align="center">
        {message}
      </AlertText>
      <Button
        label={actionLabel}
        variant="plain"
        size="small"
        icon={actionIcon}
        onPress={onPress}
      />
    </View>
  );
}
