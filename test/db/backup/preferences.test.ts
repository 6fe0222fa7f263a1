import { getSettings, updateSettings } from '@/db/settings';

import { createBackupFile, openJournal } from './openJournal';
import { reduceKeyDerivationCost } from '../../support/keyDerivation';

reduceKeyDerivationCost();

test('the date, digit and colour settings survive a backup and a restore', async () => {
  const preferences = {
    hijriOffset: -1,
    hijriAdjustments: [{ year: 1447, month: 9, offset: 1 }],
    arabicDigits: 'western',
    monthNameSet: 'morocco',
    colorScheme: 'dark',
  };
  const [source, target] = [await openJournal(), await openJournal()];
  await source.write((transaction) => updateSettings(transaction, preferences));

  await target.restore(await createBackupFile(source));

  expect(await target.database.read(getSettings)).toMatchObject(preferences);
});
