import type { Markup } from '@/lib/markup';

/** The content of each TrueType file, as base64. */
export interface PrintFonts {
  naskh: string;
  naskhSemibold: string;
  sans: string;
}

/** iOS does not wait for embedded fonts, so each CSS family names the system's Arabic font too. */
export const PRINT_FONT_FAMILIES = {
  naskh: `Naskh, 'Noto Naskh Arabic', 'Geeza Pro', serif`,
  sans: `Sans, 'Geeza Pro', sans-serif`,
};

function buildFontFace(family: string, weight: number, base64: string): string {
  return `@font-face {
    font-family: ${family}; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64});
  }`;
}

/** Embeds `fonts` and sets the A4 page, whose margins the iOS adapter repeats. */
export function renderPrintStyle(fonts: PrintFonts): Markup {
  return {
    source: `<style>
${buildFontFace('Naskh', 400, fonts.naskh)}
${buildFontFace('Naskh', 600, fonts.naskhSemibold)}
${buildFontFace('Sans', 400, fonts.sans)}
@page { size: A4; margin: 54pt 56pt 60pt; }
* { margin: 0; padding: 0; box-sizing: border-box; }
body { overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
</style>`,
  };
}
