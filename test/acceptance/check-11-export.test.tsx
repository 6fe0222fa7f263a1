import { onlineManager } from '@tanstack/react-query';

import { saveGratitudeNote } from '@/db/gratitude';
import { listTags } from '@/db/tags';

import { openExportScreen, startExport } from '../features/export/openExportScreen';
import { readDatabase } from '../support/device';
import { addEntry, addMoodLog } from '../support/records';

afterEach(() => onlineManager.setOnline(true));

test('an offline JSON export opens the share sheet with every record', async () => {
  onlineManager.setOnline(false);
  const device = await openExportScreen({
    async seed(transaction) {
      await addEntry(transaction, { day: '2026-05-01', body: 'يوم جميل', moodScore: 5 });
      await addEntry(transaction, { body: 'A quiet day', tagNames: ['Work'] });
      await addMoodLog(transaction, { score: 2, note: 'Tired' });
      await saveGratitudeNote(transaction, { day: '2027-02-11', items: ['Tea', 'Rain', 'Sleep'] });
    },
  });

  await startExport('JSON');

  const { sharedFiles } = device.exportFiles;
  expect(sharedFiles).toMatchObject([{ mimeType: 'application/json' }]);
  expect(JSON.parse(sharedFiles[0].text)).toMatchObject({
    entries: [{ body: 'يوم جميل' }, { body: 'A quiet day' }],
    moodLogs: [{ score: 5 }, { score: 2, note: 'Tired' }],
    tags: (await readDatabase(device, listTags)).map(({ id, name }) => ({ id, name })),
    gratitudeNotes: [{ day: '2027-02-11', items: ['Tea', 'Rain', 'Sleep'] }],
  });
});
