import { screen } from '@testing-library/react-native';

import { JOURNAL_PAGE_SIZE } from '@/db/journalList';
import { addDays } from '@/domain/day';

import {
  ALL_NAMES,
  delayQueries,
  insertRecords,
  listVisibleNames,
  openJournal,
  PAGE_QUERY,
} from './journalActions';
import { openTab, press, typeText } from '../../support/app';
import { addEntry } from '../../support/records';
import { takeReportedOperations } from '../../support/reportedErrors';
import { openInterceptedApp } from '../../support/storageCalls';

const NEXT_PAGE_QUERY = /\(day, timestamp, id\) < \(\?, \?, \?\) AND deleted_at/;
const NEWER_PAGE_QUERY = /WHERE \(day, timestamp, id\) > /;
const LAST_TITLE = `Entry ${JOURNAL_PAGE_SIZE}`;

/** Rows have no height under Jest, so the list is always at both of its ends. */
async function insertTwoPages(transaction) {
  for (let index = 0; index <= JOURNAL_PAGE_SIZE; index += 1) {
    await addEntry(transaction, { day: addDays('2027-02-11', -index), title: `Entry ${index}` });
  }
}

async function openFailingJournal(seed, pattern) {
  const { storageCalls } = await openInterceptedApp({ seed });
  storageCalls.failCalls(pattern);
  await openTab('Journal');
  storageCalls.clearInterceptor();
  return takeReportedOperations();
}

describe('records', () => {
  test('an empty journal invites a first entry', async () => {
    await openJournal({ seed: undefined });
    expect(screen.getByRole('button', { name: 'Write your first entry' })).toBeOnTheScreen();
  });

  test('a first entry replaces the empty state', async () => {
    await openJournal({ seed: undefined });

    await press('Write your first entry');
    await typeText('Entry text', 'My first line');
    await press('Save');

    expect(screen.getByText('My first line')).toBeOnTheScreen();
  });

  test('entries, mood logs and gratitude notes are listed together', async () => {
    await openJournal();
    expect(listVisibleNames()).toEqual(ALL_NAMES);
  });

  test('the records of a day share one heading with both dates', async () => {
    await openJournal();
    expect(screen.getByRole('heading', { name: /9 February/ })).toHaveTextContent(
      /2 Ramadan.*Tuesday, 9 February/,
    );
  });

  test('an edit shows on return from the editor', async () => {
    await openJournal();

    await press(/Dinner/);
    await press('Edit');
    await typeText('Entry text', 'Cold soup.');
    await press('Save');
    await press('Back');

    expect(screen.getByRole('button', { name: /Dinner/ })).toHaveTextContent(/Cold soup/);
  });

  test('a mood logged in the calendar shows on return to the list', async () => {
    await openJournal();
    await press('Calendar', 'radio');
    await press(/^4 Ramadan/, 'radio');
    await press('Good');
    await press('Done');

    await press('List', 'radio');

    expect(screen.getByRole('heading', { name: /11 February/ })).toBeOnTheScreen();
  });

  test('a write reloads no page while the tab is hidden', async () => {
    const { storageCalls } = await openInterceptedApp({ seed: insertRecords });
    await openTab('Journal');
    await openTab('Today');
    const interceptor = jest.fn();
    storageCalls.setInterceptor(interceptor);

    await press('Good');

    expect(interceptor).not.toHaveBeenCalledWith(expect.stringMatching(PAGE_QUERY));
  });
});

describe('months', () => {
  test.each([
    ['hijri', 'Ramadan 1448'],
    ['gregorian', 'February 2027'],
  ])('the month bar follows the primary calendar %s', async (primaryCalendar, expectedName) => {
    await openJournal({ settings: { primaryCalendar } });
    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  test('a divider starts each earlier month', async () => {
    await openJournal();
    expect(screen.getByRole('heading', { name: 'Sha’ban 1448' })).toBeOnTheScreen();
  });

  test('the picker disables a month without records', async () => {
    await openJournal();
    await press('Ramadan 1448');
    expect(screen.getByRole('button', { name: 'Rajab' })).toBeDisabled();
  });

  test('a jump starts the list at the picked month', async () => {
    const { storageCalls } = await openInterceptedApp({ seed: insertRecords });
    await openTab('Journal');
    await press('Ramadan 1448');
    delayQueries(storageCalls, NEWER_PAGE_QUERY);

    await press('Sha’ban');

    expect(listVisibleNames()).toEqual(['Errands', 'Meetings']);
  });

  test('newer records load above the picked month', async () => {
    await openJournal();
    await press('Ramadan 1448');

    await press('Sha’ban');

    expect(listVisibleNames()).toEqual(ALL_NAMES);
  });
});

describe('loading', () => {
  test('reaching the end of a page loads the next one', async () => {
    await openJournal({ seed: insertTwoPages });
    expect(screen.getByText(LAST_TITLE)).toBeOnTheScreen();
  });

  test('a page that was loading when the tab lost focus loads on return', async () => {
    const { storageCalls } = await openInterceptedApp({ seed: insertTwoPages });
    const resumeQueries = delayQueries(storageCalls, NEXT_PAGE_QUERY);
    await openTab('Journal');
    await openTab('Today');
    resumeQueries();

    await openTab('Journal');

    expect(screen.getByText(LAST_TITLE)).toBeOnTheScreen();
  });

  test('a slow first page shows the loading state', async () => {
    const { storageCalls } = await openInterceptedApp({ seed: insertRecords });
    delayQueries(storageCalls, PAGE_QUERY);

    await openTab('Journal');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('a failed first page is reported', async () => {
    expect(await openFailingJournal(insertRecords, PAGE_QUERY)).toEqual(['query:journalPages']);
  });

  test('a retry loads a failed first page', async () => {
    await openFailingJournal(insertRecords, PAGE_QUERY);
    await press('Try again');
    expect(listVisibleNames()).toEqual(ALL_NAMES);
  });

  test('a failed next page keeps the loaded records', async () => {
    await openFailingJournal(insertTwoPages, NEXT_PAGE_QUERY);
    expect(screen.getByText('Entry 0')).toBeOnTheScreen();
  });

  test('a retry loads a failed next page', async () => {
    await openFailingJournal(insertTwoPages, NEXT_PAGE_QUERY);
    await press('Try again');
    expect(screen.getByText(LAST_TITLE)).toBeOnTheScreen();
  });
});
