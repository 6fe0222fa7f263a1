import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createPurchases } from '@/platform/purchases';

import { showSystemDialog } from '../../dev/fakes/systemUi';
import { StoreBilling } from '../../modules/store-billing';
import { openAppWithAdapters } from '../support/adapters';
import { flushPendingWork, openTab, press } from '../support/app';
import { testOnAndroid } from '../support/platform';
import { takeReportedOperations } from '../support/reportedErrors';

jest.mock('expo', () => jest.requireActual('../support/mockExpoModules').mockExpoModules());

const BUY_LABEL = 'Buy for SAR 29.99';
const OWNED_TEXT = /It’s all yours/;
const PENDING_TEXT = 'Waiting for the store';

let store;

/** Follows AppStoreClient.swift and PlayStoreClient.kt. */
function installStoreModule(appState) {
  store = { status: 'absent', sheetResult: 'owned', isOnline: true, isAcknowledged: false };
  const requireNetwork = () => {
    if (!store.isOnline) throw new Error('The store is unreachable.');
  };

  StoreBilling.addListener.mockReturnValue({ remove: jest.fn() });
  StoreBilling.hasValidatedNetwork.mockImplementation(async () => store.isOnline);
  StoreBilling.syncWithAppStore.mockImplementation(async () => requireNetwork());
  StoreBilling.queryPrice.mockImplementation(async () => {
    requireNetwork();
    return 'SAR 29.99';
  });
  // Both stores answer from a cache when offline, and StoreKit lists no pending order.
  StoreBilling.queryEntitlement.mockImplementation(async () =>
    store.status === 'pending' && Platform.OS === 'ios' ? 'absent' : store.status,
  );
  StoreBilling.acknowledgePurchases.mockImplementation(async () => {
    store.isAcknowledged = store.status === 'owned';
  });
  StoreBilling.launchPurchaseFlow.mockImplementation(async () => {
    requireNetwork();
    await showSystemDialog(appState);
    if (store.sheetResult !== 'cancelled') store.status = store.sheetResult;
    return store.sheetResult;
  });
}

async function announceStatus(status) {
  store.status = status;
  act(() => StoreBilling.addListener.mock.lastCall[1]());
  await flushPendingWork();
}

async function buyPremium(sheetResult) {
  store.sheetResult = sheetResult;
  await press(BUY_LABEL);
}

beforeEach(async () => {
  await openAppWithAdapters((device) => {
    installStoreModule(device.appState);
    return { purchases: createPurchases(device) };
  });
  await openTab('Settings');
  await press(/Maknun Premium/);
});

test('a payment in the store’s sheet unlocks Premium', async () => {
  await buyPremium('owned');

  expect(screen.getByText(OWNED_TEXT)).toBeVisible();
});

test('a payment in the store’s sheet is acknowledged', async () => {
  await buyPremium('owned');

  expect(store.isAcknowledged).toBe(true);
});

test('closing the store’s sheet offers the purchase again', async () => {
  await buyPremium('cancelled');

  expect(screen.getByText(/Purchase cancelled/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

test('a pending order unlocks Premium when the store announces its payment', async () => {
  await buyPremium('pending');

  await announceStatus('owned');

  expect(screen.getByText(OWNED_TEXT)).toBeVisible();
});

test('Restore removes a pending order that the store no longer has', async () => {
  await buyPremium('pending');
  store.status = 'absent';

  await press('Restore purchase');

  expect(screen.getByText(/no purchase to restore/)).toBeOnTheScreen();
  expect(screen.queryByText(PENDING_TEXT)).toBeNull();
});

testOnAndroid('Restore keeps a pending order that Google Play still lists', async () => {
  await buyPremium('pending');

  await press('Restore purchase');

  expect(screen.getByText(PENDING_TEXT)).toBeVisible();
});

test('Restore without a network keeps Premium although the store’s cache is empty', async () => {
  await buyPremium('owned');
  Object.assign(store, { status: 'absent', isOnline: false });

  await press('Restore purchase');

  expect(screen.getByText(OWNED_TEXT)).toBeVisible();
  expect(takeReportedOperations()).toEqual(['restorePremium']);
});
