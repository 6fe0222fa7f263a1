import { z } from 'zod';

import { cleanTagName } from '@/domain/tags';
import type { Clock } from '@/services/clock';

import { createMomentParser } from './dayOneDates';
import { listMediaLinks, parseEntryText, type MediaLink } from './dayOneText';
import type { ForeignEntry, ForeignPhoto } from '../../conversion/foreignEntry';
import { getNameStem, listPhotoMembers, type ArchiveMember } from '../archive';

// An invalid value in any field but the date and the text does not cost the entry its text.
const optionalStringSchema = z.string().optional().catch(undefined);
const mediaListSchema = z.array(z.unknown()).default([]).catch([]);

const photoSchema = z.object({
  identifier: optionalStringSchema,
  md5: optionalStringSchema,
  orderInEntry: z.number().optional().catch(undefined),
});

const entrySchema = z.object({
  creationDate: z.string(),
  text: z.string().nullish(),
  richText: optionalStringSchema,
  timeZone: optionalStringSchema,
  uuid: optionalStringSchema,
  starred: z.literal([true, 1, 'true']).optional().catch(undefined),
  tags: z
    .array(z.union([z.string(), z.number()]).catch(''))
    .default([])
    .catch([]),
  photos: z.array(photoSchema.catch({})).default([]).catch([]),
  videos: mediaListSchema,
  audios: mediaListSchema,
  pdfAttachments: mediaListSchema,
});

type DayOnePhoto = z.infer<typeof photoSchema>;

function listIdentifiers(links: MediaLink[], kind: string): string[] {
  return [...new Set(links.filter((link) => link.kind === kind).map((link) => link.identifier))];
}

/** In the order of their links, then the unlinked ones. A link can name a photo that is not listed. */
function orderPhotos(photos: DayOnePhoto[], linkedIdentifiers: string[]): DayOnePhoto[] {
  const photosByIdentifier = new Map(photos.map((photo) => [photo.identifier, photo]));
  const linkedPhotos = linkedIdentifiers.map(
    (identifier) => photosByIdentifier.get(identifier) ?? { identifier },
  );
  const sortedPhotos = [...photos].sort(
    (first, second) => (first.orderInEntry ?? 0) - (second.orderInEntry ?? 0),
  );
  return [...new Set([...linkedPhotos, ...sortedPhotos])];
}

export function createEntryParser(members: ArchiveMember[], clock: Clock) {
  const parseMoment = createMomentParser(clock);
  const membersByStem = new Map(
    listPhotoMembers(members, 'photos').map((member) => [
      getNameStem(member).toLowerCase(),
      member,
    ]),
  );

  function findPhoto({ identifier = '', md5 = '' }: DayOnePhoto): ForeignPhoto {
    const member =
      membersByStem.get(md5.toLowerCase()) ?? membersByStem.get(identifier.toLowerCase());
    return { key: identifier || md5, member };
  }

  return (item: unknown): ForeignEntry | null => {
    const entry = entrySchema.safeParse(item).data;
    const moment = entry && parseMoment(entry.creationDate, entry.timeZone);
    if (!moment) return null;

    const markdown = entry.text ?? '';
    const { title, text } = parseEntryText(markdown, entry.richText);
    const links = listMediaLinks(markdown);
    const countMedia = (listedMedia: unknown[], kind: string) =>
      Math.max(listedMedia.length, listIdentifiers(links, kind).length);
    return {
      keyParts: entry.uuid ? ['dayOne', entry.uuid] : ['dayOne', moment.timestamp, markdown],
      moment,
      title,
      text,
      labels: entry.tags.map((tag) => cleanTagName(String(tag))).filter((name) => name !== ''),
      score: null,
      isFavorite: entry.starred !== undefined,
      photos: orderPhotos(entry.photos, listIdentifiers(links, '')).map(findPhoto),
      omissionCounts: {
        videos: countMedia(entry.videos, 'video'),
        audioRecordings: countMedia(entry.audios, 'audio'),
        attachments: countMedia(entry.pdfAttachments, 'pdfAttachment'),
      },
    };
  };
}
