import { screen } from '@testing-library/react-native';

import { openApp } from '../support/app';
import { addEntry } from '../support/records';

test('the On This Day card lists an entry of the same month and day one year ago', async () => {
  await openApp({
    now: '2027-02-12T09:00:00+03:00',
    seed: (transaction) => addEntry(transaction, { day: '2026-02-12', title: 'The new house' }),
  });

  expect(screen.getByRole('button', { name: /On This Day/ })).toHaveTextContent(
    /1 year ago.*The new house/,
  );
});
