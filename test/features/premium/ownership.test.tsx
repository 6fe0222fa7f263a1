import { fireEvent, screen } from '@testing-library/react-native';

import { openSheet, readPurchaseState } from './premiumActions';
import { flushPendingWork, openApp, openTab, press } from '../../support/app';
import { listStoredItems } from '../../support/device';
import { changeStoreState, getHeadingThemeId } from '../../support/premium';
import { addEntry } from '../../support/records';
import { takeReportedOperations } from '../../support/reportedErrors';

describe('restoring', () => {
  test('an earlier purchase unlocks Premium', async () => {
    const device = await openSheet({ storeState: 'owned' });

    await press('Restore purchase');

    expect(screen.getByText('Your purchase is restored')).toBeOnTheScreen();
    expect(await readPurchaseState(device)).toBe('owned');
  });

  test('says when there is nothing to restore', async () => {
    await openSheet();

    await press('Restore purchase');

    expect(screen.getByText(/no purchase to restore/)).toBeOnTheScreen();
  });

  test('an unreachable store does not clear Premium', async () => {
    const device = await openSheet({ isReachable: false }, { isPremium: true });

    await press('Restore purchase');

    expect(screen.getByText(/Restoring didn’t work/)).toBeOnTheScreen();
    expect(takeReportedOperations()).toEqual(['restorePremium']);
    expect(await readPurchaseState(device)).toBe('owned');
  });

  test('an empty answer clears Premium', async () => {
    const device = await openSheet({ storeState: 'none' }, { isPremium: true });

    await press('Restore purchase');

    expect(screen.getByText(/no longer on your store account/)).toBeOnTheScreen();
    expect(await readPurchaseState(device)).toBe('none');
  });
});

describe('a refund', () => {
  test('returns the app to the default theme', async () => {
    const device = await openApp({ isPremium: true, settings: { themeId: 'rose' } });
    await openTab('Settings');

    await changeStoreState(device, 'none');

    expect(getHeadingThemeId('Settings')).toBe('oasis');
  });

  test('keeps the journal', async () => {
    const device = await openApp({ isPremium: true, seed: addEntry });

    await changeStoreState(device, 'none');

    const items = await listStoredItems(device);
    expect(items).toHaveLength(1);
  });
});

test('the first frame of Settings shows an owner no offer', async () => {
  await openApp({ isPremium: true });

  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));

  expect(screen.getByText('Unlocked. Thank you!')).toBeOnTheScreen();
  await flushPendingWork();
});
