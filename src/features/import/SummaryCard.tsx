import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconBadge } from '@/components/artwork/IconBadge';
import { Card } from '@/components/layout/Card';
import { DividedList } from '@/components/layout/DividedList';
import { AppText } from '@/components/text/AppText';
import type { MergeSummary } from '@/db/merge';
import { useLocale } from '@/i18n/LocaleProvider';

const COUNT_BADGES = {
  entries: { icon: 'book', tone: 'primary' },
  moodLogs: { icon: 'happy', tone: 'primary' },
  gratitudeNotes: { icon: 'heart', tone: 'primary' },
  tags: { icon: 'pricetag', tone: 'primary' },
  updated: { icon: 'sync', tone: 'accent' },
  keptVersions: { icon: 'time', tone: 'accent' },
  deleted: { icon: 'trash', tone: 'danger' },
  unchanged: { icon: 'checkmark-done', tone: 'accent' },
} as const;

type CountName = keyof typeof COUNT_BADGES;

function CountRow({ name, count }: { name: CountName; count: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const label = t(`importing.counts.${name}`);
  return (
    <View
      accessible
      aria-label={`${label}: ${formatNumber(count)}`}
      className="min-h-14 flex-row items-center gap-3 py-2"
    >
      <IconBadge {...COUNT_BADGES[name]} size={32} />
      <AppText className="flex-1">{label}</AppText>
      <AppText variant="headline">{formatNumber(count)}</AppText>
    </View>
  );
}

/** Lists the counts that are above zero. */
export function SummaryCard({ summary }: { summary: MergeSummary }) {
  const counts: Record<CountName, number> = {
    ...summary.addedCounts,
    updated: summary.updatedCount,
    keptVersions: summary.keptVersionCount,
    deleted: summary.deletedCount,
    unchanged: summary.unchangedCount,
  };
  const names = (Object.keys(COUNT_BADGES) as CountName[]).filter((name) => counts[name] > 0);
  if (names.length === 0) return null;
  return (
    <Card className="px-4">
      <DividedList>
        {names.map((name) => (
          <CountRow key={name} name={name} count={counts[name]} />
        ))}
      </DividedList>
    </Card>
  );
}
