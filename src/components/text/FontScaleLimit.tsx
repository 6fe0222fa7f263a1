import { createContext, use, type ReactNode } from 'react';

import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { FIXED_CONTROL_FONT_SCALE, MAX_FONT_SCALES, type TextVariant } from '@/theme/typography';

const COMPACT_FOOTER_FONT_SCALE = 1.5;

const FontScaleLimitContext = createContext(Infinity);

/** The `maxFontSizeMultiplier` of `variant` at this position in the tree. */
export function useMaxFontScale(variant: TextVariant): number | undefined {
  const limit = Math.min(use(FontScaleLimitContext), MAX_FONT_SCALES[variant] ?? Infinity);
  return limit === Infinity ? undefined : limit;
}

/** Limits the font scale of `children`, which are in a bar or a control that cannot grow. */
export function FixedControlFontScale({ children }: { children: ReactNode }) {
  return <FontScaleLimitContext value={FIXED_CONTROL_FONT_SCALE}>{children}</FontScaleLimitContext>;
}

/** In a short window, limits the font scale of a pinned footer, so the content keeps room to scroll. */
export function FooterFontScale({ children }: { children: ReactNode }) {
  const limit = useIsCompactHeight() ? COMPACT_FOOTER_FONT_SCALE : Infinity;
  return <FontScaleLimitContext value={limit}>{children}</FontScaleLimitContext>;
}
