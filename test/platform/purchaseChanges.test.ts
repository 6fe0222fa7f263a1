import { StoreBilling } from '../../modules/store-billing';
import { createDeferred } from '../support/deferred';
import { describePlatform, setUpPurchaseAdapter, storeError } from '../support/purchaseAdapter';
import { takeReportedOperations } from '../support/reportedErrors';

jest.mock('expo', () => jest.requireActual('../support/mockExpoModules').mockExpoModules());

let appState;
let clock;
let storage;
let createAdapter;
let purchases;

beforeEach(() => {
  ({ appState, clock, storage, createAdapter, purchases } = setUpPurchaseAdapter());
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
    StoreBilling.queryEntitlement.mockReturnValue(createDeferred().promise);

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
