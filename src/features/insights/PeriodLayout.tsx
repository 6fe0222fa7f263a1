import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PeriodStepper } from '@/components/calendar/PeriodStepper';
import { SegmentedControl, type Segment } from '@/components/controls/SegmentedControl';
import { ScreenScroll } from '@/components/layout/Screen';
import { AppText } from '@/components/text/AppText';
import { findFirstLogDay } from '@/db/insights';
import {
  getPeriodRange,
  INSIGHT_PERIODS,
  isPremiumPeriod,
  type InsightPeriod,
  type PeriodSelection,
} from '@/domain/insights';
import { useIsPremium } from '@/features/premium';
import { useToday } from '@/hooks/useClock';
import { useScreenQuery } from '@/hooks/useDatabaseQuery';
import { useLocale } from '@/i18n/LocaleProvider';

interface SelectionProps {
  selection: PeriodSelection;
  onChange: (selection: PeriodSelection) => void;
}

/** Steps from the period that ends today back to the one that has the journal's first log. */
function RangeStepper({ selection, onChange }: SelectionProps) {
  const range = getPeriodRange(selection, useToday());
  const [primaryDates, secondaryDates] = useLocale().formatRangePair(range);
  const { data: firstLogDay = null } = useScreenQuery(['firstLogDay'], findFirstLogDay);
  const { period, stepsBack } = selection;

  return (
    <View className="-mx-2 -my-1">
      <PeriodStepper
        period="range"
        hasPrevious={firstLogDay !== null && firstLogDay < range.firstDay}
        hasNext={stepsBack > 0}
        onStep={(stepCount) => onChange({ period, stepsBack: stepsBack - stepCount })}
      >
        <View accessible aria-live="polite">
          <AppText variant="label" align="center">
            {primaryDates}
          </AppText>
          <AppText variant="caption" color="textSubtle" align="center">
            {secondaryDates}
          </AppText>
        </View>
      </PeriodStepper>
    </View>
  );
}

/** The controls that select a period, above the scrolling cards. */
export function PeriodLayout(props: SelectionProps & { children: ReactNode }) {
  const { selection, onChange, children } = props;
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const isLocked = (period: InsightPeriod) => !isPremium && isPremiumPeriod(period);
  const hasStepper = selection.period !== 'allTime' && !isLocked(selection.period);

  function createSegment(value: InsightPeriod): Segment<InsightPeriod> {
    const label = t(`insights.shortPeriods.${value}`);
    const name = t(`insights.periods.${value}`);
    return isLocked(value)
      ? { value, label, accessibilityLabel: t('insights.locked', { name }), icon: 'lock-closed' }
      : { value, label, accessibilityLabel: name };
  }

  return (
    <>
      <View className="px-5 pb-1 pt-2">
        <SegmentedControl
          segments={INSIGHT_PERIODS.map(createSegment)}
          value={selection.period}
          onChange={(period) => onChange({ period, stepsBack: 0 })}
        />
      </View>
      <ScreenScroll>
        {hasStepper && <RangeStepper selection={selection} onChange={onChange} />}
        {children}
      </ScreenScroll>
    </>
  );
}
