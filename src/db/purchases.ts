import { PREMIUM_PRODUCT_ID, type Purchase } from '@/domain/purchase';
import type { SqlExecutor } from '@/services/databaseFile';

export async function getPremiumPurchase(sql: SqlExecutor): Promise<Purchase> {
  const [purchase] = await sql.query<Purchase>(
    `SELECT product_id AS productId, state, verified_at AS verifiedAt
     FROM purchases WHERE product_id = ?`,
    [PREMIUM_PRODUCT_ID],
  );
  return purchase ?? { productId: PREMIUM_PRODUCT_ID, state: 'none', verifiedAt: null };
}

export async function savePurchase(sql: SqlExecutor, purchase: Purchase): Promise<void> {
  await sql.query('REPLACE INTO purchases (product_id, state, verified_at) VALUES (?, ?, ?)', [
    purchase.productId,
    purchase.state,
    purchase.verifiedAt,
  ]);
}
