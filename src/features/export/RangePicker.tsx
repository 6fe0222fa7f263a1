import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/artwork/Icon';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Touchable } from '@/components/controls/Touchable';
import { DateTimePrompt } from '@/components/overlays/DateTimePrompt';
import { AppText } from '@/components/text/AppText';
import { getMonthRange } from '@/domain/calendar';
import type { DayKey, DayRange } from '@/domain/day';
import { useToday } from '@/hooks/useClock';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useLocale } from '@/i18n/LocaleProvider';

interface DayFieldProps {
  label: string;
  day: DayKey;
  onChange: (day: DayKey) => void;
}

function DayField({ label, day, onChange }: DayFieldProps) {
  const today = useToday();
  const { formatDatePair, formatList } = useLocale();
  const [primaryDate, secondaryDate] = formatDatePair(day);
  const prompt = useOverlayState();
  return (
    <>
      <Touchable
        aria-label={`${label} ${formatList([primaryDate, secondaryDate])}`}
        onPress={prompt.open}
        className="min-h-12 flex-row items-center gap-3 rounded-field border border-border px-3 py-1.5"
      >
        <AppText variant="label" color="textMuted" className="min-w-9">
          {label}
        </AppText>
        <View className="flex-1">
          <AppText variant="label" color="primary">
            {primaryDate}
          </AppText>
          <AppText variant="caption" color="textSubtle">
            {secondaryDate}
          </AppText>
        </View>
        <Icon name="calendar-outline" size={16} />
      </Touchable>
      <DateTimePrompt
        prompt={prompt}
        mode="date"
        title={label}
        value={day}
        maxDay={today}
        onConfirm={onChange}
      />
    </>
  );
}

interface RangePickerProps {
  /** Undefined selects the whole journal. */
  range: DayRange | undefined;
  onChange: (range: DayRange | undefined) => void;
}

/** Moving one end past the other moves both, so the range is never reversed. */
export function RangePicker({ range, onChange }: RangePickerProps) {
  const { t } = useTranslation();
  const { primaryCalendar, adjustments } = useLocale();
  const today = useToday();
  const monthToDate = { ...getMonthRange(today, primaryCalendar, adjustments), lastDay: today };

  return (
    <View className="gap-2">
      <SegmentedControl
        segments={[
          { value: 'all', label: t('exporting.range.all') },
          { value: 'custom', label: t('exporting.range.custom') },
        ]}
        value={range ? 'custom' : 'all'}
        onChange={(value) => onChange(value === 'all' ? undefined : (range ?? monthToDate))}
      />
      {range && (
        <>
          <DayField
            label={t('exporting.range.firstDay')}
            day={range.firstDay}
            onChange={(day) =>
              onChange({ firstDay: day, lastDay: day > range.lastDay ? day : range.lastDay })
            }
          />
          <DayField
            label={t('exporting.range.lastDay')}
            day={range.lastDay}
            onChange={(day) =>
              onChange({ firstDay: day < range.firstDay ? day : range.firstDay, lastDay: day })
            }
          />
        </>
      )}
    </View>
  );
}
