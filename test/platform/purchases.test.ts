import { StoreBilling } from '../../modules/store-billing';
import { createDeferred } from '../support/deferred';
import { describePlatform, setUpPurchaseAdapter, storeError } from '../support/purchaseAdapter';
import { takeReportedOperations } from '../support/reportedErrors';

jest.mock('expo', () => jest.requireActual('../support/mockExpoModules').mockExpoModules());

let purchases;

beforeEach(() => {
  ({ purchases } = setUpPurchaseAdapter());
});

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
    StoreBilling.queryPrice.mockReturnValue(createDeferred().promise);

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
