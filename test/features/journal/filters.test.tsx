import { screen } from '@testing-library/react-native';

import {
  ALL_NAMES,
  delayQueries,
  insertRecords,
  listVisibleNames,
  openJournal,
  PAGE_QUERY,
  SEARCH_LABEL,
  selectFilterOption,
} from './journalActions';
import {
  enterPasscode,
  flushPendingWork,
  openTab,
  press,
  setAppStatus,
  typeText,
} from '../../support/app';
import { addEntry } from '../../support/records';
import { openInterceptedApp } from '../../support/storageCalls';

describe('search', () => {
  test.each([
    ['tired', ['Tired']],
    ['rain', ['Rain']],
    ['tea', ['Dinner', 'Meetings']],
  ])('%s finds %j', async (text, expectedNames) => {
    await openJournal();
    await typeText(SEARCH_LABEL, text);
    expect(listVisibleNames()).toEqual(expectedNames);
  });

  test('the number of results is shown', async () => {
    await openJournal();
    await typeText(SEARCH_LABEL, 'tea');
    expect(screen.getByText('2 results')).toBeOnTheScreen();
  });

  test('the excerpt of a long entry starts near the match', async () => {
    const body = `${'Filler words. '.repeat(50)}Then the tea came.`;
    await openJournal({ seed: (transaction) => addEntry(transaction, { body }) });
    await typeText(SEARCH_LABEL, 'tea');
    expect(screen.getByText(/^….{0,40}the tea came\.$/)).toBeOnTheScreen();
  });

  test('the matching word is highlighted', async () => {
    await openJournal();
    await typeText(SEARCH_LABEL, 'BREA');
    expect(screen.getByText('bread').props.style).toHaveProperty('backgroundColor');
  });

  test('a search without results shows the no-match state', async () => {
    await openJournal();
    await typeText(SEARCH_LABEL, 'saffron');
    expect(screen.getByText('No results')).toBeOnTheScreen();
  });

  test('the result of a slow search never replaces that of a newer one', async () => {
    const { storageCalls } = await openInterceptedApp({ seed: insertRecords });
    await openTab('Journal');
    const resumeQueries = delayQueries(storageCalls, PAGE_QUERY);

    await typeText(SEARCH_LABEL, 'bread');
    await typeText(SEARCH_LABEL, 'long');
    resumeQueries();
    await flushPendingWork();

    expect(listVisibleNames()).toEqual(['Meetings']);
  });
});

describe('filters', () => {
  test.each([
    ['Type', 'Gratitude', ['Rain']],
    ['Mood', 'Low', ['Tired', 'Meetings']],
    ['Tags', 'Family', ['Dinner']],
  ])('the %s filter keeps the records with %s', async (filterName, optionName, expectedNames) => {
    await openJournal();
    await selectFilterOption(filterName, optionName);
    expect(listVisibleNames()).toEqual(expectedNames);
  });

  test('the star keeps the favourites', async () => {
    await openJournal();
    await press('Favourites only', 'checkbox');
    expect(listVisibleNames()).toEqual(['Meetings']);
  });

  test('a journal without favourites says how to add one', async () => {
    await openJournal({ seed: addEntry });
    await press('Favourites only', 'checkbox');
    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });

  test('Show everything clears the filters', async () => {
    await openJournal();
    await selectFilterOption('Mood', 'Awful');

    await press('Show everything');

    expect(listVisibleNames()).toEqual(ALL_NAMES);
  });

  test('Show everything empties the search field', async () => {
    await openJournal();
    await typeText(SEARCH_LABEL, 'saffron');

    await press('Show everything');

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });
});

describe('the search and the filters survive', () => {
  async function openFilteredJournal() {
    const device = await openJournal();
    await typeText(SEARCH_LABEL, 'tea');
    await selectFilterOption('Mood', 'Low');
    return device;
  }

  test('a switch of view', async () => {
    await openFilteredJournal();

    await press('Year', 'radio');
    await press('List', 'radio');

    expect(listVisibleNames()).toEqual(['Meetings']);
  });

  test('an edit', async () => {
    await openFilteredJournal();

    await press(/Meetings/);
    await press('Edit');
    await typeText('Entry text', 'More tea.');
    await press('Save');
    await press('Back');

    expect(listVisibleNames()).toEqual(['Meetings']);
  });

  test('a lock', async () => {
    const device = await openFilteredJournal();

    await setAppStatus(device, 'background');
    await setAppStatus(device, 'active');
    await enterPasscode();
    await openTab('Journal');

    expect(listVisibleNames()).toEqual(['Meetings']);
  });
});
