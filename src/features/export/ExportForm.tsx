import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { RangePicker } from '@/components/controls/RangePicker';
import { ScreenScrollWithFooter } from '@/components/layout/ScreenScrollWithFooter';

import type { ExportRequest } from './createExportFile';
import { FormatPicker } from './FormatPicker';
import { JournalSummary } from './JournalSummary';
import { NotEncryptedNote } from './NotEncryptedNote';
import { PhotosSwitch } from './PhotosSwitch';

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
      <NotEncryptedNote />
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
        onChange={(nextFormat) =>
          onChange({
            ...request,
            format: nextFormat,
            range: nextFormat === 'json' ? undefined : range,
          })
        }
        options={
          format !== 'json' && (
            <>
              <RangePicker
                presets={[{ label: t('exporting.wholeJournal'), range: undefined }]}
                range={range}
                onChange={(nextRange) => onChange({ ...request, range: nextRange })}
              />
              {format === 'pdf' && <PhotosSwitch request={request} onChange={onChange} />}
            </>
          )
        }
      />
    </ScreenScrollWithFooter>
  );
}
