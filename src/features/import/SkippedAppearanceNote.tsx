import { useTranslation } from 'react-i18next';

import { Footnote } from './Footnote';

export function SkippedAppearanceNote() {
  const { t } = useTranslation();
  return <Footnote icon="color-palette-outline" text={t('importing.preferences.needsPremium')} />;
}
