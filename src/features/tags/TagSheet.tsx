import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Sheet, SheetBody } from '@/components/overlays/Sheet';
import type { MoodScore } from '@/domain/records';
import type { OverlayState } from '@/hooks/useOverlayState';
import { useSingleFlight } from '@/hooks/useSingleFlight';

import { TagPicker, type TagPickerHandle } from './TagPicker';
import { useSeenIds } from './useSeenIds';

interface TagSheetProps {
  sheet: OverlayState;
  score: MoodScore | null;
  tagIds: string[];
  onChange: (tagIds: string[]) => void;
}

/** Picks the tags of a record that is being edited. */
export function TagSheet({ sheet, ...pickerProps }: TagSheetProps) {
  const { t } = useTranslation();
  const pickerRef = useRef<TagPickerHandle>(null);
  // The picker mounts anew at each opening, and must still offer a deselected archived tag.
  const seenIds = useSeenIds(pickerProps.tagIds);

  const closeSheet = useSingleFlight(async () => {
    await pickerRef.current?.submitNewTag();
    sheet.close();
  });

  return (
    <Sheet isOpen={sheet.isOpen} onClose={closeSheet}>
      <SheetBody
        title={t('tags.title')}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <TagPicker ref={pickerRef} earlierTagIds={[...seenIds]} {...pickerProps} />
      </SheetBody>
    </Sheet>
  );
}
