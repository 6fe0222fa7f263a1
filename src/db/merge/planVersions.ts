import { formatInstant } from '@/domain/exportFormat';
import { MAX_ENTRY_PHOTO_COUNT } from '@/domain/photos';
import { getRetentionCutoff } from '@/domain/retention';
import { groupItems } from '@/lib/groupItems';

import { isLaterVersion } from './compareVersions';
import type { MergeContext } from './mergeContext';
import { createEmptyPlan, planAddition, type PagePlan } from './pagePlan';
import { isUneditedImport } from './pairImportedVersions';
import { readStoredVersions } from './readStoredVersions';
import {
  containsContent,
  copyVersion,
  getDay,
  getMainRow,
  getTimestamp,
  incrementEditTime,
  IS_LISTED,
  isLive,
  replaceMoodLogId,
  selectVersions,
  updateVersion,
  type Version,
} from './versions';

/** An entry takes over a standalone log whose note it holds, and no log of any other record. */
function resolveMoodLogId(context: MergeContext, version: Version, logOwner?: Version): Version {
  if (!version.entry || !logOwner) return version;
  const canUseId = logOwner.entry
    ? logOwner.entry.id === version.entry.id
    : containsContent(version, logOwner);
  return canUseId ? version : replaceMoodLogId(version, context.createId());
}

function planNewRecord({ now }: MergeContext, plan: PagePlan, version: Version): void {
  const { deletedAt } = getMainRow(version);
  if (deletedAt === null) {
    planAddition(plan, version);
  } else if (Date.parse(deletedAt) > getRetentionCutoff(now.timestamp)) {
    plan.versions.push(version);
    plan.outcomes.push({ type: 'deleted' });
  }
}

function planReplacement(context: MergeContext, plan: PagePlan, version: Version, stored: Version) {
  // Whatever this import deletes gets its full time in Recently deleted.
  const deletedAt = getMainRow(stored).deletedAt ?? formatInstant(context.now.timestamp);
  plan.versions.push(isLive(version) ? version : updateVersion(version, { deletedAt }));
  plan.outcomes.push({ type: isLive(version) ? 'updated' : 'deleted' });

  if (stored.moodLog && stored.moodLog.id !== version.moodLog?.id) {
    plan.orphanedMoodLogIds.push(stored.moodLog.id);
  }
  if (!containsContent(version, stored)) {
    plan.versions.push(updateVersion(copyVersion(stored, context.createId), { deletedAt }));
    plan.outcomes.push({ type: 'keptVersion' });
  }
}

function correctScore({ moodLog }: Version, stored: Version): Version {
  if (!moodLog || !stored.moodLog || moodLog.score === stored.moodLog.score) return stored;
  return { ...stored, moodLog: { ...stored.moodLog, score: moodLog.score } };
}

function addPhotosAndFavorite({ entry }: Version, stored: Version): Version {
  if (!entry || !stored.entry) return stored;
  const allPhotoIds = [...new Set([...entry.photoIds, ...stored.entry.photoIds])];
  const hasNewPhotos =
    allPhotoIds.length > stored.entry.photoIds.length &&
    allPhotoIds.length <= MAX_ENTRY_PHOTO_COUNT;
  const isFavorite = entry.isFavorite || stored.entry.isFavorite;
  if (!hasNewPhotos && isFavorite === stored.entry.isFavorite) return stored;
  const photoIds = hasNewPhotos ? allPhotoIds : stored.entry.photoIds;
  return { ...stored, entry: { ...stored.entry, photoIds, isFavorite } };
}

/** Returns `stored` with what `version` adds to it, when only an earlier import has written it. */
function completeImport(version: Version, stored: Version): Version | null {
  const completed = addPhotosAndFavorite(version, correctScore(version, stored));
  if (completed === stored || !isLive(stored) || !isUneditedImport(stored)) return null;
  return updateVersion(completed, { updatedAt: incrementEditTime(getMainRow(stored)) });
}

/** A version differs unless a live record of the same time, such as an added copy, has its content. */
async function planOlderVersions(context: MergeContext, plan: PagePlan, versions: Version[]) {
  if (versions.length === 0) return;
  const liveVersions = await selectVersions(context, `deleted_at IS NULL AND day ${IS_LISTED}`, [
    JSON.stringify(versions.map(getDay)),
  ]);
  const liveVersionsByTimestamp = groupItems(liveVersions, getTimestamp);
  for (const version of versions) {
    const candidates = liveVersionsByTimestamp.get(getTimestamp(version)) ?? [];
    const isStored = candidates.some(
      (candidate) => (candidate.entry || !version.entry) && containsContent(candidate, version),
    );
    plan.outcomes.push({ type: isStored ? 'unchanged' : 'differing' });
    if (!isStored && context.addsDifferingVersions) {
      planAddition(plan, copyVersion(version, context.createId));
    }
  }
}

/** Matches entries and mood logs by id. The tag ids of `versions` must be keys of `tagNamesById`. */
export async function planVersions(
  context: MergeContext,
  versions: Version[],
  tagNamesById: ReadonlyMap<string, string>,
): Promise<PagePlan> {
  const { findSameRecord, findLogOwner } = await readStoredVersions(context, versions);
  const plan = createEmptyPlan();
  const olderVersions: Version[] = [];

  function findReplacement(version: Version, stored: Version): Version | null {
    if (context.conflictRule === 'keepStored') return completeImport(version, stored);
    // A standalone log never replaces the entry that has taken it over.
    if (stored.entry && !version.entry) return null;
    return isLaterVersion(version, stored, tagNamesById) ? version : null;
  }

  for (const fileVersion of versions) {
    const stored = findSameRecord(fileVersion);
    const version = resolveMoodLogId(context, fileVersion, findLogOwner(fileVersion));
    if (!stored) {
      planNewRecord(context, plan, version);
      continue;
    }
    const replacement = findReplacement(version, stored);
    if (replacement) {
      planReplacement(context, plan, replacement, stored);
    } else if (isLive(version) && !(isLive(stored) && containsContent(stored, version))) {
      olderVersions.push(version);
    } else {
      plan.outcomes.push({ type: 'unchanged' });
    }
  }
  await planOlderVersions(context, plan, olderVersions);
  return plan;
}
