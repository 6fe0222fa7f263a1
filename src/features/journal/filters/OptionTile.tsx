import type { ReactNode } from 'react';

import { Touchable } from '@/components/controls/Touchable';
import { AppText } from '@/components/text/AppText';
import { useServices } from '@/services/ServicesContext';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

export const TILE_ARTWORK_SIZE = 36;

interface OptionTileProps {
  label: string;
  isSelected: boolean;
  onToggle: () => void;
  /** The artwork above the label. */
  children: ReactNode;
}

/** One of a row of checkboxes in a filter's sheet. */
export function OptionTile({ label, isSelected, onToggle, children }: OptionTileProps) {
  const { haptics } = useServices();

  function toggleOption() {
    haptics.play('selection');
    onToggle();
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={toggleOption}
      className={`flex-1 items-center gap-1 rounded-button border py-2.5 ${
        isSelected ? 'border-primary bg-primarySoft' : 'border-border bg-surface'
      }`}
    >
      {children}
      <AppText
        variant="caption"
        align="center"
        color={isSelected ? 'primary' : 'textMuted'}
        maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
