import { screen } from '@testing-library/react-native';

import { openApp, press } from '../support/app';
import { addEntry, addMoodLog } from '../support/records';

beforeEach(() =>
  openApp({
    async seed(transaction) {
      await addMoodLog(transaction, { day: '2027-02-10' });
      await addMoodLog(transaction, { day: '2027-02-11' });
      await addEntry(transaction, { title: 'Only entry' });
    },
  }),
);

test('the prior two days and today make a streak of 3', () => {
  expect(screen.getByText('3-day streak')).toBeVisible();
});

test('deleting today’s only entry makes the streak 2', async () => {
  await press(/Only entry/);
  await press('Entry options');
  await press('Delete entry');
  await press('Delete');

  expect(screen.getByText('2-day streak')).toBeVisible();
});
