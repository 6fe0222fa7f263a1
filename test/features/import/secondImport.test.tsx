import { screen, within } from '@testing-library/react-native';

import { buildDaylioCsv } from './files';
import { chooseFace, previewFile } from './importScreenActions';
import { press } from '../../support/app';
import { listStoredItems } from '../../support/device';

const DAY = '2027-02-10';

/** Imports one log of the mood "calm" as Great, then previews the same row with `moodLabel`. */
async function previewSecondImport(moodLabel: string) {
  const device = await previewFile(buildDaylioCsv({ full_date: DAY, mood: 'calm' }));
  await chooseFace('calm', 'Great');
  await press('Import');
  await press('Back');
  await press('Import');
  device.importFiles.setNextFile('history', buildDaylioCsv({ full_date: DAY, mood: moodLabel }));
  await press('Choose a file');
  return device;
}

test('a renamed mood starts from the face of the first import, with nothing to import', async () => {
  await previewSecondImport('serene');

  expect(
    within(screen.getByLabelText('serene')).getByRole('radio', { name: 'Great' }),
  ).toBeChecked();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('another face corrects the log of the first import', async () => {
  const device = await previewSecondImport('calm');

  await chooseFace('calm', 'Good');
  await press('Import');

  expect(await listStoredItems(device, DAY)).toMatchObject([{ score: 4 }]);
});
