import { DAMAGED_DRAFT_KEY_PREFIX, type DraftStore } from '@/db/drafts';
import type { Moment } from '@/domain/moment';
import { isBlank } from '@/domain/text';

import { getNewEntryDraftKey, type EntryDraft } from './entryDrafts';
import { createBlankEntry } from './entryStore';

const METADATA_FIELDS = new Set(['id', 'moment', 'tagIds']);

function collectStrings(value: unknown): string[] {
  if (typeof value === 'string') return isBlank(value) ? [] : [value];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([field, fieldValue]) =>
    METADATA_FIELDS.has(field) ? [] : collectStrings(fieldValue),
  );
}

/** Returns the user's text in the `plaintext` of any editor's draft, or all of it if it is not JSON. */
function extractText(plaintext: string): string {
  try {
    return collectStrings(JSON.parse(plaintext)).join('\n\n');
  } catch {
    return plaintext;
  }
}

/**
 * Replaces each damaged draft that has text with the draft of a new entry dated `now`. One that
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
    const entry = { ...createBlankEntry(id, now), body: extractText(plaintext) };
    if (!isBlank(entry.body)) {
      const key = getNewEntryDraftKey(id);
      await drafts.save(key, entry);
      salvagedDrafts.push({ key, entry });
    }
    await drafts.remove(damagedKey);
  }
  return { salvagedDrafts, unreadableKeys };
}
