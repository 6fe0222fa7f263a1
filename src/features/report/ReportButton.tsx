import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { useAppNavigation } from '@/hooks/navigation';

export function ReportButton() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <Button
      label={t('report.open')}
      icon="document-text-outline"
      variant="secondary"
      size="small"
      onPress={() => navigate('MoodReport')}
    />
  );
}
