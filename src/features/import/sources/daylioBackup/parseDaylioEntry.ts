import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { MAX_UTC_OFFSET_MINUTES } from '@/domain/exportFormat';
import { createMoment } from '@/domain/moment';
import type { MoodScore } from '@/domain/records';
import { cleanTagName } from '@/domain/tags';
import { sanitizeText } from '@/domain/text';
import type { Clock } from '@/services/clock';

import {
  convertMarkupToText,
  decodeEntities,
  repairLineBreakTags,
} from '../../conversion/daylioMarkup';
import type { ForeignEntry } from '../../conversion/foreignEntry';
import { getNameStem, listPhotoMembers, type ArchiveMember } from '../archive';

const PHOTO_ASSET_TYPE = 1;
/** Daylio's groups run from 1, the best, to 5. */
const SCORES_BY_MOOD_GROUP: Record<number, MoodScore> = { 1: 5, 2: 4, 3: 3, 4: 2, 5: 1 };
const MAX_OFFSET_MILLISECONDS = MAX_UTC_OFFSET_MINUTES * millisecondsInMinute;

const idSchema = z.union([z.number(), z.string()]).transform(String);
const idListSchema = z.array(idSchema.catch('')).default([]).catch([]);

/** A list of objects, as a map by their ids. An invalid object is absent from it. */
function createTableSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  const rowSchema = z.intersection(z.object({ id: idSchema }), z.object(shape));
  return z
    .array(rowSchema.nullable().catch(null))
    .nullish()
    .transform((rows) => new Map(rows?.flatMap((row) => (row ? [[row.id, row] as const] : []))));
}

export const backupSchema = z.object({
  dayEntries: z.array(z.unknown()),
  customMoods: createTableSchema({ mood_group_id: z.number() }),
  tags: createTableSchema({ name: z.string() }),
  assets: createTableSchema({ type: z.number(), checksum: z.string().min(1) }),
});

// An invalid value in any field but the time and the text does not cost the entry its text.
const entrySchema = z.object({
  datetime: z.int().min(Date.UTC(1000, 0)).max(Date.UTC(9000, 0)),
  note: z.string().nullish(),
  note_title: z.string().nullish(),
  timeZoneOffset: z
    .number()
    .min(-MAX_OFFSET_MILLISECONDS)
    .max(MAX_OFFSET_MILLISECONDS)
    .nullable()
    .catch(null),
  mood: idSchema.catch(''),
  tags: idListSchema,
  assets: idListSchema,
  isFavorite: z.literal([true, 1]).optional().catch(undefined),
});

/** A photo's name starts or ends with its checksum, before any extension. */
function indexByChecksum(members: ArchiveMember[], checksums: string[]) {
  const lengths = new Set(checksums.map((checksum) => checksum.length));
  const membersByChecksum = new Map<string, ArchiveMember>();
  for (const member of members) {
    const stem = getNameStem(member);
    for (const length of lengths) {
      membersByChecksum.set(stem.slice(0, length), member).set(stem.slice(-length), member);
    }
  }
  // A whole name comes before a part of a longer one.
  for (const member of members) membersByChecksum.set(getNameStem(member), member);
  return membersByChecksum;
}

function normalizeText(text: string | null | undefined): string {
  return sanitizeText(text ?? '').replace(/\r\n?/g, '\n');
}

export function createEntryParser(
  { customMoods, tags, assets }: z.infer<typeof backupSchema>,
  members: ArchiveMember[],
  clock: Clock,
) {
  const checksums = [...assets.values()].map((asset) => asset.checksum);
  const membersByChecksum = indexByChecksum(listPhotoMembers(members, 'assets'), checksums);

  return (item: unknown): ForeignEntry | null => {
    const entry = entrySchema.safeParse(item).data;
    if (!entry) return null;

    const utcOffsetMinutes =
      entry.timeZoneOffset === null
        ? clock.getUtcOffsetMinutes(entry.datetime)
        : Math.round(entry.timeZoneOffset / millisecondsInMinute);
    const score = SCORES_BY_MOOD_GROUP[customMoods.get(entry.mood)?.mood_group_id ?? 0] ?? null;
    const title = decodeEntities(normalizeText(entry.note_title));
    const text = convertMarkupToText(repairLineBreakTags(normalizeText(entry.note)));
    const labels = entry.tags.map((id) => cleanTagName(tags.get(id)?.name ?? '')).filter(Boolean);
    const entryAssets = [...new Set(entry.assets)].map((id) => assets.get(id));
    // An asset that the backup does not list counts as a missing photo.
    const photoAssets = entryAssets.filter((asset) => !asset || asset.type === PHOTO_ASSET_TYPE);
    return {
      // Daylio can renumber its ids between backups.
      keyParts: ['daylio', entry.datetime, score, title, text],
      moment: createMoment(entry.datetime, utcOffsetMinutes),
      title,
      text,
      labels,
      score,
      isFavorite: entry.isFavorite !== undefined,
      photos: photoAssets.map((asset) => ({
        key: asset?.checksum ?? '',
        member: asset && membersByChecksum.get(asset.checksum),
      })),
      omissionCounts: {
        audioRecordings: entryAssets.length - photoAssets.length,
        unreadableLabels: entry.tags.length - labels.length + Number(score === null),
      },
    };
  };
}
