import { screen } from '@testing-library/react-native';

import { setEntryFavorite } from '@/db/entries';
import { saveGratitudeNote } from '@/db/gratitude';
import type { Transaction } from '@/db/write';

import { openApp, openTab, press } from '../../support/app';
import { createDeferred } from '../../support/deferred';
import { addEntry, addMoodLog } from '../../support/records';
import type { openInterceptedApp } from '../../support/storageCalls';

type StorageCalls = Awaited<ReturnType<typeof openInterceptedApp>>['storageCalls'];

export const SEARCH_LABEL = 'Search your journal';

/** Today and On This Day use the same query, but with a condition on the day. */
export const PAGE_QUERY = /FROM entries\s+WHERE (?!.*(> \(\?|day IN))[^]*FROM gratitude_notes/;

/** Today is 12 February 2027, and Ramadan 1448 started on the 8th. */
export async function insertRecords(transaction: Transaction) {
  await addEntry(transaction, {
    day: '2027-02-10',
    title: 'Dinner',
    body: 'Warm bread and tea.',
    moodScore: 5,
    tagNames: ['Family'],
  });
  await addMoodLog(transaction, { day: '2027-02-09', score: 2, note: 'Tired', tagNames: ['Work'] });
  await saveGratitudeNote(transaction, { day: '2027-02-09', items: ['Rain', '', ''] });
  await addEntry(transaction, { day: '2027-02-05', title: 'Errands' });
  const { id } = await addEntry(transaction, {
    day: '2027-02-03',
    title: 'Meetings',
    body: 'It was a long day until the tea came.',
    moodScore: 2,
    tagNames: ['Work'],
  });
  await setEntryFavorite(transaction, { id, isFavorite: true });
}

export const ALL_NAMES = ['Dinner', 'Tired', 'Rain', 'Errands', 'Meetings'];

export async function openJournal(options = {}) {
  const device = await openApp({ seed: insertRecords, ...options });
  await openTab('Journal');
  return device;
}

/** FlashList reuses rows, so the order of the tree is not the order on screen. */
export function listVisibleNames() {
  return ALL_NAMES.filter((name) => screen.queryByText(name) !== null);
}

export async function selectFilterOption(filterName: string, optionName: string) {
  await press(filterName);
  await press(optionName, 'checkbox');
  await press('Done');
}

/** Delays each query that matches `pattern` until the returned function is called. */
export function delayQueries(storageCalls: StorageCalls, pattern: RegExp) {
  const { promise, resolve } = createDeferred();
  storageCalls.setInterceptor((description) => (pattern.test(description) ? promise : undefined));
  return resolve;
}
