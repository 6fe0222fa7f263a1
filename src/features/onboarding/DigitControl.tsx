import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { DIGIT_SETS, type DigitSet } from '@/domain/settings';
import { useLocale } from '@/i18n/LocaleProvider';
import { formatSampleDigits } from '@/i18n/numbers';
import { usesWesternDigits } from '@/i18n/regions';
import { useServices } from '@/services/ServicesContext';

/** Shown only in Arabic, in a region that writes 0123, before the keypad shows its digits. */
export function DigitControl({ onChange }: { onChange: (digitSet: DigitSet) => void }) {
  const { t } = useTranslation();
  const { language, digitSet } = useLocale();
  const { deviceLocale } = useServices();
  if (language !== 'ar' || !usesWesternDigits(deviceLocale.getRegionCode())) return null;

  const segments = DIGIT_SETS.map((value) => ({
    value,
    label: formatSampleDigits(value),
    accessibilityLabel: t(`settings.digitSets.${value}`),
  }));
  return <SegmentedControl segments={segments} value={digitSet} onChange={onChange} />;
}
