import { screen } from '@testing-library/react-native';

import { openJournal } from './journalActions';
import { openTab, press } from '../../support/app';
import { addMoodLog } from '../../support/records';
import { takeReportedOperations } from '../../support/reportedErrors';
import { openInterceptedApp } from '../../support/storageCalls';

async function insertMoods(transaction) {
  await addMoodLog(transaction, { day: '2027-02-10', score: 4 });
  await addMoodLog(transaction, { day: '2027-02-09', score: 3 });
  await addMoodLog(transaction, { day: '2027-02-09', score: 5 });
  await addMoodLog(transaction, { day: '2026-12-20', score: 1 });
  await addMoodLog(transaction, { day: '2026-02-22', score: 2 });
}

async function openYear(options = {}) {
  await openJournal({ seed: insertMoods, ...options });
  await press('Year', 'radio');
}

test.each([
  ['hijri', 'Most often “Good”, across 3 days'],
  ['gregorian', 'Most often “Good”, across 2 days'],
])('the summary covers the %s year', async (primaryCalendar, expectedSummary) => {
  await openYear({ settings: { primaryCalendar } });
  expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
});

test('each month has a spoken summary', async () => {
  await openYear();
  expect(screen.getByRole('button', { name: /^Rajab 1448/ })).toHaveAccessibleName(
    'Rajab 1448: “Awful” on the only day logged',
  );
});

test('the legend counts the days of each mood', async () => {
  await openYear();
  expect(screen.getByRole('img', { name: 'Good, 2 days' })).toBeOnTheScreen();
});

test('a month opens the calendar', async () => {
  await openYear();
  await press(/^Rajab 1448/);
  expect(screen.getByRole('radio', { name: /^1 Rajab 1448/ })).toBeChecked();
});

test('a future month is disabled', async () => {
  await openYear();
  expect(screen.getByRole('button', { name: /^Shawwal 1448/ })).toBeDisabled();
});

test('Previous year shows the moods of that year', async () => {
  await openYear();
  await press('Previous year');
  expect(screen.getByText('“Low” on the only day logged')).toBeOnTheScreen();
});

test('Previous year is disabled in the year of the first record', async () => {
  await openYear();
  await press('Previous year');
  expect(screen.getByRole('button', { name: 'Previous year' })).toBeDisabled();
});

test('a year without moods says so', async () => {
  await openYear({ seed: undefined });
  expect(screen.getByText('No moods logged')).toBeOnTheScreen();
});

test('a retry loads a year that failed', async () => {
  const { storageCalls } = await openInterceptedApp({ seed: insertMoods });
  await openTab('Journal');
  storageCalls.failCalls(/FROM active_days/);
  await press('Year', 'radio');
  takeReportedOperations();
  storageCalls.clearInterceptor();

  await press('Try again');

  expect(screen.getByText(/across 3 days/)).toBeOnTheScreen();
});
