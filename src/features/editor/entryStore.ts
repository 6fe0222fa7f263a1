import { createStore, type StoreApi } from 'zustand';

import type { Moment } from '@/domain/moment';
import type { Entry } from '@/domain/records';
import { getCurrentMoment, type Clock } from '@/services/clock';

import { hasEntryText } from './entryRules';

export interface EntryForm extends Entry {
  /** True for a new entry until the user picks a date or time. Its first character sets `moment`. */
  isMomentAutomatic: boolean;
  /** Picked photos that are still being converted. */
  pendingPhotoCount: number;
  /** Of the saved entry that the edit started from, which a draft can outlive. */
  baseChecksum?: number;
}

/** Each field subscribes to its own value, so a keystroke renders only that field. */
export type EntryStore = StoreApi<EntryForm>;

export function createBlankEntry(id: string, moment: Moment): Entry {
  return { id, moment, title: '', body: '', moodScore: null, tagIds: [], photoIds: [] };
}

export function selectEntry(form: EntryForm): Entry {
  const { id, moment, title, body, moodScore, tagIds, photoIds } = form;
  return { id, moment, title, body, moodScore, tagIds, photoIds };
}

/** While this holds, the entry's date is the current time and `form.moment` is unused. */
export function isFollowingClock(form: EntryForm): boolean {
  return form.isMomentAutomatic && !hasEntryText(form);
}

export function createEntryStore(initialForm: EntryForm, clock: Clock): EntryStore {
  const store = createStore(() => initialForm);
  store.subscribe((form, previousForm) => {
    if (isFollowingClock(previousForm) && hasEntryText(form)) {
      store.setState({ moment: getCurrentMoment(clock) });
    }
  });
  return store;
}
