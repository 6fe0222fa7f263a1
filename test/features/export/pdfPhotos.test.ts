import { insertPhoto } from '@/db/photos';
import { addDays } from '@/domain/day';
import { buildPdfHtml } from '@/features/export/pdf/buildPdfHtml';

import { createFakeDeviceLocale } from '../../../dev/fakes/deviceLocale';
import { decodePixels, nodeImages } from '../../support/nodeImages';
import { addEntry } from '../../support/records';
import { openTestDatabase } from '../../support/testDatabase';
import { addDraftPhotos, createTestPhoto } from '../../support/testImages';

jest.useRealTimers();

const OPTIONS = {
  fonts: { naskh: 'AAAA', naskhSemibold: 'BBBB', sans: 'CCCC' },
  deviceLocale: createFakeDeviceLocale(),
};

function listImageWidths(result) {
  return [...result.html.matchAll(/data:image\/jpeg;base64,([^"]+)/g)].map(
    ([, base64]) => decodePixels(Buffer.from(base64, 'base64'))?.width,
  );
}

async function createJournalWithPhotos() {
  const { database, write } = await openTestDatabase();
  await write(async (transaction) => {
    await insertPhoto(transaction, 'small', createTestPhoto({ width: 40 }));
    await insertPhoto(transaction, 'large', createTestPhoto({ width: 2_048 }));
    await addEntry(transaction, { photoIds: ['large', 'small'] });
  });
  return database;
}

test('photos are printed in order, at print size', async () => {
  const database = await createJournalWithPhotos();

  const result = await buildPdfHtml(database, { ...OPTIONS, images: nodeImages });

  expect(listImageWidths(result)).toEqual([800, 40]);
});

test('without an image decoder, no photo is printed', async () => {
  const result = await buildPdfHtml(await createJournalWithPhotos(), OPTIONS);

  expect(listImageWidths(result)).toEqual([]);
});

describe('a journal with more than 200 photos', () => {
  let journal;

  beforeEach(async () => {
    journal = await openTestDatabase();
    await journal.write(async (transaction) => {
      const photoIds = await addDraftPhotos(transaction, 10);
      for (let dayOffset = 0; dayOffset < 21; dayOffset += 1) {
        await addEntry(transaction, { day: addDays(journal.today, -dayOffset), photoIds });
      }
    });
  });

  test('is split into parts', async () => {
    expect(await buildPdfHtml(journal.database, { ...OPTIONS, images: nodeImages })).toMatchObject({
      parts: [{ photoCount: 200 }, { photoCount: 10 }],
    });
  });

  test('is one PDF when the photos are left out', async () => {
    expect(await buildPdfHtml(journal.database, OPTIONS)).toMatchObject({ status: 'built' });
  });
});
