import { millisecondsInDay } from 'date-fns/constants';

export const PREMIUM_PRODUCT_ID = 'maknun_premium';

export type PurchaseState = 'none' | 'pending' | 'owned';

export interface Purchase {
  productId: string;
  state: PurchaseState;
  /** When the store reported `state`. Null for `none`. */
  verifiedAt: number | null;
}

export const NO_PURCHASE: Purchase = {
  productId: PREMIUM_PRODUCT_ID,
  state: 'none',
  verifiedAt: null,
};

/**
 * Neither store reports a declined payment or approval, so `pending` expires after a day unless the
 * store reports it again. `owned` never expires.
 */
export function getCurrentPurchaseState(purchase: Purchase, timestamp: number): PurchaseState {
  const isExpired = timestamp - (purchase.verifiedAt ?? 0) > millisecondsInDay;
  return purchase.state === 'pending' && isExpired ? 'none' : purchase.state;
}
