import type { IconName } from '@/components/artwork/Icon';
import type { Tone } from '@/components/artwork/IconBadge';
import type { ConflictRule } from '@/db/merge';
import type { ExportedRecords, Preferences } from '@/domain/exportFormat';
import type { Messages } from '@/i18n/messages';
import type { ProgressListener } from '@/lib/batches';
import type { PickedFile } from '@/services/importFiles';
import type { Services } from '@/services/services';

import type { FileHead } from './fileHead';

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

/** What every source returns for a file that is valid as a whole. */
export interface SourceContent {
  /** The logs of `unknownMoods` have a provisional score, which the user's choice replaces. */
  records: ExportedRecords;
  preferences: Preferences | null;
  unknownMoods: UnknownMood[];
  notices: ImportNotice[];
}

/** One file format. */
export interface ImportSource {
  id: keyof Messages['importing']['sources'];
  badge: { icon: IconName; tone: Tone };
  conflictRule: ConflictRule;
  maxByteCount: number;
  matchesFile(head: FileHead): boolean;
  /** Rejects with an `ImportFileError` for the first fault of `file`. */
  readContent(
    file: PickedFile,
    services: SourceServices,
    onProgress?: ProgressListener,
  ): Promise<SourceContent>;
}
