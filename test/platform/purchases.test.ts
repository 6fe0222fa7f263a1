import { Platform } from 'react-native';

import { createPurchases } from '@/platform/purchases';

import { createFakeAppState } from '../../dev/fakes/appState';
import { createFakeClock } from '../../dev/fakes/clock';
import { createMemoryStorage } from '../../dev/fakes/storage';
import { StoreBilling } from '../../modules/store-billing';
import { recordReportedError, takeReportedOperations } from '../support/reportedErrors';

jest.mock('expo', () => jest.requireActual('../support/mockExpoModules').mockExpoModules());

function describePlatform(os, title, defineTests) {
  describe(title, () => {
    let replacedProperty;
    beforeEach(() => {
      replacedProperty = jest.replaceProperty(Platform, 'OS', os);
    });
    afterEach(() => replacedProperty.restore());
    defineTests();
  });
}

const storeError = new Error('The store returned an error.');
const createUnsettledPromise = () => new Promise(() => undefined);

let storage;
let clock;
let appState;
let purchases;

function createAdapter() {
  return createPurchases({
    appState,
    clock,
    reportError: recordReportedError,
    secureStorage: storage,
  });
}

beforeEach(() => {
  for (const nativeFunction of Object.values(StoreBilling)) nativeFunction.mockReset();
  StoreBilling.addListener.mockReturnValue({ remove: jest.fn() });
  StoreBilling.acknowledgePurchases.mockResolvedValue(undefined);
  StoreBilling.hasValidatedNetwork.mockResolvedValue(true);
  StoreBilling.queryEntitlement.mockResolvedValue('absent');
  storage = createMemoryStorage();
  clock = createFakeClock();
  clock.setTimeZone('UTC');
  appState = createFakeAppState();
  purchases = createAdapter();
});

/** Resolves to the list that collects each reported state. */
async function subscribeToChanges(subject = purchases) {
  const states = [];
  subject.onChange((state) => states.push(state));
  await jest.advanceTimersByTimeAsync(0);
  return states;
}

async function emitAppStatus(status) {
  appState.setStatus(status);
  await jest.advanceTimersByTimeAsync(0);
}

/** Starts a new process on each day of February, and resolves to every reported state. */
async function launchOnDays(daysOfMonth) {
  const states = [];
  for (const dayOfMonth of daysOfMonth) {
    clock.setDateTime(`2027-02-${dayOfMonth}T12:00:00Z`);
    states.push(...(await subscribeToChanges(createAdapter())));
  }
  return states;
}

describe('getProduct', () => {
  test('returns the price that the store formatted', async () => {
    StoreBilling.queryPrice.mockResolvedValue('KWD 2.490');

    expect(await purchases.getProduct()).toEqual({
      productId: 'maknun_premium',
      localizedPrice: 'KWD 2.490',
    });
  });

  test('rejects on a store error', async () => {
    StoreBilling.queryPrice.mockRejectedValue(storeError);

    await expect(purchases.getProduct()).rejects.toBe(storeError);
  });

  test('rejects when the store never answers', async () => {
    StoreBilling.queryPrice.mockReturnValue(createUnsettledPromise());

    const result = purchases.getProduct().catch((error) => error.message);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(await result).toMatch('timed out');
  });
});

describe('buy', () => {
  test.each(['owned', 'pending', 'cancelled'])('resolves to %s from the store', async (result) => {
    StoreBilling.launchPurchaseFlow.mockResolvedValue(result);

    expect(await purchases.buy()).toBe(result);
  });

  test.each(['unverified', 'revoked', 'absent'])('rejects the result %s', async (result) => {
    StoreBilling.launchPurchaseFlow.mockResolvedValue(result);

    await expect(purchases.buy()).rejects.toThrow(`status "${result}"`);
  });

  test('rejects on a store error', async () => {
    StoreBilling.launchPurchaseFlow.mockRejectedValue(storeError);

    await expect(purchases.buy()).rejects.toBe(storeError);
  });

  test.each([
    ['owned', 1],
    ['pending', 0],
    ['cancelled', 0],
    ['unverified', 0],
  ])('acknowledges the result %s %i times', async (result, expectedCount) => {
    StoreBilling.launchPurchaseFlow.mockResolvedValue(result);

    await Promise.allSettled([purchases.buy()]);

    expect(StoreBilling.acknowledgePurchases).toHaveBeenCalledTimes(expectedCount);
  });

  test('resolves to owned when the acknowledgement fails', async () => {
    StoreBilling.launchPurchaseFlow.mockResolvedValue('owned');
    StoreBilling.acknowledgePurchases.mockRejectedValue(storeError);

    expect(await purchases.buy()).toBe('owned');
    expect(takeReportedOperations()).toEqual(['acknowledgePurchase']);
  });

  test.each(['owned', 'pending'])('resolves alreadyOwned to the queried %s', async (status) => {
    StoreBilling.launchPurchaseFlow.mockResolvedValue('alreadyOwned');
    StoreBilling.queryEntitlement.mockResolvedValue(status);

    expect(await purchases.buy()).toBe(status);
  });

  test('rejects alreadyOwned when the query finds no purchase', async () => {
    StoreBilling.launchPurchaseFlow.mockResolvedValue('alreadyOwned');

    await expect(purchases.buy()).rejects.toThrow('status "absent"');
  });
});

describe('restore', () => {
  test.each([
    ['owned', ['maknun_premium']],
    ['pending', []],
    ['revoked', []],
    ['absent', []],
  ])('resolves the status %s to %j', async (status, expectedProductIds) => {
    StoreBilling.queryEntitlement.mockResolvedValue(status);

    expect(await purchases.restore()).toEqual(expectedProductIds);
  });

  test('acknowledges an owned purchase', async () => {
    StoreBilling.queryEntitlement.mockResolvedValue('owned');

    await purchases.restore();

    expect(StoreBilling.acknowledgePurchases).toHaveBeenCalledWith('maknun_premium');
  });

  test('rejects an unverified purchase', async () => {
    StoreBilling.queryEntitlement.mockResolvedValue('unverified');

    await expect(purchases.restore()).rejects.toThrow('failed verification');
  });

  test('rejects on a store error', async () => {
    StoreBilling.queryEntitlement.mockRejectedValue(storeError);

    await expect(purchases.restore()).rejects.toBe(storeError);
  });

  describePlatform('ios', 'on iOS', () => {
    test('rejects when the sync with the App Store fails', async () => {
      StoreBilling.syncWithAppStore.mockRejectedValue(storeError);

      await expect(purchases.restore()).rejects.toBe(storeError);
    });
  });

  describePlatform('android', 'on Android without a network', () => {
    beforeEach(() => {
      StoreBilling.hasValidatedNetwork.mockResolvedValue(false);
    });

    test('rejects an empty result', async () => {
      await expect(purchases.restore()).rejects.toThrow('offline');
    });

    test('accepts a cached purchase', async () => {
      StoreBilling.queryEntitlement.mockResolvedValue('owned');

      expect(await purchases.restore()).toEqual(['maknun_premium']);
    });
  });
});

describe('onChange', () => {
  test.each([
    ['owned', ['owned']],
    ['pending', ['pending']],
    ['revoked', ['none']],
    ['absent', []],
  ])('reports the status %s at launch as %j', async (status, expectedStates) => {
    StoreBilling.queryEntitlement.mockResolvedValue(status);

    expect(await subscribeToChanges()).toEqual(expectedStates);
  });

  test('finishes a revoked transaction', async () => {
    StoreBilling.queryEntitlement.mockResolvedValue('revoked');

    await subscribeToChanges();

    expect(StoreBilling.acknowledgePurchases).toHaveBeenCalledWith('maknun_premium');
  });

  test('reports no state for an unverified purchase', async () => {
    StoreBilling.queryEntitlement.mockResolvedValue('unverified');

    expect(await subscribeToChanges()).toEqual([]);
    expect(takeReportedOperations()).toEqual(['queryPurchase']);
  });

  test('reports no state on a store error', async () => {
    StoreBilling.queryEntitlement.mockRejectedValue(storeError);

    expect(await subscribeToChanges()).toEqual([]);
    expect(takeReportedOperations()).toEqual(['queryPurchase']);
  });

  test('reports no state on a timeout', async () => {
    StoreBilling.queryEntitlement.mockReturnValue(createUnsettledPromise());

    const states = await subscribeToChanges();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(states).toEqual([]);
    expect(takeReportedOperations()).toEqual(['queryPurchase']);
  });

  test('never starts the App Store sync, which can ask for a sign-in', async () => {
    await subscribeToChanges();

    expect(StoreBilling.syncWithAppStore).not.toHaveBeenCalled();
  });

  test('reports a purchase that the store announces', async () => {
    const states = await subscribeToChanges();
    StoreBilling.queryEntitlement.mockResolvedValue('owned');

    StoreBilling.addListener.mock.lastCall[1]();
    await jest.advanceTimersByTimeAsync(0);

    expect(states).toEqual(['owned']);
  });

  test('retries a failed acknowledgement at the next foreground', async () => {
    StoreBilling.queryEntitlement.mockResolvedValue('owned');
    StoreBilling.acknowledgePurchases.mockRejectedValueOnce(storeError);
    await subscribeToChanges();

    await emitAppStatus('background');
    await emitAppStatus('active');

    expect(StoreBilling.acknowledgePurchases).toHaveBeenCalledTimes(2);
    expect(takeReportedOperations()).toEqual(['acknowledgePurchase']);
  });

  test('discards a revocation from a query that started before a new purchase', async () => {
    let resolveQuery;
    StoreBilling.queryEntitlement.mockReturnValue(
      new Promise((resolve) => (resolveQuery = resolve)),
    );
    StoreBilling.launchPurchaseFlow.mockResolvedValue('owned');
    const states = await subscribeToChanges();

    await purchases.buy();
    resolveQuery('revoked');
    await jest.advanceTimersByTimeAsync(0);

    expect(states).toEqual([]);
  });

  test('reports nothing after unsubscribing', async () => {
    StoreBilling.queryEntitlement.mockResolvedValue('owned');
    const listener = jest.fn();

    purchases.onChange(listener)();
    await jest.advanceTimersByTimeAsync(0);

    expect(listener).not.toHaveBeenCalled();
  });

  describePlatform('ios', 'with repeated empty results on iOS', () => {
    test('never reports none', async () => {
      expect(await launchOnDays([10, 11, 12, 13])).toEqual([]);
    });
  });

  describePlatform('android', 'with repeated empty results on Android', () => {
    test('reports none on the third day', async () => {
      expect(await launchOnDays([10, 11, 15])).toEqual(['none']);
    });

    test('counts each day once', async () => {
      expect(await launchOnDays([10, 10, 11, 11])).toEqual([]);
    });

    test('counts no day without a network', async () => {
      StoreBilling.hasValidatedNetwork.mockResolvedValue(false);

      expect(await launchOnDays([10, 11, 12])).toEqual([]);
    });

    test('restarts the count when the purchase reappears', async () => {
      StoreBilling.queryEntitlement
        .mockResolvedValueOnce('absent')
        .mockResolvedValueOnce('absent')
        .mockResolvedValueOnce('owned');

      expect(await launchOnDays([10, 11, 12, 13, 14])).toEqual(['owned']);
    });

    test('does not count the days before a purchase', async () => {
      await launchOnDays([10, 11, 12]);
      StoreBilling.launchPurchaseFlow.mockResolvedValue('owned');
      await purchases.buy();

      expect(await launchOnDays([13])).toEqual([]);
    });

    test('reports no state when the count is unreadable', async () => {
      storage.getItem = () => Promise.reject(new Error('Storage is unreadable.'));

      expect(await launchOnDays([10, 11, 12])).toEqual([]);
      expect(takeReportedOperations()).toEqual(['queryPurchase']);
    });
  });
});
