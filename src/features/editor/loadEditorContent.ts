import { findEntry } from '@/db/entries';
import { filterStoredPhotoIds } from '@/db/photos';
import { resolveTagIds } from '@/db/tagRemoval';
import { calculateEntryChecksum } from '@/domain/contentChecksum';
import type { DayKey } from '@/domain/day';
import { getTimeOfDay } from '@/domain/moment';
import type { Entry } from '@/domain/records';
import type { StackRoutes } from '@/hooks/navigation';
import { getCurrentMoment, resolveLocalTime } from '@/services/clock';
import type { Services } from '@/services/services';
import type { JournalStorage } from '@/session/journalStorage';

import { getNewEntryDraftKey, getSavedEntryDraftKey, loadEntryDraft } from './entryDrafts';
import { createBlankEntry, type EntryForm } from './entryStore';

export interface EditorContent {
  draftKey: string;
  initialForm: EntryForm;
  /** Null for an entry that is not in the database. */
  savedEntry: Entry | null;
}

function createNewContent({ clock, cryptography }: Services, day?: DayKey): EditorContent {
  const id = cryptography.createUuid();
  const now = getCurrentMoment(clock);
  const isBackdated = day !== undefined && day < now.day;
  const moment = isBackdated ? resolveLocalTime(clock, day, getTimeOfDay(now)) : now;
  return {
    draftKey: getNewEntryDraftKey(id),
    initialForm: {
      ...createBlankEntry(id, moment),
      isMomentAutomatic: !isBackdated,
      pendingPhotoCount: 0,
    },
    savedEntry: null,
  };
}

/** Resolves to null when the entry or draft that `parameters` names no longer exists. */
export async function loadEditorContent(
  journal: JournalStorage,
  services: Services,
  parameters: StackRoutes['EntryEditor'],
): Promise<EditorContent | null> {
  const { entryId, day } = parameters;
  const draftKey = entryId === undefined ? parameters.draftKey : getSavedEntryDraftKey(entryId);
  if (draftKey === undefined) return createNewContent(services, day);

  const draft = await loadEntryDraft(journal, draftKey);
  const savedEntryId = draft?.entry.id ?? entryId;
  if (savedEntryId === undefined) return null;
  const savedEntry = await journal.database.read((sql) => findEntry(sql, savedEntryId));
  const entry = draft?.entry ?? savedEntry;
  if (!entry) return null;
  const tagIds = await journal.database.read((sql) => resolveTagIds(sql, entry.tagIds));
  const photoIds = await journal.database.read((sql) => filterStoredPhotoIds(sql, entry.photoIds));
  const initialForm = {
    ...entry,
    tagIds,
    photoIds,
    isMomentAutomatic: false,
    pendingPhotoCount: 0,
    baseChecksum: draft ? draft.entry.baseChecksum : calculateEntryChecksum(entry),
  };
  return { draftKey, initialForm, savedEntry };
}
