import type { ExportedRecords } from '@/domain/exportFormat';

/** What a merge does with one record. An entry and the mood log that it owns are one record. */
export type MergeOutcome =
  | { type: 'added'; collection: keyof ExportedRecords }
  | { type: 'updated' | 'deleted' | 'keptVersion' | 'differing' | 'unchanged' };

export interface MergeSummary {
  addedCounts: Record<keyof ExportedRecords, number>;
  addedPhotoCount: number;
  /** Photos that the source lacks or that cannot be decoded. A plan counts only the former. */
  unreadablePhotoCount: number;
  updatedCount: number;
  /** Records that the file has in Recently deleted. A new one that has expired is left out. */
  deletedCount: number;
  /** Stored texts and photos that the file replaces, and that are kept as copies in Recently deleted. */
  keptVersionCount: number;
  /** Records that were overwritten or deleted here after the file was made. */
  differingCount: number;
  /** Entries, mood logs and gratitude notes that the journal already has in full. */
  unchangedCount: number;
  hasChanges: boolean;
}

export function createEmptySummary(): MergeSummary {
  return {
    addedCounts: { entries: 0, moodLogs: 0, gratitudeNotes: 0, tags: 0 },
    addedPhotoCount: 0,
    unreadablePhotoCount: 0,
    updatedCount: 0,
    deletedCount: 0,
    keptVersionCount: 0,
    differingCount: 0,
    unchangedCount: 0,
    hasChanges: false,
  };
}

export function countOutcomes(summary: MergeSummary, outcomes: MergeOutcome[]): void {
  for (const outcome of outcomes) {
    if (outcome.type === 'added') summary.addedCounts[outcome.collection] += 1;
    else summary[`${outcome.type}Count`] += 1;
    summary.hasChanges ||= outcome.type !== 'differing' && outcome.type !== 'unchanged';
  }
}
