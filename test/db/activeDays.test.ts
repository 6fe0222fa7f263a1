import fc from 'fast-check';

import { purgeRecord, restoreRecord, softDeleteRecord } from '@/db/deletion';
import { saveEntry } from '@/db/entries';
import { saveGratitudeNote } from '@/db/gratitude';
import { saveMoodLog } from '@/db/moodLogs';
import { createMomentAt } from '@/domain/moment';
import { MOOD_SCORES } from '@/domain/records';

import { openTestDatabase } from '../support/testDatabase';

const RECOUNT_QUERY = `
  SELECT day, count(*) AS record_count, count(score) AS mood_log_count,
    coalesce(sum(score), 0) AS score_sum
  FROM (SELECT day, score FROM mood_logs WHERE deleted_at IS NULL
        UNION ALL SELECT day, NULL FROM entries WHERE deleted_at IS NULL
        UNION ALL SELECT day, NULL FROM gratitude_notes)
  GROUP BY day ORDER BY day`;

// Few ids and days, so that most writes change a stored record or share its day.
const id = fc.constantFrom('first', 'second');
const day = fc.constantFrom('2027-02-10', '2027-02-11', '2027-02-12');
const moment = day.map((recordDay) => createMomentAt(recordDay, '12:00', 0));
const score = fc.constantFrom(...MOOD_SCORES);
const tagIds = fc.constant([]);

const moodLog = fc.record({ id, moment, score, tagIds, note: fc.constant(null) });
const entry = fc
  .record({ id, moment, moodScore: fc.option(score), tagIds })
  .map((fields) => ({ ...fields, title: '', body: 'Entry body', photoIds: [] }));
const gratitudeNote = fc.record({ day, items: fc.constantFrom(['Rain', '', ''], ['', '', '']) });
const recordReference = fc.record({ id, type: fc.constantFrom('entry', 'moodLog') });

const writeCall = fc.oneof(
  fc.tuple(fc.constant(saveMoodLog), moodLog),
  fc.tuple(fc.constant(saveEntry), entry),
  fc.tuple(fc.constant(saveGratitudeNote), gratitudeNote),
  fc.tuple(fc.constantFrom(softDeleteRecord, restoreRecord, purgeRecord), recordReference),
);

test('active_days equals a recount of the records after any sequence of writes', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(writeCall, { maxLength: 30, size: 'max' }), async (writeCalls) => {
      const { database, read, write } = await openTestDatabase();

      for (const [task, argument] of writeCalls) {
        await write((transaction) => task(transaction, argument));
      }

      expect(await read((sql) => sql.query('SELECT * FROM active_days ORDER BY day'))).toEqual(
        await read((sql) => sql.query(RECOUNT_QUERY)),
      );
      await database.close();
    }),
  );
});
