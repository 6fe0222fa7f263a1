import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/artwork/Icon';
import { Button } from '@/components/controls/Button';
import { Touchable } from '@/components/controls/Touchable';
import { useToastClearance } from '@/components/overlays/toastPosition';
import { AppText } from '@/components/text/AppText';
import { FixedControlFontScale } from '@/components/text/FontScaleLimit';
import { findAdjacentEntries, type AdjacentEntry } from '@/db/journalList';
import { countYearsBetween } from '@/domain/calendar';
import type { DayKey } from '@/domain/day';
import type { JournalFilter } from '@/domain/journalFilter';
import type { Entry } from '@/domain/records';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLocale } from '@/i18n/LocaleProvider';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

interface AdjacentEntryButtonProps {
  side: 'older' | 'newer';
  /** Undefined at the end of the list. */
  target: AdjacentEntry | undefined;
  currentDay: DayKey;
  onOpen: (entryId: string) => void;
}

/** Shows the date that it leads to, with the year when that differs. */
function AdjacentEntryButton({ side, target, currentDay, onOpen }: AdjacentEntryButtonProps) {
  const { t } = useTranslation();
  const { primaryCalendar, adjustments, formatDate } = useLocale();
  const day = target?.day ?? currentDay;
  const hasYear = countYearsBetween(day, currentDay, primaryCalendar, adjustments) !== 0;
  const date = day === currentDay ? undefined : formatDate(day, primaryCalendar, { hasYear });
  const isOlder = side === 'older';
  return (
    <Touchable
      // A constant label lets quick taps through, since Touchable treats a new label as a new control.
      aria-label={t(`journal.adjacentEntry.${side}`)}
      aria-valuetext={date}
      disabled={!target}
      onPress={() => target && onOpen(target.id)}
      className={`min-h-11 flex-1 items-center gap-0.5 ${isOlder ? 'flex-row' : 'flex-row-reverse'}`}
      style={!target && { opacity: 0.4 }}
    >
      <Icon name={isOlder ? 'chevron-back' : 'chevron-forward'} color="text" />
      <AppText
        variant="label"
        align={isOlder ? 'start' : 'end'}
        numberOfLines={2}
        maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
        className="shrink"
      >
        {date ?? t(`journal.${side}`)}
      </AppText>
    </Touchable>
  );
}

interface EntryFooterProps {
  entry: Entry;
  /** Older and newer move through the entries that meet it. */
  filter: JournalFilter | undefined;
  onOpen: (entryId: string) => void;
  onEdit: () => void;
}

export function EntryFooter({ entry, filter = {}, onOpen, onEdit }: EntryFooterProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keepToastsAbove = useToastClearance();
  const hasLargeText = useHasLargeText();
  const { id, moment } = entry;
  const { data: adjacentEntries } = useDatabaseQuery(
    ['adjacentEntries', filter, id, moment],
    (sql) => findAdjacentEntries(sql, filter, { id, moment }),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  const buttonProps = { currentDay: moment.day, onOpen };
  return (
    <View
      className="flex-row items-center gap-2 border-t border-border bg-surface px-3 pt-3"
      style={{ paddingBottom: Math.max(insets.bottom, 12) }}
      onLayout={keepToastsAbove}
    >
      <AdjacentEntryButton side="older" target={adjacentEntries?.older} {...buttonProps} />
      <FixedControlFontScale>
        <Button
          label={t('editor.edit')}
          icon={hasLargeText ? undefined : 'create-outline'}
          variant="secondary"
          size="small"
          onPress={onEdit}
        />
      </FixedControlFontScale>
      <AdjacentEntryButton side="newer" target={adjacentEntries?.newer} {...buttonProps} />
    </View>
  );
}
