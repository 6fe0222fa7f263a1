import { PREMIUM_PRODUCT_ID, type PurchaseState } from '@/domain/purchase';
import type { PurchaseOutcome } from '@/services/purchases';

import { createListeners } from './listeners';

export function createFakePurchases() {
  const { subscribe, emit } = createListeners<PurchaseState>();

  async function contactStore() {
    await new Promise((resolve) => setTimeout(resolve, fake.delayMilliseconds));
    if (!fake.isReachable) throw new Error('The fake store is unreachable.');
  }

  const fake = {
    isReachable: true,
    delayMilliseconds: 0,
    localizedPrice: 'SAR 29.99',
    nextOutcome: 'owned' as PurchaseOutcome,
    storeState: 'none' as PurchaseState,

    async getProduct() {
      await contactStore();
      return { productId: PREMIUM_PRODUCT_ID, localizedPrice: fake.localizedPrice };
    },
    async buy() {
      await contactStore();
      if (fake.nextOutcome !== 'cancelled') fake.storeState = fake.nextOutcome;
      return fake.nextOutcome;
    },
    async restore() {
      await contactStore();
      return fake.storeState === 'owned' ? [PREMIUM_PRODUCT_ID] : [];
    },
    hasPendingOrder: async () => fake.storeState === 'pending',
    onChange: subscribe,

    /** The store approves a pending purchase (`owned`) or refunds one (`none`). */
    changeStoreState(state: PurchaseState) {
      fake.storeState = state;
      emit(state);
    },
  };
  return fake;
}
