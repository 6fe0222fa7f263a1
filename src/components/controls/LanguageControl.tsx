import { useTranslation } from 'react-i18next';

import { LANGUAGES, type Language } from '@/domain/settings';
import { useLocale } from '@/i18n/LocaleProvider';

import { SegmentedControl } from './SegmentedControl';

export function LanguageControl({ onChange }: { onChange: (language: Language) => void }) {
  const { t } = useTranslation();
  const segments = LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }));
  return <SegmentedControl segments={segments} value={useLocale().language} onChange={onChange} />;
}
