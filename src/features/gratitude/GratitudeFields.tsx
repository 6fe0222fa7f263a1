import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type TextInput } from 'react-native';

import { AppTextInput, type AppTextInputProps } from '@/components/controls/AppTextInput';
import { AppText } from '@/components/text/AppText';
import { CharacterCounter } from '@/components/text/CharacterCounter';
import type { DayKey } from '@/domain/day';
import { GRATITUDE_ITEM_INDEXES, selectPrompt, type GratitudeItemIndex } from '@/domain/gratitude';
import { TEXT_LIMITS, type GratitudeItems } from '@/domain/records';
import { useSettings } from '@/hooks/useSettings';
import { useLocale } from '@/i18n/LocaleProvider';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

function NumberedField({ number, ...inputProps }: AppTextInputProps & { number: number }) {
  const { formatNumber } = useLocale();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`flex-row gap-3 rounded-card border bg-surface px-4 ${
        isFocused ? 'border-primary' : 'border-border'
      }`}
    >
      <View
        aria-hidden
        className="mt-4 h-8 w-8 items-center justify-center rounded-xl bg-accentSoft"
      >
        <AppText variant="headline" color="accent" maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}>
          {formatNumber(number)}
        </AppText>
      </View>
      <View className="flex-1 pb-2">
        <AppTextInput
          multiline
          scrollEnabled={false}
          submitBehavior="submit"
          variant="journal"
          className="min-h-[92px] px-0 pb-2 pt-4"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
        <CharacterCounter text={inputProps.value} limit={TEXT_LIMITS.gratitudeItem} />
      </View>
    </View>
  );
}

interface GratitudeFieldsProps {
  day: DayKey;
  items: GratitudeItems;
  onChange: (items: GratitudeItems) => void;
}

export function GratitudeFields({ day, items, onChange }: GratitudeFieldsProps) {
  const { t } = useTranslation();
  const { faithPromptsOn } = useSettings();
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const prompts = t(`gratitude.prompts.${faithPromptsOn ? 'faith' : 'neutral'}`, {
    returnObjects: true,
  });

  function changeItem(index: GratitudeItemIndex, text: string) {
    const nextItems: GratitudeItems = [...items];
    nextItems[index] = text;
    onChange(nextItems);
  }

  function focusNextField(index: GratitudeItemIndex) {
    const nextInput = inputsRef.current[index + 1];
    if (nextInput) nextInput.focus();
    else Keyboard.dismiss();
  }

  return GRATITUDE_ITEM_INDEXES.map((index) => (
    <NumberedField
      key={index}
      ref={(input) => void (inputsRef.current[index] = input)}
      number={index + 1}
      label={t(`gratitude.items.${index}`)}
      placeholder={selectPrompt(prompts, day, index)}
      value={items[index]}
      returnKeyType={index === items.length - 1 ? 'done' : 'next'}
      onChangeText={(text) => changeItem(index, text)}
      onSubmitEditing={() => focusNextField(index)}
    />
  ));
}
