import { screen } from '@testing-library/react-native';

import { openJournal, SEARCH_LABEL } from './journalActions';
import { press, typeText } from '../../support/app';

test.each([
  ['Older entry', 'Meetings'],
  ['Newer entry', 'Dinner'],
])('%s opens %s', async (buttonName, expectedTitle) => {
  await openJournal();
  await press(/Errands/);

  await press(buttonName);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('a button shows the date that it leads to', async () => {
  await openJournal();
  await press(/Errands/);
  expect(screen.getByRole('button', { name: 'Newer entry' })).toHaveTextContent(/3 Ramadan/);
});

test('Newer is disabled on the newest entry', async () => {
  await openJournal();
  await press(/Dinner/);
  expect(screen.getByRole('button', { name: 'Newer entry' })).toBeDisabled();
});

test('Older keeps to the results of the search', async () => {
  await openJournal();
  await typeText(SEARCH_LABEL, 'tea');
  await press(/Dinner/);

  await press('Older entry');

  expect(screen.getByRole('heading', { name: 'Meetings' })).toBeOnTheScreen();
});

test('Edit opens the entry that Older moved to', async () => {
  await openJournal();
  await press(/Dinner/);
  await press('Older entry');

  await press('Edit');

  expect(screen.getByDisplayValue('Errands')).toBeOnTheScreen();
});

test('one Back returns to the list after several moves', async () => {
  await openJournal();
  await press(/Dinner/);
  await press('Older entry');
  await press('Older entry');

  await press('Back');

  expect(screen.getByLabelText(SEARCH_LABEL)).toBeOnTheScreen();
});
