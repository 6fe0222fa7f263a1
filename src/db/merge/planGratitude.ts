import {
  ENTRY_DEFAULTS,
  formatInstant,
  type ExportedEntry,
  type ExportedGratitudeNote,
} from '@/domain/exportFormat';
import { createMoment, createMomentAt } from '@/domain/moment';
import { isBlank } from '@/domain/text';
import { groupItems } from '@/lib/groupItems';

import type { MergeContext } from './mergeContext';
import { createEmptyPlan, planAddition, type PagePlan } from './pagePlan';
import { incrementEditTime } from './versions';
import { ENTRY_TABLE } from '../entries';
import { GRATITUDE_NOTE_TABLE } from '../gratitude';
import { selectRowsIn } from '../table';

type Note = ExportedGratitudeNote;

/** The stored note of a day, and the entries that can hold items of an earlier merge. */
interface StoredDay {
  note: Note;
  entries: ExportedEntry[];
}

/** The entry has the time at which `note` was written, or local noon if that was another day. */
function createItemsEntry({ now }: MergeContext, note: Note, items: string[]): ExportedEntry {
  const editMoment = createMoment(Date.parse(note.updatedAt), now.utcOffsetMinutes);
  const moment =
    editMoment.day === note.day
      ? editMoment
      : createMomentAt(note.day, '12:00', now.utcOffsetMinutes);
  return {
    ...ENTRY_DEFAULTS,
    id: note.id,
    writtenAt: formatInstant(moment.timestamp),
    utcOffsetMinutes: moment.utcOffsetMinutes,
    entryDate: moment.day,
    title: '',
    body: items.join('\n'),
    moodLogId: null,
    tagIds: [],
    createdAt: note.updatedAt,
    updatedAt: note.updatedAt,
    deletedAt: null,
  };
}

/** Equal edit times are ordered by content, so that two journals choose the same note. */
function isLaterNote(note: Note, other: Note): boolean {
  const timeDifference = Date.parse(note.updatedAt) - Date.parse(other.updatedAt);
  if (timeDifference !== 0) return timeDifference > 0;
  return JSON.stringify([note.items, note.id]) > JSON.stringify([other.items, other.id]);
}

/** Lists the items of `note` that are neither in `otherNote` nor a line of one of `entries`. */
function listMissingItems(note: Note, otherNote: Note, entries: ExportedEntry[]): string[] {
  return note.items.filter(
    (item) =>
      !isBlank(item) &&
      !otherNote.items.some((otherItem) => otherItem.includes(item)) &&
      !entries.some(({ body }) => `\n${body}\n`.includes(`\n${item}\n`)),
  );
}

/** A new id tells every other journal that this note is not a later edit of its own. */
function reissueNote({ createId }: MergeContext, note: Note): Note {
  return { ...note, id: createId(), updatedAt: incrementEditTime(note) };
}

/** Fills the blanks of `note` with `items`, and returns those that do not fit. */
function fillBlanks(context: MergeContext, note: Note, items: string[]) {
  const overflowItems = [...items];
  const fillBlank = (item: string) => (isBlank(item) ? (overflowItems.shift() ?? item) : item);
  const [first, second, third] = note.items;
  const filledItems: Note['items'] = [fillBlank(first), fillBlank(second), fillBlank(third)];
  const isFilled = overflowItems.length < items.length;
  const filledNote = isFilled ? reissueNote(context, { ...note, items: filledItems }) : note;
  return { filledNote, overflowItems };
}

/** Decides which items of the losing note join the later one, and records what happens to the rest. */
function planMissingItems(context: MergeContext, plan: PagePlan, note: Note, stored: StoredDay) {
  const liveEntries = stored.entries.filter(({ deletedAt }) => deletedAt === null);
  const isSameNote = note.id === stored.note.id;

  if (isLaterNote(note, stored.note)) {
    const items = listMissingItems(stored.note, note, liveEntries);
    if (!isSameNote || items.length === 0)
      return { laterNote: note, olderNote: stored.note, items };
    const deletedAt = formatInstant(context.now.timestamp);
    const entry = {
      ...createItemsEntry(context, stored.note, items),
      id: context.createId(),
      deletedAt,
    };
    plan.versions.push({ entry, moodLog: null });
    plan.outcomes.push({ type: 'keptVersion' });
    return { laterNote: note, olderNote: stored.note, items: [] };
  }

  const missingItems = listMissingItems(note, stored.note, liveEntries);
  const newItems = isSameNote ? [] : listMissingItems(note, stored.note, stored.entries);
  if (missingItems.length === 0) plan.outcomes.push({ type: 'unchanged' });
  if (missingItems.length > newItems.length) plan.outcomes.push({ type: 'differing' });
  const items = context.addsDifferingVersions ? missingItems : newItems;
  return { laterNote: stored.note, olderNote: note, items };
}

/**
 * Matches notes by day. Of two versions of one note, the later wins. Two notes that were written
 * separately are combined, and the items that do not fit become an entry.
 */
export async function planGratitude(context: MergeContext, notes: Note[]): Promise<PagePlan> {
  const days = notes.map((note) => note.day);
  const ids = notes.map((note) => note.id);
  const storedNotes = await selectRowsIn(context, GRATITUDE_NOTE_TABLE, 'day', days);
  const storedNotesByDay = new Map(storedNotes.map((note) => [note.day, note]));
  const notesWithSameId = await selectRowsIn(context, GRATITUDE_NOTE_TABLE, 'id', ids);
  const storedDaysById = new Map(notesWithSameId.map((note) => [note.id, note.day]));

  const conflictingNotes = notes.flatMap((note) => {
    const storedNote = storedNotesByDay.get(note.day);
    return storedNote && JSON.stringify(storedNote.items) !== JSON.stringify(note.items)
      ? [note, storedNote]
      : [];
  });
  const dayEntries = await selectRowsIn(
    context,
    ENTRY_TABLE,
    'day',
    conflictingNotes.map(({ day }) => day),
  );
  const entriesByDay = groupItems(dayEntries, (entry) => entry.entryDate);
  const entriesWithNoteId = await selectRowsIn(
    context,
    ENTRY_TABLE,
    'id',
    conflictingNotes.map(({ id }) => id),
  );
  const usedEntryIds = new Set(entriesWithNoteId.map((entry) => entry.id));

  const plan = createEmptyPlan();
  function planNote(note: Note): void {
    const isIdFree = (storedDaysById.get(note.id) ?? note.day) === note.day;
    plan.gratitudeNotes.push(isIdFree ? note : reissueNote(context, note));
  }

  for (const note of notes) {
    const storedNote = storedNotesByDay.get(note.day);
    if (!storedNote) {
      planNote(note);
      plan.outcomes.push({ type: 'added', collection: 'gratitudeNotes' });
      continue;
    }
    const storedDay = { note: storedNote, entries: entriesByDay.get(note.day) ?? [] };
    const { laterNote, olderNote, items } = planMissingItems(context, plan, note, storedDay);
    const { filledNote, overflowItems } = fillBlanks(context, laterNote, items);
    if (filledNote !== storedNote) {
      planNote(filledNote);
      plan.outcomes.push({ type: 'updated' });
    }
    if (overflowItems.length > 0) {
      // With the id of the note, two journals that import each other create the same entry.
      const id = usedEntryIds.has(olderNote.id) ? context.createId() : olderNote.id;
      usedEntryIds.add(id);
      const entry = { ...createItemsEntry(context, olderNote, overflowItems), id };
      planAddition(plan, { entry, moodLog: null });
    }
  }
  return plan;
}
