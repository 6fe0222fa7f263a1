import { Platform } from 'react-native';

import { PREMIUM_PRODUCT_ID, type PurchaseState } from '@/domain/purchase';
import { getCurrentMoment } from '@/services/clock';
import type { PurchaseOutcome, Purchases } from '@/services/purchases';
import type { Services } from '@/services/services';

import { applyTimeout } from './applyTimeout';
import { StoreBilling, type EntitlementStatus } from '../../modules/store-billing';

const QUERY_TIMEOUT_MILLISECONDS = 20_000;

/** Holds the comma-separated days on which Google Play, while online, reported no purchase. */
const ABSENT_DAYS_KEY = 'purchaseAbsentDays';
const ABSENT_DAY_LIMIT = 3;

/** For queries only. A call that waits for the user has no timeout. */
function awaitQuery<Result>(query: Promise<Result>): Promise<Result> {
  return applyTimeout(query, 'The store query', QUERY_TIMEOUT_MILLISECONDS);
}

function queryEntitlement(): Promise<EntitlementStatus> {
  return awaitQuery(StoreBilling.queryEntitlement(PREMIUM_PRODUCT_ID));
}

type Dependencies = Pick<Services, 'appState' | 'clock' | 'reportError' | 'secureStorage'>;

export function createPurchases(dependencies: Dependencies): Purchases {
  const { appState, clock, reportError, secureStorage } = dependencies;

  /** Incremented by each request, so that a slow automatic query cannot overwrite a newer result. */
  let latestRequestId = 0;

  /** The next query retries a failure. */
  function acknowledgePurchases(): void {
    StoreBilling.acknowledgePurchases(PREMIUM_PRODUCT_ID).catch((error: unknown) =>
      reportError(error, 'acknowledgePurchase'),
    );
  }

  /**
   * The store reports a non-consumable at every query, so acknowledging it before the app has saved
   * it loses nothing.
   */
  function confirmOwnership(): void {
    acknowledgePurchases();
    secureStorage
      .removeItem(ABSENT_DAYS_KEY)
      .catch((error: unknown) => reportError(error, 'clearPurchaseAbsentDays'));
  }

  /** Google Play has no refund event: the purchase disappears, as it also does from a stale cache. */
  async function recordAbsence(): Promise<PurchaseState | null> {
    if (Platform.OS !== 'android' || !(await StoreBilling.hasValidatedNetwork())) return null;

    const absentDays = new Set((await secureStorage.getItem(ABSENT_DAYS_KEY))?.split(','));
    absentDays.add(getCurrentMoment(clock).day);
    if (absentDays.size >= ABSENT_DAY_LIMIT) return 'none';
    await secureStorage.setItem(ABSENT_DAYS_KEY, [...absentDays].join(','));
    return null;
  }

  /** Resolves to null when the store's answer is no reason to change the cached state. */
  async function queryPurchaseState(): Promise<PurchaseState | null> {
    switch (await queryEntitlement()) {
      case 'owned':
        confirmOwnership();
        return 'owned';
      case 'pending':
        return 'pending';
      case 'revoked':
        // StoreKit redelivers an unfinished refund, and can return it in place of a new purchase.
        acknowledgePurchases();
        return 'none';
      case 'absent':
        return recordAbsence();
      case 'unverified':
        throw new Error('The purchase failed verification.');
    }
  }

  async function buy(): Promise<PurchaseOutcome> {
    const result = await StoreBilling.launchPurchaseFlow(PREMIUM_PRODUCT_ID);
    if (result === 'cancelled') return result;

    const status = result === 'alreadyOwned' ? await queryEntitlement() : result;
    if (status !== 'owned' && status !== 'pending') {
      throw new Error(`The purchase ended with status "${status}"; expected owned or pending.`);
    }
    latestRequestId += 1;
    if (status === 'owned') confirmOwnership();
    return status;
  }

  async function restore(): Promise<string[]> {
    if (Platform.OS === 'ios') await StoreBilling.syncWithAppStore();
    const status = await queryEntitlement();
    if (status === 'owned') {
      latestRequestId += 1;
      confirmOwnership();
      return [PREMIUM_PRODUCT_ID];
    }
    if (status === 'unverified') throw new Error('The restored purchase failed verification.');
    if (Platform.OS === 'android' && !(await StoreBilling.hasValidatedNetwork())) {
      throw new Error('Google Play answered from its cache, because the device is offline.');
    }
    return [];
  }

  return {
    buy,
    restore,
    hasPendingOrder: async () => (await queryEntitlement()) === 'pending',

    async getProduct() {
      const localizedPrice = await awaitQuery(StoreBilling.queryPrice(PREMIUM_PRODUCT_ID));
      return { productId: PREMIUM_PRODUCT_ID, localizedPrice };
    },

    onChange(listener) {
      async function reportPurchaseState() {
        const requestId = ++latestRequestId;
        try {
          const state = await queryPurchaseState();
          if (state !== null && requestId === latestRequestId) listener(state);
        } catch (error) {
          reportError(error, 'queryPurchase');
        }
      }

      const storeSubscription = StoreBilling.addListener('onPurchasesUpdated', () => {
        void reportPurchaseState();
      });
      const unsubscribeFromAppState = appState.subscribe((status) => {
        if (status === 'active') void reportPurchaseState();
      });
      void reportPurchaseState();

      return () => {
        latestRequestId += 1;
        storeSubscription.remove();
        unsubscribeFromAppState();
      };
    },
  };
}
