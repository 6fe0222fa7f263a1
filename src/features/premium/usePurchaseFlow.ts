import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { getPremiumPurchase, recordPurchaseState } from '@/db/purchases';
import { PREMIUM_PRODUCT_ID, type PurchaseState } from '@/domain/purchase';
import { useJournal } from '@/hooks/JournalContext';
import { useWrite } from '@/hooks/useDatabaseMutation';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { createTaskQueue } from '@/lib/taskQueue';
import type { Purchases } from '@/services/purchases';
import { useServices } from '@/services/ServicesContext';

import { PURCHASE_QUERY_KEY } from './usePurchaseState';
import { usePurchaseToast, type PurchaseResult } from './usePurchaseToast';

type StoreRequest = 'buy' | 'restore';

export interface PurchaseFlow {
  activeRequest: StoreRequest | null;
  startRequest(request: StoreRequest): void;
}

async function restorePurchaseState(purchases: Purchases): Promise<PurchaseState> {
  if ((await purchases.restore()).includes(PREMIUM_PRODUCT_ID)) return 'owned';
  return (await purchases.hasPendingOrder()) ? 'pending' : 'none';
}

/** Returns the function that caches a state from the store and resolves to the previous state. */
function useCachePurchaseState() {
  const { database } = useJournal();
  const write = useWrite();
  const queryClient = useQueryClient();
  const [enqueue] = useState(createTaskQueue);

  return (state: PurchaseState) =>
    enqueue(async () => {
      const { state: previousState } = await database.read(getPremiumPurchase);
      // The store repeats its answer at each foreground, and a write reloads every screen.
      // `pending` is written each time, because that postpones its expiry.
      if (state !== previousState || state === 'pending') {
        await write((transaction) => recordPurchaseState(transaction, state));
        // Otherwise Buy would be enabled again between the write and the reload.
        await queryClient.refetchQueries(
          { queryKey: PURCHASE_QUERY_KEY },
          { cancelRefetch: false },
        );
      }
      return previousState;
    });
}

/** Keeps the cached purchase equal to what the store reports, also while the app is locked. */
export function usePurchaseFlow(): PurchaseFlow {
  const { haptics, purchases, reportError } = useServices();
  const cacheState = useCachePurchaseState();
  const showResult = usePurchaseToast();
  const [activeRequest, setActiveRequest] = useState<StoreRequest | null>(null);

  /** Resolves to null, and reports the error, when `request` rejects. */
  function recoverFailure<Result>(request: Promise<Result>, operation: string) {
    return request.catch((error: unknown) => {
      reportError(error, operation);
      return null;
    });
  }

  // A failed write is retried when the store reports the state again, at the next foreground.
  const handleStoreChange = useEffectEvent(async (state: PurchaseState) => {
    const previousState = await recoverFailure(cacheState(state), 'savePurchase');
    if (previousState === null) showResult('saveFailed');
    else if (previousState !== 'owned' && state === 'owned') showResult('unlocked');
    else if (previousState === 'owned' && state === 'none') showResult('revoked');
  });

  useEffect(() => purchases.onChange((state) => void handleStoreChange(state)), [purchases]);

  async function buyPremium(): Promise<PurchaseResult> {
    const outcome = await recoverFailure(purchases.buy(), 'buyPremium');
    if (outcome === null) return 'purchaseFailed';
    if (outcome === 'cancelled') return 'cancelled';
    await cacheState(outcome);
    if (outcome === 'pending') return 'pending';
    haptics.play('success');
    return 'unlocked';
  }

  async function restorePremium(): Promise<PurchaseResult> {
    const state = await recoverFailure(restorePurchaseState(purchases), 'restorePremium');
    if (state === null) return 'restoreFailed';
    const previousState = await cacheState(state);
    if (state === 'owned') return 'restored';
    if (state === 'pending') return 'pending';
    return previousState === 'owned' ? 'revoked' : 'nothingToRestore';
  }

  const startRequest = useSingleFlight(async (request: StoreRequest) => {
    setActiveRequest(request);
    const result = request === 'buy' ? buyPremium() : restorePremium();
    showResult((await recoverFailure(result, 'savePurchase')) ?? 'saveFailed');
    setActiveRequest(null);
  });

  return { activeRequest, startRequest };
}
