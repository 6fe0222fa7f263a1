import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { openSheet, readPurchaseState } from './premiumActions';
import {
  advanceTime,
  enterPasscode,
  flushPendingWork,
  openApp,
  openTab,
  press,
  setAppStatus,
} from '../../support/app';
import { withDatabase } from '../../support/device';
import { changeStoreState } from '../../support/premium';
import { takeReportedOperations } from '../../support/reportedErrors';

const BUY_LABEL = 'Buy for SAR 29.99';
const OWNED_TEXT = /It’s all yours/;

function failPurchaseWrites(device) {
  return withDatabase(device, (database) =>
    database.transact((sql) =>
      sql.execute(`CREATE TRIGGER fail_insert BEFORE INSERT ON purchases
        BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END`),
    ),
  );
}

describe('the price', () => {
  test('comes from the store', async () => {
    await openSheet({ localizedPrice: '€7.49' });

    expect(screen.getByRole('button', { name: 'Buy for €7.49' })).toBeEnabled();
  });

  test('has Arabic-Indic digits in Arabic', async () => {
    await openApp({ settings: { language: 'ar' } });

    await openTab('الإعدادات');
    await press(/مكنون المميّز/);

    expect(screen.getByRole('button', { name: /SAR ٢٩٫٩٩/ })).toBeEnabled();
  });

  test('must load before anything can be bought', async () => {
    await openSheet({ delayMilliseconds: 5_000 });

    expect(screen.getByRole('button', { name: 'Loading the price' })).toBeDisabled();
  });

  test('shows an error when it does not load', async () => {
    await openSheet({ isReachable: false });

    expect(screen.getByText('The price didn’t load. Check your connection.')).toBeVisible();
    expect(takeReportedOperations()).toEqual(['query:premiumProduct']);
  });

  test('can be requested again after a failure', async () => {
    const device = await openSheet({ isReachable: false });
    expect(takeReportedOperations()).toEqual(['query:premiumProduct']);
    device.purchases.isReachable = true;

    await press('Try again');

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });
});

describe('buying', () => {
  test('an owned purchase unlocks Premium', async () => {
    const device = await openSheet();

    await press(BUY_LABEL);

    expect(screen.getByText(OWNED_TEXT)).toBeVisible();
    expect(await readPurchaseState(device)).toBe('owned');
  });

  test('a slow store disables the button and shows it as busy', async () => {
    const device = await openSheet();
    device.purchases.delayMilliseconds = 5_000;

    await press(BUY_LABEL);

    expect(screen.getByRole('button', { name: BUY_LABEL, busy: true })).toBeDisabled();
    await advanceTime(5_000);
    await flushPendingWork();
  });

  test('a double tap starts one purchase', async () => {
    const device = await openSheet();
    const buy = jest.spyOn(device.purchases, 'buy');
    const button = screen.getByRole('button', { name: BUY_LABEL });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushPendingWork();

    expect(buy).toHaveBeenCalledTimes(1);
  });

  test('a purchase that completes after the sheet was closed is recorded', async () => {
    const device = await openSheet();
    device.purchases.delayMilliseconds = 5_000;
    await press(BUY_LABEL);

    await press('Close');
    await advanceTime(5_000);
    await flushPendingWork();

    expect(await readPurchaseState(device)).toBe('owned');
  });

  test.each([
    ['a cancelled purchase', { nextOutcome: 'cancelled' }, /Purchase cancelled/, []],
    ['an unreachable store', { isReachable: false }, /didn’t go through/, ['buyPremium']],
  ])(
    '%s shows a toast and changes nothing',
    async (_name, storeScript, expectedMessage, expectedOperations) => {
      const device = await openSheet();
      Object.assign(device.purchases, storeScript);

      await press(BUY_LABEL);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(takeReportedOperations()).toEqual(expectedOperations);
      expect(await readPurchaseState(device)).toBe('none');
    },
  );

  test('a purchase that cannot be saved points to Restore', async () => {
    const device = await openSheet();
    await failPurchaseWrites(device);

    await press(BUY_LABEL);

    expect(screen.getByText(/Please tap Restore purchase/)).toBeOnTheScreen();
    expect(takeReportedOperations()).toEqual(['savePurchase']);
  });
});

describe('a pending purchase', () => {
  let device;

  beforeEach(async () => {
    device = await openSheet({ nextOutcome: 'pending' });
    await press(BUY_LABEL);
  });

  test('is explained', () => {
    expect(screen.getByText('Waiting for the store')).toBeVisible();
  });

  test('keeps Premium locked', async () => {
    expect(await readPurchaseState(device)).toBe('pending');
  });

  test('unlocks Premium when the store approves it', async () => {
    await changeStoreState(device, 'owned');

    expect(screen.getByText(OWNED_TEXT)).toBeVisible();
  });

  test('survives a Restore', async () => {
    await press('Restore purchase');

    expect(screen.getByText('Waiting for the store')).toBeVisible();
  });

  test('is removed by a Restore when the store no longer has it', async () => {
    device.purchases.storeState = 'none';

    await press('Restore purchase');

    expect(screen.getByText(/no purchase to restore/)).toBeOnTheScreen();
    expect(screen.queryByText('Waiting for the store')).toBeNull();
  });

  test('points to Restore when its approval cannot be saved', async () => {
    await failPurchaseWrites(device);

    await changeStoreState(device, 'owned');

    expect(screen.getByText(/Please tap Restore purchase/)).toBeOnTheScreen();
    expect(takeReportedOperations()).toEqual(['savePurchase']);
  });

  test('is no longer shown when the store has not reported it for a day', async () => {
    device.clock.sleep(millisecondsInDay);
    await advanceTime(10_000);

    expect(screen.queryByText('Waiting for the store')).toBeNull();
  });
});

describe('while the app is locked', () => {
  test('an approved purchase is recorded', async () => {
    const device = await openApp();
    await setAppStatus(device, 'background');

    await changeStoreState(device, 'owned');

    expect(await readPurchaseState(device)).toBe('owned');
  });

  test('the toast for a result waits for the unlock', async () => {
    const device = await openSheet({ nextOutcome: 'cancelled' });
    device.purchases.delayMilliseconds = 2_000;
    await press(BUY_LABEL);
    await setAppStatus(device, 'background');
    await advanceTime(2_000);
    await setAppStatus(device, 'active');
    expect(screen.queryByText(/Purchase cancelled/, { includeHiddenElements: true })).toBeNull();

    await enterPasscode();

    expect(screen.getByText(/Purchase cancelled/)).toBeOnTheScreen();
  });
});
