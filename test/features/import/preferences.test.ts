import { getSettings, updateSettings } from '@/db/settings';
import { writeJsonExport } from '@/features/export/writeJsonExport';

import { importText } from './files';
import { createFakeExportFiles } from '../../../dev/fakes/exportFiles';
import { openTestDatabase } from '../../support/testDatabase';

jest.useRealTimers();

test('the date, digit and colour settings survive an export and an import', async () => {
  const preferences = {
    hijriOffset: -1,
    hijriAdjustments: [
      { year: 1447, month: 9, offset: 1 },
      { year: 1448, month: 1, offset: 0 },
    ],
    arabicDigits: 'western',
    monthNameSet: 'morocco',
    colorScheme: 'dark',
  };
  const [source, target] = [await openTestDatabase(), await openTestDatabase()];
  await source.write((transaction) => updateSettings(transaction, preferences));
  const exportFiles = createFakeExportFiles();
  const writer = await exportFiles.createWriter('journal.json');
  const { uri } = await writeJsonExport(source.database, writer, { exportedAt: 0 });

  await importText(target, exportFiles.files.get(uri).join(''), { restoresPreferences: true });

  expect(await target.read(getSettings)).toMatchObject(preferences);
});
