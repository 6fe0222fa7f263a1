import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { Sheet, SheetBody } from '@/components/overlays/Sheet';
import { AppText } from '@/components/text/AppText';
import { useOverlayState } from '@/hooks/useOverlayState';

interface FilterChipProps {
  title: string;
  hint: string;
  selectedLabels: string[];
  onClear: () => void;
  /** The options. */
  children: ReactNode;
}

/** A chip that summarizes a selection, and the sheet that changes it. */
export function FilterChip({ title, hint, selectedLabels, onClear, children }: FilterChipProps) {
  const { t } = useTranslation();
  const sheet = useOverlayState();
  const selectedCount = selectedLabels.length;
  const label =
    selectedCount > 1
      ? t('journal.filterWithCount', { label: title, value: selectedCount })
      : (selectedLabels[0] ?? title);

  return (
    <>
      <Chip
        label={label}
        // A selection is longer than the title, and takes the chevron's space to stay on its line.
        endIcon={selectedCount === 0 ? 'chevron-down' : undefined}
        isSelected={selectedCount > 0}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close}>
        <SheetBody
          title={title}
          footer={
            <View className="flex-row gap-3">
              <Button label={t('common.done')} className="flex-1" onPress={sheet.close} />
              <Button
                label={t('journal.clearSelection')}
                variant="secondary"
                className="flex-1"
                disabled={selectedCount === 0}
                onPress={onClear}
              />
            </View>
          }
        >
          <AppText color="textMuted">{hint}</AppText>
          {children}
        </SheetBody>
      </Sheet>
    </>
  );
}
