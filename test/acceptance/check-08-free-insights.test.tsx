import { screen } from '@testing-library/react-native';

import { openApp, openTab } from '../support/app';
import { addMoodLog } from '../support/records';

test('a free user sees the trend and the distribution, and the upsell for tag impact', async () => {
  await openApp({
    async seed(transaction) {
      for (const score of [2, 4, 4, 4, 5]) {
        await addMoodLog(transaction, { score, tagNames: ['Work'] });
      }
      await addMoodLog(transaction, { day: '2027-02-10', score: 1 });
    },
  });

  await openTab('Insights');

  expect(screen.getByRole('adjustable', { name: /^Mood trend/ })).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      'Awful: 1 time, Low: 1 time, Okay: 0 times, Good: 3 times, Great: 1 time',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText('What affects your mood')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Unlock with Premium' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Work, mood is/)).toBeNull();
});
