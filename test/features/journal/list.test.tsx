import { screen } from '@testing-library/react-native';

import { ENTRY_PAGE_SIZE } from '@/db/entryPages';
import { addDays } from '@/domain/day';

import { flushPendingWork, openApp, openTab, press, typeText } from '../../support/app';
import { createDeferred } from '../../support/deferred';
import { addEntry } from '../../support/records';
import { takeReportedOperations } from '../../support/reportedErrors';
import { openInterceptedApp } from '../../support/storageCalls';

const SEARCH_LABEL = 'Search your journal';
// Today and On This Day use the same query, but with a condition on the day.
const PAGE_QUERY = /AS text FROM entries\s+WHERE (?!.*(> \(\?|day IN))/;
const NEXT_PAGE_QUERY = /\(day, timestamp, id\) < \(\?, \?, \?\) AND deleted_at/;
const LAST_TITLE = `Entry ${ENTRY_PAGE_SIZE}`;

async function insertRecords(transaction) {
  await addEntry(transaction, {
    day: '2027-02-10',
    title: 'Dinner',
    body: 'Warm bread.',
    moodScore: 5,
    tagNames: ['Family'],
  });
  await addEntry(transaction, {
    day: '2027-02-03',
    title: 'Meetings',
    body: 'The first meeting began at eight and the last ran over. It was a long day until the tea came.',
    moodScore: 2,
    tagNames: ['Work'],
  });
}

/** Rows have no height under Jest, so the list is always at its end. */
async function insertTwoPages(transaction) {
  for (let index = 0; index <= ENTRY_PAGE_SIZE; index += 1) {
    await addEntry(transaction, { day: addDays('2027-02-11', -index), title: `Entry ${index}` });
  }
}

async function openJournal(options = {}) {
  await openApp({ seed: insertRecords, ...options });
  await openTab('Journal');
}

function listVisibleTitles() {
  return screen
    .queryAllByText(/^(Dinner|Meetings)$/)
    .map((element) => [element.props.children].flat().join(''));
}

/** Delays each query that matches `pattern` until the returned function is called. */
function delayQueries(storageCalls, pattern) {
  const { promise, resolve } = createDeferred();
  storageCalls.setInterceptor((description) => pattern.test(description) && promise);
  return resolve;
}

describe('list', () => {
  test('an empty journal invites a first entry, which the list then shows', async () => {
    await openJournal({ seed: undefined });

    await press('Write your first entry');
    await typeText('Entry text', 'My first line');
    await press('Save');

    expect(screen.getByText('My first line')).toBeOnTheScreen();
  });

  test('a day shows both calendars', async () => {
    await openJournal();
    expect(screen.getByRole('heading', { name: /10 February/ })).toHaveTextContent(
      /3 Ramadan.*Wednesday, 10 February/,
    );
  });

  test.each([
    ['hijri', ['Ramadan 1448', 'Sha’ban 1448']],
    ['gregorian', ['February 2027']],
  ])('month headings follow the primary calendar %s', async (primaryCalendar, expectedHeadings) => {
    await openJournal({ settings: { primaryCalendar } });
    const headings = screen.getAllByRole('heading', { name: /\d{4}$/ });
    expect(headings.map((heading) => heading.props.children)).toEqual(expectedHeadings);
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

  test('a write reloads no page while the tab is hidden', async () => {
    const { storageCalls } = await openInterceptedApp({ seed: insertRecords });
    await openTab('Journal');
    await openTab('Today');
    const interceptor = jest.fn();
    storageCalls.setInterceptor(interceptor);

    await press('Good');

    expect(interceptor).not.toHaveBeenCalledWith(expect.stringMatching(PAGE_QUERY));
  });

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

  test('a failed next page keeps the loaded entries and offers a retry', async () => {
    const { storageCalls } = await openInterceptedApp({ seed: insertTwoPages });
    storageCalls.failCalls(NEXT_PAGE_QUERY);
    await openTab('Journal');
    expect(screen.getByText('Entry 0')).toBeOnTheScreen();
    expect(takeReportedOperations()).toEqual(['query:entryPages']);
    storageCalls.clearInterceptor();

    await press('Try again');

    expect(screen.getByText(LAST_TITLE)).toBeOnTheScreen();
  });

  test('a slow first page shows the loading state', async () => {
    const { storageCalls } = await openInterceptedApp({ seed: insertRecords });
    delayQueries(storageCalls, PAGE_QUERY);

    await openTab('Journal');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('a failed read shows an error, and a retry loads the entries', async () => {
    const { storageCalls } = await openInterceptedApp({ seed: insertRecords });
    storageCalls.failCalls(PAGE_QUERY);
    await openTab('Journal');
    expect(takeReportedOperations()).toEqual(['query:entryPages']);
    storageCalls.clearInterceptor();

    await press('Try again');

    expect(listVisibleTitles()).toEqual(['Dinner', 'Meetings']);
  });
});

describe('search and filters', () => {
  test('the preview of a result starts near the match', async () => {
    await openJournal();
    await typeText(SEARCH_LABEL, 'tea');
    expect(screen.getByText('…a long day until the tea came.')).toBeOnTheScreen();
  });

  test('the matching word is highlighted', async () => {
    await openJournal();
    await typeText(SEARCH_LABEL, 'BREA');
    expect(screen.getByText('bread').props.style).toHaveProperty('backgroundColor');
  });

  test('a search without results shows the no-match state', async () => {
    await openJournal();
    await typeText(SEARCH_LABEL, 'saffron');
    expect(screen.getByText('No matching entries')).toBeOnTheScreen();
  });

  test('Show all entries clears the text and the filters', async () => {
    await openJournal();
    await typeText(SEARCH_LABEL, 'saffron');
    await press('Mood');
    await press('Great', 'checkbox');
    await press('Done');

    await press('Show all entries');

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
    expect(listVisibleTitles()).toEqual(['Dinner', 'Meetings']);
  });

  test.each([
    ['Mood', 'Low', ['Meetings']],
    ['Tags', 'Family', ['Dinner']],
  ])('the %s filter keeps the entries with %s', async (filterName, optionName, expectedTitles) => {
    await openJournal();

    await press(filterName);
    await press(optionName, 'checkbox');
    await press('Done');

    expect(listVisibleTitles()).toEqual(expectedTitles);
  });

  test('the result of a slow search never replaces that of a newer one', async () => {
    const { storageCalls } = await openInterceptedApp({ seed: insertRecords });
    await openTab('Journal');
    const resumeQueries = delayQueries(storageCalls, PAGE_QUERY);

    await typeText(SEARCH_LABEL, 'bread');
    await typeText(SEARCH_LABEL, 'tea');
    resumeQueries();
    await flushPendingWork();

    expect(listVisibleTitles()).toEqual(['Meetings']);
  });
});
