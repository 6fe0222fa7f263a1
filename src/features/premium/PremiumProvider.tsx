import { useCallback, useState, type ReactNode } from 'react';

import { Sheet } from '@/components/overlays/Sheet';
import { createRequiredContext } from '@/services/requiredContext';

import { PremiumSheetBody } from './PremiumSheetBody';
import { usePurchaseFlow } from './usePurchaseFlow';

const [PremiumSheetContext, useOpenPremiumSheet] =
  createRequiredContext<() => void>('PremiumSheetContext');
export { useOpenPremiumSheet };

/** Holds the purchase flow outside the sheet, so that closing the sheet loses no result. */
export function PremiumProvider({ children }: { children: ReactNode }) {
  const flow = usePurchaseFlow();
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback(() => setIsOpen(true), []);
  const closeSheet = () => setIsOpen(false);

  return (
    <PremiumSheetContext value={openSheet}>
      {children}
      <Sheet isOpen={isOpen} onClose={closeSheet}>
        <PremiumSheetBody flow={flow} onClose={closeSheet} />
      </Sheet>
    </PremiumSheetContext>
  );
}
