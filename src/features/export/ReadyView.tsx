import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { FeatureRow } from '@/components/layout/FeatureRow';
import { ScreenScrollWithFooter } from '@/components/layout/ScreenScrollWithFooter';
import { EmptyState } from '@/components/status/EmptyState';
import { TEMPORARY_FILE_LIFETIME_MINUTES } from '@/session/temporaryFiles';

import type { ExportFile } from './createExportFile';
import { ExportWarnings } from './ExportWarnings';
import { FORMAT_ICONS } from './FormatPicker';
import { useShareFile } from './useShareFile';

interface ReadyViewProps {
  file: ExportFile;
  /** Defaults to the name of the file's format. */
  fileTitle?: string;
  onShared?: () => void;
  onDone: () => void;
}

/** The share sheet does not report whether the file was saved, so this view never says that it was. */
export function ReadyView({ file, fileTitle, onShared, onDone }: ReadyViewProps) {
  const { t } = useTranslation();
  const shareFile = useShareFile(file, onShared);
  const footer = (
    <>
      <Button label={t('exporting.share')} icon="share-outline" onPress={shareFile} />
      <Button label={t('common.done')} variant="plain" onPress={onDone} />
    </>
  );

  return (
    <ScreenScrollWithFooter footer={footer}>
      {file.limitations && <ExportWarnings limitations={file.limitations} />}
      <EmptyState
        illustration={file.format === 'pdf' ? 'book' : 'box'}
        title={t('exporting.readyTitle')}
        message={t('exporting.readyMessage', { minuteCount: TEMPORARY_FILE_LIFETIME_MINUTES })}
      >
        <View className="w-[280px]">
          <Card>
            <FeatureRow
              icon={FORMAT_ICONS[file.format]}
              title={fileTitle ?? t(`exporting.formats.${file.format}.title`)}
              description={file.name}
            />
          </Card>
        </View>
      </EmptyState>
    </ScreenScrollWithFooter>
  );
}
