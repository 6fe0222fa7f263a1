import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/artwork/Icon';
import { SettingsGroup } from '@/components/layout/SettingsRow';

import { CountRow } from './CountRow';
import type { OmissionCounts, OmissionKind } from './sources/importSource';

/** In display order. */
const OMISSION_ICONS: Record<OmissionKind, IconName> = {
  unreadableEntries: 'alert-circle',
  futureEntries: 'calendar',
  emptyEntries: 'document',
  missingPhotos: 'image',
  excessPhotos: 'images',
  videos: 'videocam',
  audioRecordings: 'mic',
  attachments: 'attach',
  moodLogFavorites: 'star',
  unreadableLabels: 'pricetag',
};

export function listOmissionKinds(counts: OmissionCounts): OmissionKind[] {
  return (Object.keys(OMISSION_ICONS) as OmissionKind[]).filter((kind) => counts[kind]);
}

/** Lists what the file has and the journal does not get. */
export function OmissionCard({ title, counts }: { title: string; counts: OmissionCounts }) {
  const { t } = useTranslation();
  const kinds = listOmissionKinds(counts);
  if (kinds.length === 0) return null;
  return (
    <SettingsGroup title={title}>
      {kinds.map((kind) => (
        <CountRow
          key={kind}
          icon={OMISSION_ICONS[kind]}
          tone="accent"
          label={t(`importing.omissions.kinds.${kind}`)}
          count={counts[kind] ?? 0}
        />
      ))}
    </SettingsGroup>
  );
}
