import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

export const RETAINED_BACKUP_COUNT = 3;

const BACKUP_INTERVAL_MILLISECONDS = millisecondsInDay;
const OFFER_INTERVAL_MILLISECONDS = 30 * millisecondsInDay;
const OFFER_ACTIVE_DAY_COUNT = 7;
const REPEATED_FAILURE_COUNT = 2;

const BACKUP_FAILURES = ['directoryUnavailable', 'diskFull', 'corrupt', 'other'] as const;
export type BackupFailure = (typeof BACKUP_FAILURES)[number];

const directorySchema = z.object({
  /** A tree URI on Android, and a security-scoped bookmark on iOS. */
  token: z.string(),
  /** Null when the provider has no readable name for it. */
  name: z.string().nullable(),
});

const countsSchema = z.object({
  entryCount: z.int(),
  moodLogCount: z.int(),
  gratitudeNoteCount: z.int(),
  photoCount: z.int(),
});

const verifiedBackupSchema = z.object({
  fileId: z.string(),
  timestamp: z.number(),
  counts: countsSchema,
  /** Identifies the journal's content at that time. */
  fingerprint: z.string(),
  hasCurrentKey: z.boolean(),
});

/** What this phone knows about its backups. No backup holds it, and a reset erases it. */
export const backupRecordSchema = z.object({
  recoveryKey: z.string().nullable(),
  directory: directorySchema.nullable(),
  isAutomatic: z.boolean(),
  /** The files that this journal wrote, newest first. Rotation deletes no others. */
  backups: z.array(verifiedBackupSchema),
  /** A file that is being written, or that a kill or a failure left unverified. */
  unverifiedFileName: z.string().nullable(),
  /** Attempts since the last success. It rises before an attempt, so a kill counts. */
  attemptCount: z.int(),
  failure: z.enum(BACKUP_FAILURES).nullable(),
  hasImported: z.boolean(),
  offerDismissedAt: z.number().nullable(),
});

export type DirectoryReference = z.infer<typeof directorySchema>;
export type BackupCounts = z.infer<typeof countsSchema>;
export type VerifiedBackup = z.infer<typeof verifiedBackupSchema>;
export type BackupRecord = z.infer<typeof backupRecordSchema>;

export const EMPTY_BACKUP_RECORD: BackupRecord = {
  recoveryKey: null,
  directory: null,
  isAutomatic: true,
  backups: [],
  unverifiedFileName: null,
  attemptCount: 0,
  failure: null,
  hasImported: false,
  offerDismissedAt: null,
};

/** A time in the future counts too: the clock was wrong then, or is wrong now. */
function hasElapsed(milliseconds: number, startTimestamp: number, timestamp: number): boolean {
  return Math.abs(timestamp - startTimestamp) >= milliseconds;
}

export function isBackupOld(backup: VerifiedBackup, timestamp: number): boolean {
  return hasElapsed(BACKUP_INTERVAL_MILLISECONDS, backup.timestamp, timestamp);
}

/** The newest backup that is among `fileIds` and that the current key opens. */
export function findLatestBackup(record: BackupRecord, fileIds: string[]): VerifiedBackup | null {
  return (
    record.backups.find(({ fileId, hasCurrentKey }) => hasCurrentKey && fileIds.includes(fileId)) ??
    null
  );
}

/** One failure without a known cause can pass by itself, so only its repetition needs the user. */
export function findLastingFailure({ failure, attemptCount }: BackupRecord): BackupFailure | null {
  if (failure !== null && failure !== 'other') return failure;
  return attemptCount >= REPEATED_FAILURE_COUNT ? 'other' : null;
}

export function isSetupOfferDue(
  record: BackupRecord,
  activeDayCount: number,
  timestamp: number,
): boolean {
  const { directory, recoveryKey, hasImported, offerDismissedAt } = record;
  if (directory !== null) return false;
  // A key without a directory is left by a restore or by an unfinished setup.
  const hasReason = activeDayCount >= OFFER_ACTIVE_DAY_COUNT || hasImported || recoveryKey !== null;
  return (
    hasReason &&
    (offerDismissedAt === null ||
      hasElapsed(OFFER_INTERVAL_MILLISECONDS, offerDismissedAt, timestamp))
  );
}
