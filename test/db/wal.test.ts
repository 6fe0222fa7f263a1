import { truncateWal } from '@/db/wal';

import { openTestDatabase } from '../support/testDatabase';

test('a truncation that follows the close reports no error', async () => {
  const { database } = await openTestDatabase();
  const reportError = jest.fn();
  await database.close();

  await truncateWal(database, reportError);

  expect(reportError).not.toHaveBeenCalled();
});
