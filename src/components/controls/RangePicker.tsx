import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMonthRange } from '@/domain/calendar';
import type { DayKey, DayRange } from '@/domain/day';
import { useToday } from '@/hooks/useClock';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useLocale } from '@/i18n/LocaleProvider';

import { SegmentedControl } from './SegmentedControl';
import { Touchable } from './Touchable';
import { Icon } from '../artwork/Icon';
import { DateTimePrompt } from '../overlays/DateTimePrompt';
import { AppText } from '../text/AppText';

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
  const isStacked = useHasLargeText();
  const labelText = (
    <AppText variant="label" color="textMuted" className="min-w-9">
      {label}
    </AppText>
  );
  return (
    <>
      <Touchable
        aria-label={`${label} ${formatList([primaryDate, secondaryDate])}`}
        onPress={prompt.open}
        className="min-h-12 flex-row items-center gap-3 rounded-field border border-border bg-surface px-3 py-1.5"
      >
        {!isStacked && labelText}
        <View className="flex-1">
          {isStacked && labelText}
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

const CUSTOM_INDEX = -1;

interface RangePickerProps<Range> {
  /** The choices before the custom one. An undefined range stands for the whole journal. */
  presets: { label: string; accessibilityLabel?: string; range: Range }[];
  range: Range;
  onChange: (range: Range | DayRange) => void;
}

/** Moving one end past the other moves both, so the range is never reversed. */
export function RangePicker<Range extends DayRange | undefined>({
  presets,
  range,
  onChange,
}: RangePickerProps<Range>) {
  const { t } = useTranslation();
  const { primaryCalendar, adjustments } = useLocale();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  // A custom range starts as the preset that was selected, so `range` alone cannot tell them apart.
  const [isCustom, setIsCustom] = useState(false);
  const monthToDate = { ...getMonthRange(today, primaryCalendar, adjustments), lastDay: today };
  const selectedIndex = isCustom
    ? CUSTOM_INDEX
    : presets.findIndex(
        (preset) =>
          preset.range?.firstDay === range?.firstDay && preset.range?.lastDay === range?.lastDay,
      );

  function selectSegment(index: number) {
    const preset = presets[index];
    setIsCustom(!preset);
    onChange(preset ? preset.range : (range ?? monthToDate));
  }

  return (
    <View className="gap-2">
      <SegmentedControl
        segments={[
          ...presets.map(({ label, accessibilityLabel }, index) => ({
            value: index,
            label,
            accessibilityLabel,
          })),
          {
            value: CUSTOM_INDEX,
            label: t('common.range.custom'),
            // Beside several presets, a small phone has no room for the label, unless the row wraps.
            ...(presets.length > 1 &&
              !hasLargeText && { icon: 'calendar-outline' as const, isIconOnly: true }),
          },
        ]}
        value={selectedIndex}
        onChange={selectSegment}
      />
      {range && selectedIndex === CUSTOM_INDEX && (
        <>
          <DayField
            label={t('common.range.firstDay')}
            day={range.firstDay}
            onChange={(day) =>
              onChange({ firstDay: day, lastDay: day > range.lastDay ? day : range.lastDay })
            }
          />
          <DayField
            label={t('common.range.lastDay')}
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
