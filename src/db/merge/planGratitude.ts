import {
  ENTRY_DEFAULTS,
  formatInstant,
  type ExportedEntry,
  type ExportedGratitudeNote,
} from '@/domain/exportFormat';
import { createMomentAt } from '@/domain/moment';
import { isBlank } from '@/domain/text';

export interface GratitudePlan {
  addedNotes: ExportedGratitudeNote[];
  updatedNotes: ExportedGratitudeNote[];
  /** Each holds the items that did not fit when two notes of one day were combined. */
  overflowEntries: ExportedEntry[];
}

/** The entry has the id and edit time of `note`, so a second import finds it stored. */
function createOverflowEntry(note: ExportedGratitudeNote, items: string[]): ExportedEntry {
  const noon = createMomentAt(note.day, '12:00', 0);
  return {
    ...ENTRY_DEFAULTS,
    id: note.id,
    writtenAt: formatInstant(noon.timestamp),
    utcOffsetMinutes: noon.utcOffsetMinutes,
    entryDate: noon.day,
    title: '',
    body: items.join('\n'),
    moodLogId: null,
    tagIds: [],
    createdAt: note.updatedAt,
    updatedAt: note.updatedAt,
    deletedAt: null,
  };
}

/**
 * Of two versions of one note, the newer wins. Two notes that were written separately are
 * combined: the items of the older fill the blanks of the newer.
 */
function combineNotes(newerNote: ExportedGratitudeNote, olderNote: ExportedGratitudeNote) {
  const extraItems =
    olderNote.id === newerNote.id
      ? []
      : olderNote.items.filter((item) => !isBlank(item) && !newerNote.items.includes(item));
  const fillBlank = (item: string) => (isBlank(item) ? (extraItems.shift() ?? item) : item);
  const [first, second, third] = newerNote.items;
  const combinedNote: ExportedGratitudeNote = {
    ...newerNote,
    items: [fillBlank(first), fillBlank(second), fillBlank(third)],
  };
  return { combinedNote, overflowItems: extraItems };
}

/** Matches notes by day. */
export function planGratitude(
  notes: ExportedGratitudeNote[],
  storedNotes: ExportedGratitudeNote[],
): GratitudePlan {
  const storedNotesByDay = new Map(storedNotes.map((note) => [note.day, note]));
  const plan: GratitudePlan = { addedNotes: [], updatedNotes: [], overflowEntries: [] };

  for (const note of notes) {
    const storedNote = storedNotesByDay.get(note.day);
    if (!storedNote) {
      plan.addedNotes.push(note);
      continue;
    }
    const isNewer = Date.parse(note.updatedAt) > Date.parse(storedNote.updatedAt);
    const [newerNote, olderNote] = isNewer ? [note, storedNote] : [storedNote, note];
    const { combinedNote, overflowItems } = combineNotes(newerNote, olderNote);
    if (isNewer || combinedNote.items.some((item, index) => item !== storedNote.items[index])) {
      plan.updatedNotes.push(combinedNote);
    }
    if (overflowItems.length > 0) {
      plan.overflowEntries.push(createOverflowEntry(olderNote, overflowItems));
    }
  }
  return plan;
}
