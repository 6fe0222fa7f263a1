import { ENTRY_DEFAULTS, formatInstant, type ExportedRecords } from '@/domain/exportFormat';
import { createMoment } from '@/domain/moment';
import { MAX_ENTRY_PHOTO_COUNT } from '@/domain/photos';

import { createTextArranger, listUntaggedNotices } from './arrangeText';
import type { DerivedIds } from './createIdDeriver';
import { createTagCollector } from './createTagCollector';
import type { ForeignEntry } from './foreignEntry';
import { splitBody } from './splitBody';
import type { ArchiveMember } from '../sources/archive';
import type {
  OmissionCounts,
  OmissionKind,
  SourceContent,
  SourceServices,
} from '../sources/importSource';

export interface IdentifiedEntry extends Omit<ForeignEntry, 'photos'>, DerivedIds {
  photos: { id: string; member: ArchiveMember | undefined }[];
}

/** Fits entries of another app to the journal's limits, and counts what does not fit. */
export function createRecordCollector(services: SourceServices) {
  const arrangeText = createTextArranger();
  const { listTags, resolveTagId } = createTagCollector(services);
  const { entries, moodLogs }: Pick<ExportedRecords, 'entries' | 'moodLogs'> = {
    entries: [],
    moodLogs: [],
  };
  const photoMembersById = new Map<string, ArchiveMember>();
  const untaggedLabels = new Set<string>();
  const omissionCounts: OmissionCounts = {};

  function countOmission(kind: OmissionKind, count = 1): void {
    if (count > 0) omissionCounts[kind] = (omissionCounts[kind] ?? 0) + count;
  }

  /** Returns the ids of the photos that the entry keeps. */
  function addPhotos(photos: IdentifiedEntry['photos']): string[] {
    const photoIds: string[] = [];
    for (const { id, member } of photos) {
      if (!member) {
        countOmission('missingPhotos');
      } else if (photoIds.length === MAX_ENTRY_PHOTO_COUNT) {
        countOmission('excessPhotos');
      } else {
        photoIds.push(id);
        photoMembersById.set(id, member);
      }
    }
    return photoIds;
  }

  function addEntry(entry: IdentifiedEntry): void {
    const { moment, score, isFavorite, entryId, moodLogId } = entry;
    for (const [kind, count] of Object.entries(entry.omissionCounts)) {
      countOmission(kind as OmissionKind, count);
    }
    const photoIds = addPhotos(entry.photos);
    const hasPhotos = photoIds.length > 0;
    const text = arrangeText(entry.title, entry.text, entry.labels, { hasPhotos });
    const hasContent = hasPhotos || text.body !== '';
    if (!hasContent && score === null) return countOmission('emptyEntries');
    // Only an entry can be a favourite, and it needs text or a photo.
    if (!hasContent && isFavorite) countOmission('moodLogFavorites');

    text.untaggedLabels.forEach((label) => untaggedLabels.add(label));
    const tagIds = [...new Set(text.tagNames.map(resolveTagId))];
    const sharedFields = { utcOffsetMinutes: moment.utcOffsetMinutes, tagIds, deletedAt: null };
    const isEntry = hasContent && (text.isEntry || isFavorite || score === null);
    if (score !== null) {
      const instant = formatInstant(moment.timestamp);
      moodLogs.push({
        ...sharedFields,
        id: moodLogId,
        loggedAt: instant,
        day: moment.day,
        score,
        note: isEntry || !hasContent ? null : text.body,
        updatedAt: instant,
      });
    }
    if (!isEntry) return;

    for (const [partIndex, body] of splitBody(text.body).entries()) {
      const isFirstPart = partIndex === 0;
      // A millisecond keeps each continuation after the part before it.
      const { timestamp, day } = createMoment(
        moment.timestamp + partIndex,
        moment.utcOffsetMinutes,
      );
      const instant = formatInstant(timestamp);
      entries.push({
        ...ENTRY_DEFAULTS,
        ...sharedFields,
        id: isFirstPart ? entryId : `${entryId}-${partIndex + 1}`,
        writtenAt: instant,
        entryDate: day,
        title: text.title,
        body,
        isFavorite,
        photoIds: isFirstPart ? photoIds : [],
        moodLogId: isFirstPart && score !== null ? moodLogId : null,
        createdAt: instant,
        updatedAt: instant,
      });
    }
  }

  function buildContent(): SourceContent {
    return {
      records: { tags: listTags(), entries, moodLogs, gratitudeNotes: [] },
      preferences: null,
      unknownMoods: [],
      notices: listUntaggedNotices([...untaggedLabels]),
      omissionCounts,
      photoMembersById,
    };
  }

  return { addEntry, countOmission, buildContent };
}
