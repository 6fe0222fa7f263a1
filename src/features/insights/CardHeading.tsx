import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';

/** A card's subject, above the sentence that says what its data shows. */
export function CardHeading({ subject, sentence }: { subject: string; sentence: string }) {
  return (
    <View>
      <AppText role="heading" variant="caption" color="textSubtle">
        {subject}
      </AppText>
      <AppText variant="sentence">{sentence}</AppText>
    </View>
  );
}
