import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { SettingsRow } from '@/components/layout/SettingsRow';
import { OptionSheet } from '@/components/overlays/OptionSheet';
import { AppText } from '@/components/text/AppText';
import { convertToAdjustedHijri } from '@/domain/hijri';
import {
  changeOffset,
  getLatestOffset,
  listAdjustments,
  OFFSET_SCOPES,
  type OffsetScope,
} from '@/domain/hijriSettings';
import { HIJRI_OFFSETS, type HijriOffset } from '@/domain/settings';
import { useToday } from '@/hooks/useClock';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { useLocale } from '@/i18n/LocaleProvider';

export function HijriOffsetRow() {
  const { t } = useTranslation();
  const { formatCalendarDate } = useLocale();
  const today = useToday();
  const settings = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  const sheet = useOverlayState();
  const [scope, setScope] = useState<OffsetScope>('fromThisMonth');
  const latestOffset = getLatestOffset(settings);

  const getChanges = (offset: HijriOffset) => changeOffset(settings, { offset, scope, today });

  function previewToday(offset: HijriOffset): string {
    const date = convertToAdjustedHijri(today, listAdjustments(getChanges(offset)));
    return formatCalendarDate(date, 'hijri');
  }

  function openSheet() {
    setScope('fromThisMonth');
    sheet.open();
  }

  return (
    <>
      <SettingsRow
        icon="moon"
        label={t('settings.hijriOffset')}
        value={t(`settings.hijriOffsets.${latestOffset}`)}
        onPress={openSheet}
      />
      <OptionSheet
        sheet={sheet}
        title={t('settings.hijriOffset')}
        description={t('settings.hijriOffsetDescription')}
        options={HIJRI_OFFSETS.map((value) => ({
          value,
          label: t(`settings.hijriOffsets.${value}`),
          description: previewToday(value),
        }))}
        value={latestOffset}
        onChange={(offset) => updateSettings(getChanges(offset))}
      >
        <SegmentedControl
          segments={OFFSET_SCOPES.map((value) => ({
            value,
            label: t(`settings.offsetScopes.${value}.label`),
          }))}
          value={scope}
          onChange={setScope}
        />
        <AppText variant="caption" color="textSubtle" aria-live="polite">
          {t(`settings.offsetScopes.${scope}.description`)}
        </AppText>
      </OptionSheet>
    </>
  );
}
