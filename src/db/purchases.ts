import {
  NO_PURCHASE,
  PREMIUM_PRODUCT_ID,
  type Purchase,
  type PurchaseState,
} from '@/domain/purchase';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { SqlExecutor } from '@/services/databaseFile';

import { mapValue } from './columns';
import { updateSettings } from './settings';
import { findRow, upsertRows, type Table } from './table';
import type { Transaction } from './write';

export type Appearance = Pick<Settings, 'themeId' | 'iconId'>;

const FREE_APPEARANCE: Appearance = {
  themeId: DEFAULT_SETTINGS.themeId,
  iconId: DEFAULT_SETTINGS.iconId,
};

const PURCHASE_TABLE: Table<Purchase> = {
  name: 'purchases',
  keyColumn: 'product_id',
  fields: {
    productId: mapValue('product_id'),
    state: mapValue('state'),
    verifiedAt: mapValue('verified_at'),
  },
};

export async function getPremiumPurchase(sql: SqlExecutor): Promise<Purchase> {
  const purchase = await findRow(sql, PURCHASE_TABLE, PREMIUM_PRODUCT_ID);
  return purchase ?? NO_PURCHASE;
}

export function savePurchase(sql: SqlExecutor, purchase: Purchase): Promise<void> {
  return upsertRows(sql, PURCHASE_TABLE, [purchase]);
}

/** Caches the store's answer. Losing Premium resets the theme and the icon, and nothing else. */
export async function recordPurchaseState(
  transaction: Transaction,
  state: PurchaseState,
): Promise<void> {
  // A second, unpaid order says nothing about the one that is already paid.
  if (state === 'pending' && (await getPremiumPurchase(transaction)).state === 'owned') return;

  const verifiedAt = state === 'none' ? null : transaction.now.timestamp;
  await savePurchase(transaction, { productId: PREMIUM_PRODUCT_ID, state, verifiedAt });
  if (state === 'none') await updateSettings(transaction, FREE_APPEARANCE);
}

/** Checks the entitlement in the same transaction, so a refund cannot land between check and write. */
export async function saveAppearance(
  transaction: Transaction,
  changes: Partial<Appearance>,
): Promise<void> {
  const { state } = await getPremiumPurchase(transaction);
  if (state !== 'owned') {
    throw new Error(`Cannot change the appearance in purchase state "${state}"; expected owned.`);
  }
  await updateSettings(transaction, changes);
}
