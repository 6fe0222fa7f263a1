import { useTranslation } from 'react-i18next';

import { Card } from '@/components/layout/Card';
import { AlertText } from '@/components/text/AlertText';
import { BYTES_PER_MEGABYTE, MAX_JSON_IMPORT_BYTE_COUNT } from '@/domain/importLimits';

import type { ExportLimitations } from './createExportFile';

/** Says why a JSON export cannot restore the whole journal. */
export function ExportWarnings({ limitations }: { limitations: ExportLimitations }) {
  const { t } = useTranslation();
  const {
    unreadableCount,
    incompleteCount,
    unreadablePhotoCount = 0,
    isTooLargeToImport,
  } = limitations;
  const limit = MAX_JSON_IMPORT_BYTE_COUNT / BYTES_PER_MEGABYTE;
  const warnings = [
    unreadableCount + incompleteCount + unreadablePhotoCount > 0 && t('exporting.warnings.damaged'),
    unreadableCount > 0 && t('exporting.warnings.unreadable', { count: unreadableCount }),
    incompleteCount > 0 && t('exporting.warnings.incomplete', { count: incompleteCount }),
    unreadablePhotoCount > 0 &&
      t('exporting.warnings.unreadablePhotos', { number: unreadablePhotoCount }),
    isTooLargeToImport && t('exporting.warnings.tooLargeToImport', { limit }),
  ].filter((warning) => typeof warning === 'string');

  return (
    <Card>
      <AlertText>{warnings.join(' ')}</AlertText>
    </Card>
  );
}
