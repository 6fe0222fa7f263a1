import { getPremiumPurchase } from '@/db/purchases';
import { getCurrentPurchaseState, type PurchaseState } from '@/domain/purchase';
import { useClockValue } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export const PURCHASE_QUERY_KEY = ['purchase'];

/** PremiumProvider starts this read under the lock screen, so it is done before a screen is shown. */
function useCachedPurchase() {
  return useDatabaseQuery(PURCHASE_QUERY_KEY, getPremiumPurchase).data;
}

export function useIsPremium(): boolean {
  return useCachedPurchase()?.state === 'owned';
}

export function usePurchaseState(): PurchaseState | 'loading' {
  const purchase = useCachedPurchase();
  return useClockValue((now) =>
    purchase ? getCurrentPurchaseState(purchase, now.timestamp) : 'loading',
  );
}
