import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/layout/SettingsRow';
import { hasEntryPhotos } from '@/db/photos';
import { useScreenQuery } from '@/hooks/useDatabaseQuery';

import type { ExportRequest } from './createExportFile';

interface PhotosSwitchProps {
  request: ExportRequest;
  onChange: (request: ExportRequest) => void;
}

/** Chooses whether a PDF has photos. A journal without any has no such choice. */
export function PhotosSwitch({ request, onChange }: PhotosSwitchProps) {
  const { t } = useTranslation();
  const { data: hasPhotos } = useScreenQuery(['hasEntryPhotos'], hasEntryPhotos);
  if (hasPhotos === false) return null;
  return (
    <SwitchRow
      icon="image"
      label={t('photos.includeInPdf')}
      isOn={!request.omitsPhotos}
      onChange={(isOn) => onChange({ ...request, omitsPhotos: !isOn })}
    />
  );
}
