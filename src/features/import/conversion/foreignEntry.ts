import type { Moment } from '@/domain/moment';
import type { MoodScore } from '@/domain/records';

import type { ArchiveMember } from '../sources/archive';
import type { OmissionCounts } from '../sources/importSource';

export interface ForeignPhoto {
  /** Identifies the photo within its entry, in every export. */
  key: string;
  /** Undefined when the file lacks the image. */
  member: ArchiveMember | undefined;
}

/** One entry of another app, as trimmed plain text of any length. */
export interface ForeignEntry {
  /** Identifies the entry in every export. Journals hold ids derived from it: never change it. */
  keyParts: unknown[];
  moment: Moment;
  title: string;
  text: string;
  labels: string[];
  score: MoodScore | null;
  isFavorite: boolean;
  photos: ForeignPhoto[];
  omissionCounts: OmissionCounts;
}
