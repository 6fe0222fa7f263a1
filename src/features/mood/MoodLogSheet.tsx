import { useRef } from 'react';

import { Sheet } from '@/components/overlays/Sheet';
import type { MoodLog } from '@/domain/records';
import { useAppNavigation } from '@/hooks/navigation';
import type { OverlayState } from '@/hooks/useOverlayState';

import { MoodLogForm, type MoodLogFormHandle } from './MoodLogForm';

interface MoodLogSheetProps {
  sheet: OverlayState<MoodLog>;
  /** The log was created by the tap that opened the sheet. */
  isNew?: boolean;
}

/** Edits a stored log. Each change is stored as it is made. */
export function MoodLogSheet({ sheet, isNew = false }: MoodLogSheetProps) {
  const navigation = useAppNavigation();
  const formRef = useRef<MoodLogFormHandle>(null);
  return (
    <Sheet isOpen={sheet.isOpen} onClose={() => formRef.current?.saveAndClose()}>
      {sheet.value && (
        <MoodLogForm
          key={sheet.value.id}
          ref={formRef}
          initialLog={sheet.value}
          isNew={isNew}
          onClose={sheet.close}
          onOpenEntry={(entryId) => navigation.navigate('EntryEditor', { entryId })}
        />
      )}
    </Sheet>
  );
}
