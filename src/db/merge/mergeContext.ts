import type { Transaction } from '../write';

/** `keepStored` is for a file of another app, whose edit times say nothing about this journal. */
export type ConflictRule = 'newerWins' | 'keepStored';

export interface MergeOptions {
  conflictRule: ConflictRule;
  /** Adds the file's version of each record that `differingCount` counts, beside the stored one. */
  addsDifferingVersions?: boolean;
  /** Lets a plan, which reads no photo, count those that the source lacks. */
  hasPhoto?: (id: string) => boolean;
}

/** What planning needs: the options, the journal to read, the time and a source of ids. */
export type MergeContext = MergeOptions & Transaction;
