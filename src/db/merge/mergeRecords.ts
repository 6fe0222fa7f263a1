import type { ExportedRecords } from '@/domain/exportFormat';
import type { Moment } from '@/domain/moment';
import { createProgressCounter, type ProgressListener } from '@/lib/batches';
import type { SqlExecutor } from '@/services/databaseFile';

import { matchImportedVersions } from './matchImportedVersions';
import type { MergeContext, MergeOptions } from './mergeContext';
import { createPhotoMerge, type PhotoReader } from './mergePhotos';
import { createMemorySource, type MergeSource } from './mergeSource';
import { countOutcomes, createEmptySummary, type MergeSummary } from './mergeSummary';
import { writePagePlan, type PagePlan } from './pagePlan';
import { planGratitude } from './planGratitude';
import { planTags, writeTagPlan, type TagPlan } from './planTags';
import { planVersions } from './planVersions';
import { getMainRow, listVersions, updateVersion, type Version } from './versions';
import { selectRows } from '../table';
import { TAG_TABLE } from '../tags';
import type { Transaction } from '../write';

interface RecordMergeOptions extends MergeOptions {
  /** Called once for each photo that the journal lacks, and never by a plan. */
  readPhoto?: PhotoReader;
}

function replaceTagIds(version: Version, { replacementIds }: TagPlan): Version {
  const { tagIds } = getMainRow(version);
  if (!tagIds.some((id) => replacementIds.has(id))) return version;
  return updateVersion(version, { tagIds: tagIds.map((id) => replacementIds.get(id) ?? id) });
}

/** Plans the tags and then each page. With a `transaction`, each plan is written before the next. */
async function runMerge(
  context: MergeContext,
  source: MergeSource,
  transaction: Transaction | null,
  onProgress?: ProgressListener,
): Promise<MergeSummary> {
  const { tags, versionPages, gratitudePages, photoCount, writePhoto } = source;
  const summary = createEmptySummary();
  // Converting one photo takes about as long as merging one page.
  const reportSteps = createProgressCounter(
    versionPages.length + gratitudePages.length + photoCount,
    onProgress,
  );
  const photos = createPhotoMerge(context, transaction && writePhoto, reportSteps);

  const tagPlan = planTags(tags, await selectRows(context, TAG_TABLE), context.conflictRule);
  countOutcomes(summary, tagPlan.outcomes);
  if (transaction) await writeTagPlan(transaction, tagPlan);

  async function finishPage(plan: PagePlan): Promise<void> {
    countOutcomes(summary, plan.outcomes);
    if (transaction) await writePagePlan(transaction, plan);
    await reportSteps(1);
  }

  async function planWithPhotos(versions: Version[]): Promise<PagePlan> {
    const plan = await planVersions(context, versions, tagPlan.namesById);
    await photos.addMissingPhotos(plan.versions);
    if (!plan.versions.some(photos.hasUnreadablePhoto)) return plan;
    // Without those photos, a version can equal the stored one.
    return planWithPhotos(versions.flatMap(photos.removeUnreadablePhotos));
  }

  for (const readPage of versionPages) {
    const versions = (await readPage()).map((version) => replaceTagIds(version, tagPlan));
    await finishPage(await planWithPhotos(versions));
  }
  // Last, because an entry of the source can already hold the items that a note lacks.
  for (const readPage of gratitudePages) {
    await finishPage(await planGratitude(context, await readPage()));
  }
  return {
    ...summary,
    addedPhotoCount: photos.addedIds.size,
    unreadablePhotoCount: photos.unreadableIds.size,
  };
}

async function createRecordsSource(
  sql: SqlExecutor,
  records: ExportedRecords,
  { conflictRule, readPhoto }: RecordMergeOptions,
): Promise<MergeSource> {
  const fileVersions = listVersions(records);
  const { tags, versions } =
    conflictRule === 'keepStored'
      ? await matchImportedVersions(sql, records.tags, fileVersions)
      : { tags: records.tags, versions: fileVersions };
  return createMemorySource(tags, versions, records.gratitudeNotes, readPhoto);
}

/** Counts what a merge of `source` at `now` would do, and writes nothing. */
export function planSourceMerge(
  sql: SqlExecutor,
  source: MergeSource,
  options: MergeOptions & { now: Moment },
  onProgress?: ProgressListener,
): Promise<MergeSummary> {
  return runMerge({ ...sql, ...options, createId: () => 'unwritten' }, source, null, onProgress);
}

export function mergeSource(
  transaction: Transaction,
  source: MergeSource,
  options: MergeOptions,
  onProgress?: ProgressListener,
): Promise<MergeSummary> {
  return runMerge({ ...transaction, ...options }, source, transaction, onProgress);
}

export async function planMerge(
  sql: SqlExecutor,
  records: ExportedRecords,
  options: RecordMergeOptions & { now: Moment },
  onProgress?: ProgressListener,
): Promise<MergeSummary> {
  return planSourceMerge(
    sql,
    await createRecordsSource(sql, records, options),
    options,
    onProgress,
  );
}

/** `records` must be valid: ids are unique, and every reference names a record of `records`. */
export async function mergeRecords(
  transaction: Transaction,
  records: ExportedRecords,
  options: RecordMergeOptions,
  onProgress?: ProgressListener,
): Promise<MergeSummary> {
  const source = await createRecordsSource(transaction, records, options);
  return mergeSource(transaction, source, options, onProgress);
}
