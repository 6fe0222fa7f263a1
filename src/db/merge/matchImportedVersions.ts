import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import type { ExportedRecords, ExportedTag } from '@/domain/exportFormat';
import type { MoodScore } from '@/domain/records';
import { normalizeTagName } from '@/domain/tags';
import { groupItems } from '@/lib/groupItems';
import type { SqlExecutor } from '@/services/databaseFile';

import {
  getMainRow,
  getTimestamp,
  isLive,
  listTexts,
  listVersionPhotoIds,
  listVersions,
  replaceMoodLogId,
  selectVersions,
  updateVersion,
  type Version,
} from './versions';
import { selectRows } from '../table';
import { TAG_TABLE } from '../tags';

/** An id that an import derived from a row's content is a version 8 UUID. */
const HAS_DERIVED_ID = `id LIKE '________-____-8%'`;
const PAGE_SIZE = 1_000;

const MARKUP_OR_NON_ALPHANUMERIC = /&#?\w{1,8};|<\/?\w{1,8}\s?\/?>|[^\p{L}\p{N}]/gu;

/** Reads by pages, because one result for a long history takes several times the memory of its rows. */
async function selectImportedVersions(sql: SqlExecutor): Promise<Version[]> {
  const [row] = await sql.query<{ maxRowId: number }>(
    `SELECT max(ifnull((SELECT max(rowid) FROM entries), 0),
       ifnull((SELECT max(rowid) FROM mood_logs), 0)) AS maxRowId`,
  );
  const condition = `rowid > ? AND rowid <= ? AND ${HAS_DERIVED_ID}`;
  const versions: Version[] = [];
  for (let rowId = 0; rowId < (row?.maxRowId ?? 0); rowId += PAGE_SIZE) {
    versions.push(...(await selectVersions(sql, condition, [rowId, rowId + PAGE_SIZE])));
  }
  return versions;
}

/** An import sets `updatedAt` to the record's own time, and a later one adds a millisecond. */
export function isUneditedImport(version: Version): boolean {
  const editTimestamp = Date.parse(getMainRow(version).updatedAt);
  return Math.abs(editTimestamp - getTimestamp(version)) < millisecondsInSecond;
}

/** Stays the same when a file without time zones is imported again in another zone. */
function getLocalMinute(version: Version): number {
  const utcMinute = Math.floor(getTimestamp(version) / millisecondsInMinute);
  return utcMinute + getMainRow(version).utcOffsetMinutes;
}

/** Ignores markup, of which each release and each file format leaves a different amount. */
function buildTextKey(version: Version): string {
  return listTexts(version).join('').replace(MARKUP_OR_NON_ALPHANUMERIC, '');
}

/** Maps each of `versions` that an earlier import stored to that record, which matches only once. */
function pairVersions(versions: Version[], storedVersions: Version[]): Map<Version, Version> {
  const pairs = new Map<Version, Version>();
  const unpairedVersions = new Set(storedVersions);

  function pairByKey(
    getKey: (version: Version) => string | number,
    canPair: (version: Version, stored: Version) => boolean = () => true,
  ) {
    const candidatesByKey = groupItems([...unpairedVersions], getKey);
    if (candidatesByKey.size === 0) return;
    for (const version of versions.filter((other) => !pairs.has(other))) {
      const candidates = candidatesByKey.get(getKey(version)) ?? [];
      const index = candidates.findIndex((candidate) => canPair(version, candidate));
      const [stored] = index >= 0 ? candidates.splice(index, 1) : [];
      if (!stored) continue;
      pairs.set(version, stored);
      unpairedVersions.delete(stored);
    }
  }

  pairByKey((version) => getMainRow(version).id);
  // The key has only the length of the text, so that the keys do not hold a copy of every text.
  pairByKey(
    (version) => `${getLocalMinute(version)} ${buildTextKey(version).length}`,
    (version, stored) => buildTextKey(version) === buildTextKey(stored),
  );
  pairByKey(getLocalMinute, (_version, stored) => !isUneditedImport(stored));
  return pairs;
}

/**
 * A tag with an unknown name was renamed, here or in the other app, when exactly one stored tag
 * that the file does not name is on all of its paired records. That tag's id joins its `formerIds`.
 */
function linkRenamedTags(
  tags: ExportedTag[],
  storedTags: ExportedTag[],
  pairs: Map<Version, Version>,
): ExportedTag[] {
  const listNames = (tag: ExportedTag) => [tag.name, ...tag.formerNames].map(normalizeTagName);
  const fileNames = new Set(tags.flatMap(listNames));
  const storedNames = new Set(storedTags.flatMap(listNames));
  const unnamedTags = storedTags.filter(
    (tag) => !listNames(tag).some((name) => fileNames.has(name)),
  );
  const unnamedIds = new Set(unnamedTags.map((tag) => tag.id));

  const candidateIdsByTagId = new Map<string, string[]>();
  for (const [version, stored] of pairs) {
    const storedIds = getMainRow(stored).tagIds.filter((id) => unnamedIds.has(id));
    for (const tagId of getMainRow(version).tagIds) {
      const candidateIds = candidateIdsByTagId.get(tagId) ?? storedIds;
      candidateIdsByTagId.set(
        tagId,
        candidateIds.filter((id) => storedIds.includes(id)),
      );
    }
  }
  return tags.map((tag) => {
    const formerIds = candidateIdsByTagId.get(tag.id) ?? [];
    const isRenamed = formerIds.length === 1 && !storedNames.has(normalizeTagName(tag.name));
    return isRenamed ? { ...tag, formerIds } : tag;
  });
}

/** Gives `version` the identity, the text and the tags of `stored`. */
function adoptStoredRecord(version: Version, stored: Version): Version {
  const { id, tagIds } = getMainRow(stored);
  if (getMainRow(version).id === id) return updateVersion(version, { tagIds });
  // A file without photos stored this record as a standalone log, which the entry takes over.
  if (!stored.entry && isLive(stored) && listVersionPhotoIds(version).length > 0) {
    return updateVersion(replaceMoodLogId(version, id), { tagIds });
  }
  const adopted = updateVersion(stored, { deletedAt: null });
  if (adopted.moodLog && version.moodLog) adopted.moodLog.score = version.moodLog.score;
  if (adopted.entry && version.entry) {
    adopted.entry.photoIds = version.entry.photoIds;
    adopted.entry.isFavorite = version.entry.isFavorite;
  }
  return adopted;
}

/**
 * Recognizes the rows of another app that were imported before, although a renamed mood or activity
 * has changed their derived ids. Leaves out the tags that only such rows have.
 */
export async function matchImportedVersions(
  sql: SqlExecutor,
  tags: ExportedTag[],
  fileVersions: Version[],
): Promise<{ tags: ExportedTag[]; versions: Version[] }> {
  const pairs = pairVersions(fileVersions, await selectImportedVersions(sql));
  if (pairs.size === 0) return { tags, versions: fileVersions };

  const versions = fileVersions.map((version) => {
    const stored = pairs.get(version);
    return stored ? adoptStoredRecord(version, stored) : version;
  });
  const usedTagIds = new Set(versions.flatMap((version) => getMainRow(version).tagIds));
  const linkedTags = linkRenamedTags(tags, await selectRows(sql, TAG_TABLE), pairs);
  return { tags: linkedTags.filter((tag) => usedTagIds.has(tag.id)), versions };
}

/** Maps the id of each log of `records` that was imported before to the score that it has here. */
export async function readStoredScores(
  sql: SqlExecutor,
  records: ExportedRecords,
): Promise<Map<string, MoodScore>> {
  const pairs = pairVersions(listVersions(records), await selectImportedVersions(sql));
  const scoresByLogId = new Map<string, MoodScore>();
  for (const [{ moodLog }, { moodLog: storedLog }] of pairs) {
    if (moodLog && storedLog) scoresByLogId.set(moodLog.id, storedLog.score);
  }
  return scoresByLogId;
}
