import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/layout/SettingsRow';
import { useAppNavigation } from '@/hooks/navigation';

import { useLastExportText } from './useLastExportText';

export function ExportRow() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const lastExportText = useLastExportText();
  return (
    <SettingsRow
      icon="share"
      label={t('exporting.title')}
      description={`${t('exporting.onlyBackup')}\n${lastExportText}`}
      onPress={() => navigate('Export')}
    />
  );
}
