import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/artwork/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { AppText } from '@/components/text/AppText';
import { useServices } from '@/services/ServicesContext';

// prettier-ignore
const EMOJIS = [
  '💼', '🏡', '☕', '📚', '🏃', '😴', '🍲', '📖', '✈️', '🌿', '❤️', '👶',
  '🎉', '🎁', '📞', '🤝', '🤲', '🕌', '🌙', '🧘', '🚶', '⚽', '🏊', '🚲',
  '💪', '💊', '🤒', '🍳', '🍰', '🛒', '🧹', '🚗', '💰', '💻', '📱', '🎮',
  '🎬', '🎧', '🎨', '✍️', '🐈', '🌳', '🏖️', '⛺', '☀️', '🌧️', '⭐',
];

interface EmojiPickerProps {
  emoji: string | null;
  onChange: (emoji: string | null) => void;
}

export function EmojiPicker({ emoji, onChange }: EmojiPickerProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  // An imported tag can have an emoji that the list lacks.
  const [options] = useState(() => [...new Set([null, emoji, ...EMOJIS])]);

  function selectOption(option: string | null) {
    haptics.play('selection');
    onChange(option);
  }

  return (
    <View role="radiogroup" aria-label={t('tags.emoji')} className="flex-row flex-wrap">
      {options.map((option) => (
        <View key={option ?? 'none'} className="w-[16.66%] items-center py-0.5">
          <Touchable
            role="radio"
            aria-label={option ?? t('tags.noEmoji')}
            aria-checked={option === emoji}
            onPress={() => selectOption(option)}
            className={`h-11 w-11 items-center justify-center rounded-field border ${
              option === emoji ? 'border-primary bg-primarySoft' : 'border-transparent'
            }`}
          >
            {option === null ? (
              <Icon name="ban-outline" size={22} color="textSubtle" />
            ) : (
              <AppText variant="title" allowFontScaling={false}>
                {option}
              </AppText>
            )}
          </Touchable>
        </View>
      ))}
    </View>
  );
}
