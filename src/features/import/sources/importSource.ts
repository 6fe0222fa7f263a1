import type { IconName } from '@/components/artwork/Icon';
import type { Tone } from '@/components/artwork/IconBadge';
import type { ConflictRule } from '@/db/merge';
import type { ExportedRecords, Preferences } from '@/domain/exportFormat';
import type { Messages } from '@/i18n/messages';
import type { ProgressListener } from '@/lib/batches';
import type { Services } from '@/services/services';

import type { ArchiveMember } from './archive';
import type { InspectedFile } from './inspectFile';

export type SourceServices = Pick<Services, 'clock' | 'cryptography'>;

/** A mood label for which the file has no score. */
export interface UnknownMood {
  label: string;
  moodLogIds: string[];
}

/** Something that the user should know before confirming. */
export interface ImportNotice {
  messageKey: keyof Messages['importing']['notices'];
  /** A warning comes first in the preview, and a note last. */
  severity: 'warning' | 'note';
  values?: Record<string, number>;
  /** Text from the file, shown below the message. */
  quotations?: string[];
}

/** Something that the file has and the journal cannot take. */
export type OmissionKind = keyof Messages['importing']['omissions']['kinds'];

export type OmissionCounts = Partial<Record<OmissionKind, number>>;

/** What every source returns for a file that is valid as a whole. */
export interface SourceContent {
  /** The logs of `unknownMoods` have a provisional score, which the user's choice replaces. */
  records: ExportedRecords;
  preferences: Preferences | null;
  unknownMoods: UnknownMood[];
  notices: ImportNotice[];
  omissionCounts: OmissionCounts;
  /** The image of each photo id that the file has one for. Reading it needs the picked file. */
  photoMembersById: ReadonlyMap<string, ArchiveMember>;
}

/** One file format. */
export interface ImportSource {
  id: keyof Messages['importing']['sources'];
  badge: { icon: IconName; tone: Tone };
  conflictRule: ConflictRule;
  /** The limit of a file that is not an archive. */
  maxByteCount: number;
  matchesFile(file: InspectedFile): boolean;
  /** Rejects with an `ImportFileError` for the first fault of `file`. */
  readContent(
    file: InspectedFile,
    services: SourceServices,
    onProgress?: ProgressListener,
  ): Promise<SourceContent>;
}
