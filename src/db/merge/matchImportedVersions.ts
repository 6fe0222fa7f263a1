import type {
  ExportedEntry,
  ExportedMoodLog,
  ExportedRecords,
  ExportedTag,
} from '@/domain/exportFormat';
import type { MoodScore } from '@/domain/records';
import { normalizeTagName } from '@/domain/tags';
import { isBlank } from '@/domain/text';
import type { SqlExecutor } from '@/services/databaseFile';

import { isUneditedImport, pairImportedVersions } from './pairImportedVersions';
import { getMainRow, isLive, listVersions, updateVersion, type Version } from './versions';
import { selectRows } from '../table';
import { TAG_TABLE } from '../tags';

function listNames(tag: ExportedTag): string[] {
  return [tag.name, ...tag.formerNames].map(normalizeTagName);
}

/**
 * A tag with an unknown name was renamed, here or in the other app, when exactly one stored tag
 * that the file does not name is on all of its paired records. That tag's id joins its `formerIds`.
 */
function createRenameDetector(tags: ExportedTag[], storedTags: ExportedTag[]) {
  const fileNames = new Set(tags.flatMap(listNames));
  const storedNames = new Set(storedTags.flatMap(listNames));
  const unnamedTags = storedTags.filter(
    (tag) => !listNames(tag).some((name) => fileNames.has(name)),
  );
  const unnamedIds = new Set(unnamedTags.map((tag) => tag.id));
  const candidateIdsByTagId = new Map<string, string[]>();

  function addPair(version: Version, stored: Version): void {
    const storedIds = getMainRow(stored).tagIds.filter((id) => unnamedIds.has(id));
    for (const tagId of getMainRow(version).tagIds) {
      const candidateIds = candidateIdsByTagId.get(tagId) ?? storedIds;
      candidateIdsByTagId.set(
        tagId,
        candidateIds.filter((id) => storedIds.includes(id)),
      );
    }
  }

  function linkRenamedTag(tag: ExportedTag): ExportedTag {
    const formerIds = candidateIdsByTagId.get(tag.id) ?? [];
    const isRenamed = formerIds.length === 1 && !storedNames.has(normalizeTagName(tag.name));
    return isRenamed ? { ...tag, formerIds } : tag;
  }

  return { addPair, linkRenamedTag };
}

/** Only an entry has photos or a star, so a standalone log becomes one, with its note as the body. */
function convertLogToEntry(fileEntry: ExportedEntry, moodLog: ExportedMoodLog): Version {
  const { id, loggedAt, day, utcOffsetMinutes, tagIds, note, updatedAt } = moodLog;
  const moment = { writtenAt: loggedAt, entryDate: day, utcOffsetMinutes };
  return {
    entry: {
      ...fileEntry,
      ...moment,
      title: '',
      body: note ?? '',
      moodLogId: id,
      tagIds,
      updatedAt,
    },
    moodLog: { ...moodLog, note: null },
  };
}

/** Gives `version` the identity, the text and the tags of `stored`. */
function adoptStoredRecord(version: Version, stored: Version): Version {
  const { id, tagIds } = getMainRow(stored);
  if (getMainRow(version).id === id) return updateVersion(version, { tagIds });

  const adopted = updateVersion(stored, { deletedAt: null });
  if (adopted.moodLog && version.moodLog && isUneditedImport(stored)) {
    adopted.moodLog.score = version.moodLog.score;
  }
  if (!version.entry) return adopted;
  const { photoIds, isFavorite } = version.entry;
  if (adopted.entry) return { ...adopted, entry: { ...adopted.entry, photoIds, isFavorite } };
  const needsEntry = photoIds.length > 0 || (isFavorite && !isBlank(adopted.moodLog.note ?? ''));
  return needsEntry && isLive(stored) ? convertLogToEntry(version.entry, adopted.moodLog) : adopted;
}

/**
 * Recognizes the records of another app that were imported before, although a rename or another file
 * format has changed their derived ids. Leaves out the tags that only such records have.
 */
export async function matchImportedVersions(
  sql: SqlExecutor,
  tags: ExportedTag[],
  fileVersions: Version[],
): Promise<{ tags: ExportedTag[]; versions: Version[] }> {
  const storedTags = await selectRows(sql, TAG_TABLE);
  const { addPair, linkRenamedTag } = createRenameDetector(tags, storedTags);
  const adoptedVersions = new Map<Version, Version>();
  await pairImportedVersions(sql, [...tags, ...storedTags], fileVersions, (version, stored) => {
    addPair(version, stored);
    adoptedVersions.set(version, adoptStoredRecord(version, stored));
  });

  const versions = fileVersions.map((version) => adoptedVersions.get(version) ?? version);
  const usedTagIds = new Set(versions.flatMap((version) => getMainRow(version).tagIds));
  return { tags: tags.filter((tag) => usedTagIds.has(tag.id)).map(linkRenamedTag), versions };
}

/** Maps the id of each log of `records` that was imported before to the score that it has here. */
export async function readStoredScores(
  sql: SqlExecutor,
  records: ExportedRecords,
): Promise<Map<string, MoodScore>> {
  const tags = [...records.tags, ...(await selectRows(sql, TAG_TABLE))];
  const scoresByLogId = new Map<string, MoodScore>();
  await pairImportedVersions(sql, tags, listVersions(records), ({ moodLog }, stored) => {
    if (moodLog && stored.moodLog) scoresByLogId.set(moodLog.id, stored.moodLog.score);
  });
  return scoresByLogId;
}
