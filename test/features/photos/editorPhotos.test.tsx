import { screen } from '@testing-library/react-native';

import {
  countStoredPhotos,
  countVisiblePhotos,
  createImages,
  listSavedPhotoIds,
  listSavedWidths,
  openAppWithPhotoEntry,
  pickImages,
} from './photoActions';
import { flushPendingWork, openApp, press, startEntry, typeText } from '../../support/app';
import { restartAndUnlock, storeRawDraft } from '../../support/drafts';
import { takeReportedOperations } from '../../support/reportedErrors';

const GARBAGE = new TextEncoder().encode('Not an image');

async function startEntryWithImages(images: Uint8Array[]) {
  const device = await openApp();
  await startEntry('At the sea');
  await pickImages(device, images);
  return device;
}

describe('picking', () => {
  test('photos picked behind the lock leave no copy', async () => {
    const device = await startEntryWithImages(createImages(30, 10, 20));

    expect(device.images.copyCount).toBe(0);
  });

  test('photos picked behind the lock are saved in order', async () => {
    const device = await startEntryWithImages(createImages(30, 10, 20));

    await press('Save');

    expect(await listSavedWidths(device)).toEqual([30, 10, 20]);
  });

  test('the row of the saved entry is labelled with its photo count', async () => {
    await startEntryWithImages(createImages(30, 10, 20));

    await press('Save');

    expect(screen.getByLabelText('3 photos')).toBeOnTheScreen();
  });

  test('a new entry needs text besides photos', async () => {
    const device = await openApp();
    await press('Write');

    await pickImages(device, createImages(10));

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText('Write some text to save this entry.')).toBeOnTheScreen();
  });

  test('images beyond ten are left out with a message', async () => {
    await startEntryWithImages(createImages(1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11));

    expect(countVisiblePhotos()).toBe(10);
    expect(screen.getByText(/the rest weren’t added/)).toBeOnTheScreen();
  });

  test('an entry with ten photos does not open the picker', async () => {
    await openAppWithPhotoEntry(10);
    await press(/Sea/);
    await press('Edit');

    await press('10 photos');

    expect(screen.getByText(/Remove one to add another/)).toBeOnTheScreen();
  });

  test('an unreadable image shows an error', async () => {
    await startEntryWithImages([GARBAGE, ...createImages(10)]);

    expect(screen.getByText(/A photo couldn’t be read/)).toBeOnTheScreen();
  });

  test('an unreadable image leaves the rest of the entry intact', async () => {
    await startEntryWithImages([GARBAGE, ...createImages(10)]);

    expect(screen.getByDisplayValue('At the sea')).toBeOnTheScreen();
    expect(countVisiblePhotos()).toBe(1);
  });

  test('Save waits for a photo that is being converted', async () => {
    const device = await openApp();
    device.images.decodeImage = () => new Promise(() => undefined);
    await startEntry('At the sea');

    await pickImages(device, createImages(10));

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('picking on a full disk', () => {
  let device;

  beforeEach(async () => {
    device = await openApp();
    device.images.decodeImage = () => Promise.reject(new Error('ENOSPC'));
    await startEntry('At the sea');
    await pickImages(device, createImages(10));
    expect(takeReportedOperations()).toEqual(['addPhotos']);
  });

  test('names the cause', () => {
    expect(screen.getByText(/because your phone is full/)).toBeOnTheScreen();
  });

  test('leaves Save enabled', () => {
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  test('leaves no copy', () => {
    expect(device.images.copyCount).toBe(0);
  });
});

describe('arranging', () => {
  test('Move earlier swaps the opened photo with the previous one', async () => {
    const device = await startEntryWithImages(createImages(10, 20, 30));
    await press('Photo 3 of 3');

    await press('Move earlier');
    await press('Done');
    await press('Save');

    expect(await listSavedWidths(device)).toEqual([10, 30, 20]);
  });

  test('Move later swaps a newly selected photo with the next one', async () => {
    const device = await startEntryWithImages(createImages(10, 20, 30));
    await press('Photo 3 of 3');
    await press('Move earlier');
    await press('Photo 1 of 3', 'radio');

    await press('Move later');
    await press('Done');
    await press('Save');

    expect(await listSavedWidths(device)).toEqual([30, 10, 20]);
  });

  test('a removed photo is deleted when the entry is saved', async () => {
    const device = await openAppWithPhotoEntry(2);
    const [, secondId] = await listSavedPhotoIds(device);
    await press(/Sea/);
    await press('Edit');

    await press('Photo 1 of 2');
    await press('Remove photo');
    await press('Done');
    await press('Save');

    expect(await listSavedPhotoIds(device)).toEqual([secondId]);
    expect(await countStoredPhotos(device)).toBe(1);
  });

  test('discarding an edit keeps a photo that it removed', async () => {
    const device = await openAppWithPhotoEntry(1);
    await press(/Sea/);
    await press('Edit');
    await press('Photo 1 of 1');
    await press('Remove photo');

    await press('Close');
    await press('Discard');

    expect(countVisiblePhotos()).toBe(1);
    expect(await countStoredPhotos(device)).toBe(1);
  });
});

describe('the draft', () => {
  test('keeps its photos through a kill', async () => {
    const device = await startEntryWithImages(createImages(10, 20));

    await restartAndUnlock(device);
    await press(/Continue your draft/);
    await press('Save');

    expect(await listSavedWidths(device)).toEqual([10, 20]);
  });

  test.each([
    ['with text', 'At the sea'],
    ['that was still empty', ''],
  ])('of an editor %s receives a pick that a kill interrupted', async (_name, body) => {
    const device = await openApp();
    await startEntry(body);
    device.images.nextImages = new Promise(() => undefined);
    await press('Photos');
    device.images.interruptedImages = createImages(10);

    await restartAndUnlock(device);
    await flushPendingWork();

    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue(body);
    expect(countVisiblePhotos()).toBe(1);
  });

  test('loses its picker copies at the launch after a kill', async () => {
    const device = await openApp();
    device.images.decodeImage = () => new Promise(() => undefined);
    await startEntry('At the sea');
    await pickImages(device, createImages(10));
    expect(device.images.copyCount).toBe(1);

    await restartAndUnlock(device);

    expect(device.images.copyCount).toBe(0);
  });

  test('takes its photos with it when it is discarded', async () => {
    const device = await startEntryWithImages(createImages(10));

    await press('Close');
    await press('Discard');

    expect(await countStoredPhotos(device)).toBe(0);
  });

  test('keeps its photos when it is salvaged', async () => {
    const device = await startEntryWithImages(createImages(10));
    const photoIds = [screen.getByTestId(/^photo-/).props.testID.slice('photo-'.length)];
    const [draftKey] = device.draftStorage.items.keys();
    await storeRawDraft(device, draftKey!, JSON.stringify({ body: 'At the sea', photoIds }));

    await restartAndUnlock(device);
    await press(/Continue your draft/);

    expect(screen.getByDisplayValue('At the sea')).toBeOnTheScreen();
    expect(countVisiblePhotos()).toBe(1);
    expect(takeReportedOperations()).toEqual(['loadDraft']);
  });
});

describe('an imported entry that has only photos', () => {
  async function openEditor() {
    const device = await openAppWithPhotoEntry(1, '');
    await press(/Sea/);
    await press('Edit');
    return device;
  }

  test('can be edited without gaining text', async () => {
    await openEditor();

    await typeText('Title (optional)', 'Shore');
    await press('Save');

    expect(screen.getByRole('heading', { name: 'Shore' })).toBeOnTheScreen();
  });

  test('needs text once its last photo is removed', async () => {
    await openEditor();

    await press('Photo 1 of 1');
    await press('Remove photo');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
