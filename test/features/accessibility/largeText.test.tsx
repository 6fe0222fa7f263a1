import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { openApp, openTab, press, typeText } from '../../support/app';
import { TEST_RECOVERY_KEY } from '../../support/backupServices';
import { reduceKeyDerivationCost } from '../../support/keyDerivation';
import { createBackedUpDevice, listBackups, openBackupScreen } from '../backup/backupActions';

reduceKeyDerivationCost();

const SMALL_WINDOW = { width: 320, height: 568 };
const REGULAR_WINDOW = { width: 390, height: 844 };

function setWindow(size, fontScale) {
  const dimensions = { ...size, scale: 2, fontScale };
  Dimensions.set({ window: dimensions, screen: dimensions });
}

const getFontScaleLimit = (text) => screen.getByText(text).props.maxFontSizeMultiplier;

describe('in the editor', () => {
  beforeEach(async () => {
    setWindow(SMALL_WINDOW, 2);
    await openApp();
    await press('Write');
  });

  test('a button in the header grows to 130%', () => {
    expect(getFontScaleLimit('Save')).toBe(1.3);
  });

  test('the entry text grows without a limit', () => {
    expect(screen.getByLabelText('Entry text').props.maxFontSizeMultiplier).toBeUndefined();
  });
});

test.each([
  [SMALL_WINDOW, 1.5],
  [REGULAR_WINDOW, undefined],
])('in a window of %j, the limit of a pinned footer is %s', async (size, expectedLimit) => {
  setWindow(size, 2);
  await openApp();

  await press('Good');

  expect(getFontScaleLimit('Done')).toBe(expectedLimit);
});

test.each([1, 2])('at font scale %i, a settings row shows its value once', async (fontScale) => {
  setWindow(SMALL_WINDOW, fontScale);
  await openApp();

  await openTab('Settings');

  expect(screen.getAllByText('Immediately')).toHaveLength(1);
});

test.each([
  [1, [3, 3]],
  [2, [2, 2, 2]],
])('at font scale %i, the lines of a typed key have %j groups', async (fontScale, groupCounts) => {
  setWindow(SMALL_WINDOW, fontScale);
  const [backupPath] = listBackups(await createBackedUpDevice());
  const device = await openApp();
  device.backupFiles.nextFilePath = backupPath;
  await openBackupScreen();
  await press('Restore from a backup');
  await press('Choose the backup file');

  await typeText('Recovery key', TEST_RECOVERY_KEY);

  const lines = screen.getByDisplayValue(/^\d{5}/).props.value.split('\n');
  expect(lines.map((line) => line.match(/\d{5}/g).length)).toEqual(groupCounts);
});

test('a report preset has a short label and its full name for screen readers', async () => {
  setWindow(SMALL_WINDOW, 1);
  await openApp();
  await openTab('Insights');

  await press('Report');

  expect(screen.getByRole('radio', { name: '12 weeks' })).toHaveTextContent('12w');
});
