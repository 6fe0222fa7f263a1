import { screen } from '@testing-library/react-native';

import {
  countStoredPhotos,
  countVisiblePhotos,
  listSavedPhotoIds,
  openAppWithPhotoEntry,
} from './photoActions';
import { enterPasscode, flushPendingWork, openApp, openTab, press } from '../../support/app';
import { withDatabase } from '../../support/device';
import { restartAndUnlock } from '../../support/drafts';
import { addEntry } from '../../support/records';
import { addDraftPhotos } from '../../support/testImages';
import { leaveAndReturn } from '../lock/lockActions';

async function openViewer() {
  const device = await openAppWithPhotoEntry(5);
  await press(/Sea/);
  await press('Photo 2 of 5');
  return device;
}

async function deleteEntry() {
  await press(/Sea/);
  await press('Entry options');
  await press('Delete entry');
  await press('Delete');
}

test('a row shows three thumbnails and counts the rest', async () => {
  await openAppWithPhotoEntry(5);

  expect(countVisiblePhotos()).toBe(3);
  expect(screen.getByText('+2', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the viewer opens on the pressed photo', async () => {
  await openViewer();

  expect(screen.getByText('Photo 2 of 5')).toBeOnTheScreen();
});

test('the viewer steps to the next photo', async () => {
  const device = await openViewer();

  await press('Next photo');

  expect(screen.getByText('Photo 3 of 5')).toBeOnTheScreen();
  const photoIds = await listSavedPhotoIds(device);
  expect(screen.getByTestId(`viewer-photo-${photoIds[2]}`).props.source.uri).toMatch(
    /^data:image\/jpeg;base64,/,
  );
});

test('the lock hides an open photo', async () => {
  const device = await openViewer();

  await leaveAndReturn(device);

  expect(screen.queryAllByTestId(/photo-/)).toEqual([]);
});

test('unlocking returns to the open photo', async () => {
  await leaveAndReturn(await openViewer());

  await enterPasscode();

  expect(screen.getByText('Photo 2 of 5')).toBeOnTheScreen();
});

describe('a photo whose image is missing', () => {
  beforeEach(async () => {
    const device = await openAppWithPhotoEntry(1);
    await withDatabase(device, (database) =>
      database.transact((sql) => sql.execute('DELETE FROM photo_images')),
    );
    await press(/Sea/);
    await press('Photo 1 of 1');
  });

  test('shows a message in the viewer', () => {
    expect(screen.getByText('This photo can’t be shown')).toBeOnTheScreen();
  });

  test('leaves the text of its entry readable', async () => {
    await press('Close');

    expect(screen.getByText('A calm day')).toBeOnTheScreen();
  });
});

test('On This Day shows the first photo of its entry', async () => {
  await openApp({
    async seed(transaction) {
      const photoIds = await addDraftPhotos(transaction, 2);
      await addEntry(transaction, { day: '2026-02-12', photoIds });
    },
  });

  expect(countVisiblePhotos()).toBe(1);
});

test.each([
  ['on', 2],
  ['off', 0],
])('with the switch %s, the PDF has %i photos', async (switchState, expectedCount) => {
  const device = await openAppWithPhotoEntry(2);
  const printPdf = jest.spyOn(device.exportFiles, 'printPdf');
  await openTab('Settings');
  await press(/^Export/);
  await press(/PDF/, 'radio');
  if (switchState === 'off') await press('Include photos', 'switch');

  await press('Export PDF');
  await enterPasscode();

  expect(printPdf.mock.lastCall![0].match(/<img /g) ?? []).toHaveLength(expectedCount);
});

test('Undo restores a deleted entry with its photos', async () => {
  await openAppWithPhotoEntry(2);
  await deleteEntry();
  expect(countVisiblePhotos()).toBe(0);

  await press('Undo');

  expect(countVisiblePhotos()).toBe(2);
});

test('the photos of a deleted entry are erased with it after 30 days', async () => {
  const device = await openAppWithPhotoEntry(2);
  await deleteEntry();
  expect(await countStoredPhotos(device)).toBe(2);

  device.clock.setDateTime('2027-03-20T12:00:00+03:00');
  await restartAndUnlock(device);
  await flushPendingWork();

  expect(await countStoredPhotos(device)).toBe(0);
});
