import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DayRange } from '@/domain/day';

import { useMonthTitles } from './useMonthTitles';
import { Icon } from '../artwork/Icon';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';

/** The name of `month` in both calendars, as the button that opens a `MonthPicker`. */
export function MonthButton({ month, onPress }: { month: DayRange; onPress: () => void }) {
  const { t } = useTranslation();
  const { title, subtitle } = useMonthTitles(month);
  return (
    <Touchable
      accessibilityHint={t('journal.chooseMonth')}
      onPress={onPress}
      className="max-w-full items-center"
    >
      <View className="max-w-full flex-row items-center gap-1">
        <AppText variant="title" align="center" className="shrink" style={{ fontSize: 20 }}>
          {title}
        </AppText>
        <Icon name="chevron-down" size={14} color="textSubtle" />
      </View>
      <AppText variant="caption" color="textSubtle" align="center">
        {subtitle}
      </AppText>
    </Touchable>
  );
}
