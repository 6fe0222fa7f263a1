import { screen } from '@testing-library/react-native';

import { openJournal, SEARCH_LABEL } from './journalActions';
import { openTab, press, typeText } from '../../support/app';
import { insertLogs, listShownNotes } from '../insights/insightsActions';

const RANGE_CHIP = / – 5 Ramadan 1448$/;

async function followLink() {
  await openTab('Insights');
  await press('Good: 2 times');
}

beforeEach(() => openJournal({ seed: insertLogs([0, 4], [1, 2], [2, 4], [40, 4]) }));

test('a link replaces the search', async () => {
  await typeText(SEARCH_LABEL, 'saffron');
  await followLink();
  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
});

test('a link switches from the calendar to the list', async () => {
  await press('Calendar', 'radio');
  await followLink();
  expect(screen.getByRole('radio', { name: 'List' })).toBeChecked();
});

test('pressing the chip of the days removes only that filter', async () => {
  await followLink();
  await press(RANGE_CHIP, 'checkbox');
  expect(listShownNotes()).toEqual(['Day 0, score 4', 'Day 2, score 4', 'Day 40, score 4']);
});

test('a removed filter stays removed after a visit to another tab', async () => {
  await followLink();
  await press(RANGE_CHIP, 'checkbox');

  await openTab('Today');
  await openTab('Journal');

  expect(screen.queryByRole('checkbox', { name: RANGE_CHIP })).toBeNull();
});

test('following the same link again restores its filter', async () => {
  await followLink();
  await press(RANGE_CHIP, 'checkbox');

  await followLink();

  expect(screen.getByRole('checkbox', { name: RANGE_CHIP })).toBeChecked();
});
