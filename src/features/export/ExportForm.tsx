import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/artwork/Icon';
import { Button } from '@/components/controls/Button';
import { ScreenScrollWithFooter } from '@/components/layout/ScreenScrollWithFooter';
import { AppText } from '@/components/text/AppText';

import type { ExportRequest } from './createExportFile';
import { FormatPicker } from './FormatPicker';
import { JournalSummary } from './JournalSummary';
import { RangePicker } from './RangePicker';

interface ExportFormProps {
  request: ExportRequest;
  onChange: (request: ExportRequest) => void;
  onSubmit: () => void;
}

export function ExportForm({ request, onChange, onSubmit }: ExportFormProps) {
  const { t } = useTranslation();
  const { format, range } = request;
  const footer = (
    <>
      <View className="flex-row items-center justify-center gap-2">
        <Icon name="lock-open" size={16} color="accent" />
        <AppText variant="caption" color="textMuted" className="shrink">
          {t('exporting.notEncrypted')}
        </AppText>
      </View>
      <Button
        label={t('exporting.start', { format: format.toUpperCase() })}
        icon="share-outline"
        onPress={onSubmit}
      />
    </>
  );

  return (
    <ScreenScrollWithFooter footer={footer}>
      <JournalSummary />
      <FormatPicker
        format={format}
        onChange={(nextFormat) => onChange({ format: nextFormat })}
        pdfOptions={
          <RangePicker
            range={range}
            onChange={(nextRange) => onChange({ format, range: nextRange })}
          />
        }
      />
    </ScreenScrollWithFooter>
  );
}
