import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ScreenScroll } from '@/components/layout/Screen';
import { ScreenScrollWithFooter } from '@/components/layout/ScreenScrollWithFooter';
import { SettingsGroup, SettingsRow } from '@/components/layout/SettingsRow';
import { EmptyState } from '@/components/status/EmptyState';
import type { DayRange } from '@/domain/day';
import { useLocale } from '@/i18n/LocaleProvider';

import type { FileFormat } from './createExportFile';
import { MAX_PAGE_COUNT } from './pdf/pageBudget';

export function EmptyRangeView({ format, onBack }: { format: FileFormat; onBack: () => void }) {
  const { t } = useTranslation();
  return (
    <ScreenScroll>
      <EmptyState
        illustration="calendar"
        title={t(format === 'pdf' ? 'exporting.emptyTitle' : 'exporting.emptyTableTitle')}
        message={t(format === 'pdf' ? 'exporting.emptyMessage' : 'exporting.emptyTableMessage')}
      >
        <Button label={t('exporting.changeOptions')} variant="secondary" onPress={onBack} />
      </EmptyState>
    </ScreenScroll>
  );
}

interface PdfPartsViewProps {
  parts: DayRange[];
  /** The items of `parts` whose file has been passed to the share sheet. */
  exportedParts: DayRange[];
  onSelect: (range: DayRange) => void;
  onBack: () => void;
}

/** Suggests the ranges into which a journal that is too large for one PDF divides. */
export function PdfPartsView({ parts, exportedParts, onSelect, onBack }: PdfPartsViewProps) {
  const { t } = useTranslation();
  const { formatRangePair } = useLocale();
  const exportedCount = parts.filter((part) => exportedParts.includes(part)).length;
  const progressText = t('exporting.partsExported', { exportedCount, partCount: parts.length });
  const footer =
    exportedCount === parts.length ? (
      <Button label={t('common.done')} onPress={onBack} />
    ) : (
      <Button label={t('exporting.changeOptions')} variant="plain" onPress={onBack} />
    );

  return (
    <ScreenScrollWithFooter footer={footer}>
      <View>
        <EmptyState
          illustration="book"
          title={t('exporting.tooLargeTitle')}
          message={t('exporting.tooLargeMessage', { limit: MAX_PAGE_COUNT })}
        />
      </View>
      <SettingsGroup title={exportedCount > 0 ? progressText : undefined}>
        {parts.map((part) => {
          const [primaryRange, secondaryRange] = formatRangePair(part);
          const isExported = exportedParts.includes(part);
          return (
            <SettingsRow
              key={part.firstDay}
              icon={isExported ? 'checkmark-circle' : 'book'}
              label={primaryRange}
              description={secondaryRange}
              value={isExported ? t('exporting.partExported') : undefined}
              onPress={() => onSelect(part)}
            />
          );
        })}
      </SettingsGroup>
    </ScreenScrollWithFooter>
  );
}
