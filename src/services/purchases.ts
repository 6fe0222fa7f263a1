import type { PurchaseState } from '@/domain/purchase';

import type { Unsubscribe } from './appState';

export interface Product {
  productId: string;
  localizedPrice: string;
}

export type PurchaseOutcome = 'owned' | 'pending' | 'cancelled';

/** Each promise rejects when the store is unreachable or refuses the request. */
export interface Purchases {
  getProduct(): Promise<Product>;
  buy(): Promise<PurchaseOutcome>;
  /** Resolves to the owned product ids. */
  restore(): Promise<string[]>;
  /** Whether the store lists an order that awaits payment. The App Store never lists one. */
  hasPendingOrder(): Promise<boolean>;
  onChange(listener: (state: PurchaseState) => void): Unsubscribe;
}
