export const PREMIUM_PRODUCT_ID = 'maknun_premium';

export type PurchaseState = 'none' | 'pending' | 'owned';

export interface Purchase {
  productId: string;
  state: PurchaseState;
  verifiedAt: number | null;
}
