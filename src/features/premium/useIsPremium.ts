import { getPremiumPurchase } from '@/db/purchases';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function useIsPremium(): boolean {
  return useDatabaseQuery(['purchase'], getPremiumPurchase).data?.state === 'owned';
}
