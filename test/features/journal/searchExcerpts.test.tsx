import { screen } from '@testing-library/react-native';

import { saveGratitudeNote } from '@/db/gratitude';
import { TEXT_LIMITS } from '@/domain/records';

import { openJournal, SEARCH_LABEL } from './journalActions';
import { typeText } from '../../support/app';
import { addEntry, addMoodLog } from '../../support/records';

const createTextEndingInMatch = (length) => ' saffron'.padStart(length, 'filler ');

test.each([
  ['title', (transaction) => addEntry(transaction, { title: createTextEndingInMatch(120) })],
  [
    'mood note',
    (transaction) =>
      addMoodLog(transaction, { note: createTextEndingInMatch(TEXT_LIMITS.moodNote) }),
  ],
  [
    'gratitude item',
    (transaction) =>
      saveGratitudeNote(transaction, {
        day: '2027-02-01',
        items: ['Rain', '', createTextEndingInMatch(200)],
      }),
  ],
])('a match at the end of the longest %s is shown without a line limit', async (_field, seed) => {
  await openJournal({ seed });

  await typeText(SEARCH_LABEL, 'saffron');

  expect(screen.getByText(/^….{0,24}saffron$/).props.numberOfLines).toBeUndefined();
});
