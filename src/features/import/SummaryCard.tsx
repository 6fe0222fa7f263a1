import { useTranslation } from 'react-i18next';

import { Card } from '@/components/layout/Card';
import { DividedList } from '@/components/layout/DividedList';
import type { MergeSummary } from '@/db/merge';

import { CountRow } from './CountRow';

const COUNT_BADGES = {
  entries: { icon: 'book', tone: 'primary' },
  photos: { icon: 'image', tone: 'primary' },
  moodLogs: { icon: 'happy', tone: 'primary' },
  gratitudeNotes: { icon: 'heart', tone: 'primary' },
  tags: { icon: 'pricetag', tone: 'primary' },
  updated: { icon: 'sync', tone: 'accent' },
  keptVersions: { icon: 'time', tone: 'accent' },
  deleted: { icon: 'trash', tone: 'danger' },
  unchanged: { icon: 'checkmark-done', tone: 'accent' },
} as const;

type CountName = keyof typeof COUNT_BADGES;

/** Lists the counts that are above zero. */
export function SummaryCard({ summary }: { summary: MergeSummary }) {
  const { t } = useTranslation();
  const counts: Record<CountName, number> = {
    ...summary.addedCounts,
    photos: summary.addedPhotoCount,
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
          <CountRow
            key={name}
            {...COUNT_BADGES[name]}
            label={t(`importing.counts.${name}`)}
            count={counts[name]}
          />
        ))}
      </DividedList>
    </Card>
  );
}
