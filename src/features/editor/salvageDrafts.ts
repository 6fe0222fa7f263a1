import { z } from 'zod';

import { DAMAGED_DRAFT_KEY_PREFIX, type DraftStore } from '@/db/drafts';
import type { Moment } from '@/domain/moment';
import { isBlank } from '@/domain/text';

import { getNewEntryDraftKey, type EntryDraft } from './entryDrafts';
import { createBlankEntry } from './entryStore';

const METADATA_FIELDS = new Set(['id', 'moment', 'tagIds', 'photoIds']);

const photoFieldSchema = z.object({ photoIds: z.array(z.string()) }).catch({ photoIds: [] });

function collectStrings(value: unknown): string[] {
  if (typeof value === 'string') return isBlank(value) ? [] : [value];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([field, fieldValue]) =>
    METADATA_FIELDS.has(field) ? [] : collectStrings(fieldValue),
  );
}

/** Finds the text and photos in the `plaintext` of any editor's draft. If it is not JSON, all is text. */
function extractContent(plaintext: string): { body: string; photoIds: string[] } {
  try {
    const draft: unknown = JSON.parse(plaintext);
    return { body: collectStrings(draft).join('\n\n'), ...photoFieldSchema.parse(draft) };
  } catch {
    return { body: plaintext, photoIds: [] };
  }
}

/**
 * Replaces each damaged draft that has content with the draft of a new entry dated `now`. One that
 * cannot be decrypted stays stored, and its key is in `unreadableKeys`.
 */
export async function salvageDrafts(drafts: DraftStore, now: Moment) {
  const salvagedDrafts: EntryDraft[] = [];
  const unreadableKeys: string[] = [];

  for (const damagedKey of await drafts.listKeys(DAMAGED_DRAFT_KEY_PREFIX)) {
    const plaintext = await drafts.loadPlaintext(damagedKey);
    if (plaintext === null) {
      unreadableKeys.push(damagedKey);
      continue;
    }
    // The id comes from the key, so a repeat after a kill replaces the same draft.
    const id = damagedKey.slice(DAMAGED_DRAFT_KEY_PREFIX.length);
    const entry = { ...createBlankEntry(id, now), ...extractContent(plaintext) };
    if (!isBlank(entry.body) || entry.photoIds.length > 0) {
      const key = getNewEntryDraftKey(id);
      await drafts.save(key, entry);
      salvagedDrafts.push({ key, entry });
    }
    await drafts.remove(damagedKey);
  }
  return { salvagedDrafts, unreadableKeys };
}
