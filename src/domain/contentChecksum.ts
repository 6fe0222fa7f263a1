import { str as calculateCrc32 } from 'crc-32';

import type { EntryContent, GratitudeItems } from './records';

// Drafts store these checksums. Changing their input makes every stored draft count as outdated.

export function calculateEntryChecksum({
  title,
  body,
  photoIds,
}: Pick<EntryContent, 'title' | 'body' | 'photoIds'>): number {
  return calculateCrc32(JSON.stringify([title, body, photoIds]));
}

export function calculateGratitudeChecksum(items: GratitudeItems): number {
  return calculateCrc32(JSON.stringify(items));
}
