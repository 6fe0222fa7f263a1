import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import type { DayKey } from '@/domain/day';
import { areItemsWithinLimit, type GratitudeEdits } from '@/domain/gratitude';
import { useLocale } from '@/i18n/LocaleProvider';

interface OtherEditedDaysProps {
  edits: GratitudeEdits;
  selectedDay: DayKey;
  onSelect: (day: DayKey) => void;
}

/** Links to each other day with unsaved text, since Save and Discard apply to those days too. */
export function OtherEditedDays({ edits, selectedDay, onSelect }: OtherEditedDaysProps) {
  const { t } = useTranslation();
  const { formatDatePair } = useLocale();
  const otherEdits = Object.entries(edits).filter(([day]) => day !== selectedDay);
  if (otherEdits.length === 0) return null;

  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      {otherEdits.map(([day, items]) => {
        const [date] = formatDatePair(day, { hasYear: false });
        const isValid = areItemsWithinLimit(items);
        return (
          <Chip
            key={day}
            icon={isValid ? 'create-outline' : 'alert-circle'}
            label={t(isValid ? 'gratitude.unsavedDay' : 'gratitude.tooLongDay', { date })}
            onPress={() => onSelect(day)}
          />
        );
      })}
    </View>
  );
}
