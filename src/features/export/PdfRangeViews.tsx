import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ScreenScroll } from '@/components/layout/Screen';
import { ScreenScrollWithFooter } from '@/components/layout/ScreenScrollWithFooter';
import { SettingsGroup, SettingsRow } from '@/components/layout/SettingsRow';
import { EmptyState } from '@/components/status/EmptyState';
import type { DayRange } from '@/domain/day';
import { useLocale } from '@/i18n/LocaleProvider';

import { formatRangePair } from './formatRangePair';
import { MAX_PAGE_COUNT } from './pdf/pageBudget';

export function EmptyRangeView({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation();
  return (
    <ScreenScroll>
      <EmptyState
        illustration="calendar"
        title={t('exporting.emptyTitle')}
        message={t('exporting.emptyMessage')}
      >
        <Button label={t('exporting.changeOptions')} variant="secondary" onPress={onBack} />
      </EmptyState>
    </ScreenScroll>
  );
}

interface PdfPartsViewProps {
  parts: DayRange[];
  onSelect: (range: DayRange) => void;
  onBack: () => void;
}

/** Suggests the ranges into which a journal that is too large for one PDF divides. */
export function PdfPartsView({ parts, onSelect, onBack }: PdfPartsViewProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <ScreenScrollWithFooter
      footer={<Button label={t('exporting.changeOptions')} variant="plain" onPress={onBack} />}
    >
      <View>
        <EmptyState
          illustration="book"
          title={t('exporting.tooLargeTitle')}
          message={t('exporting.tooLargeMessage', { limit: MAX_PAGE_COUNT })}
        />
      </View>
      <SettingsGroup>
        {parts.map((part) => {
          const [primaryRange, secondaryRange] = formatRangePair(locale, part);
          return (
            <SettingsRow
              key={part.firstDay}
              icon="book"
              label={primaryRange}
              description={secondaryRange}
              onPress={() => onSelect(part)}
            />
          );
        })}
      </SettingsGroup>
    </ScreenScrollWithFooter>
  );
}
