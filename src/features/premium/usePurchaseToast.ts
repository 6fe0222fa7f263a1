import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlays/toast';
import { useIsLocked } from '@/hooks/JournalContext';

const IS_ERROR_BY_RESULT = {
  unlocked: false,
  pending: false,
  restored: false,
  cancelled: true,
  purchaseFailed: true,
  restoreFailed: true,
  nothingToRestore: true,
  revoked: true,
  saveFailed: true,
};

export type PurchaseResult = keyof typeof IS_ERROR_BY_RESULT;

/** A payment can leave the app, which locks it, so the toast for a result waits for the unlock. */
export function usePurchaseToast(): (result: PurchaseResult) => void {
  const { t } = useTranslation();
  const isLocked = useIsLocked();
  // An object, so that the same result twice shows two toasts.
  const [request, setRequest] = useState<{ result: PurchaseResult }>();
  const shownRequestRef = useRef(request);

  useEffect(() => {
    if (!request || isLocked || request === shownRequestRef.current) return;
    shownRequestRef.current = request;
    const { result } = request;
    showToast({ message: t(`premium.results.${result}`), isError: IS_ERROR_BY_RESULT[result] });
  }, [isLocked, request, t]);

  return (result) => setRequest({ result });
}
