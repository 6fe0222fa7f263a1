import type { Markup } from '@/lib/markup';
import { PRINT_FONT_FAMILIES } from '@/theme/printStyle';

import type { PdfContext } from './pdfContext';

/** Changing a size or a margin here changes the measurements in pageBudget.ts. */
export function renderStylesheet({ colors, language }: PdfContext): Markup {
  const counterStyle = language === 'ar' ? 'arabic-indic' : 'decimal';
  const { naskh, sans } = PRINT_FONT_FAMILIES;
  return {
    source: `<style>
@page {
  @bottom-center {
    content: counter(page, ${counterStyle}); font: 9pt ${sans}; color: ${colors.textSubtle};
  }
}
@page :first { @bottom-center { content: none; } }
body { font: 12.5pt/1.85 ${naskh}; color: ${colors.text}; }
h1, h2, h3, h4, strong { font-weight: 600; }
h2, h3, h4, .details:not(:last-child) { break-after: avoid; break-inside: avoid; }
small, .details { font: 9.5pt/20pt ${sans}; color: ${colors.textSubtle}; }
.symbols { position: absolute; width: 0; height: 0; }
.badge { width: 20pt; height: 20pt; }

.cover { padding-top: 60pt; text-align: center; break-after: page; }
.cover .artwork { width: 200pt; height: 262pt; }
.cover h1 { margin-top: 14pt; font-size: 40pt; line-height: 1.7; color: ${colors.primary}; }
.cover strong { font-size: 15pt; }
.cover p { color: ${colors.textMuted}; }
.cover ul { display: flex; justify-content: center; gap: 28pt; margin-top: 40pt; list-style: none; }
.cover li strong { display: block; font-size: 20pt; line-height: 1.3; color: ${colors.primary}; }
.cover footer { margin-top: 72pt; color: ${colors.accent}; }

h2 {
  margin-top: 30pt; font-size: 22pt; color: ${colors.primary};
  border-bottom: 1.5pt solid ${colors.markCrescent};
}
.cover + h2 { margin-top: 0; }
h3 { display: flex; align-items: center; gap: 9pt; margin-top: 16pt; font-size: 13pt; color: ${colors.primary}; }
h3::after { content: ''; flex: 1; border-top: 0.5pt solid ${colors.border}; }
h4 { font-size: 14pt; }

article { margin-top: 8pt; padding-inline-start: 30pt; }
article.short { break-inside: avoid; }
article p { white-space: pre-wrap; orphans: 2; widows: 2; }
article p.spaced { margin-top: 8pt; }
article li { list-style: ${counterStyle} inside; }
article li::marker { content: counter(list-item, ${counterStyle}) '\\2003'; color: ${colors.accent}; }
.photos { margin-top: 6pt; font-size: 0; }
.photos img {
  height: 150pt; max-width: 100%; margin-bottom: 6pt; margin-inline-end: 6pt;
  object-fit: contain; border-radius: 8pt; vertical-align: top;
}
.details { display: flex; flex-wrap: wrap; align-items: center; gap: 2pt 8pt; }
.details .badge { margin-inline: -30pt 2pt; }
.details .star { width: 12pt; height: 12pt; }
.details .label { color: ${colors.text}; }
.details .tag {
  padding: 0 7pt; border: 0.5pt solid ${colors.border}; border-radius: 9pt;
  font-size: 8.5pt; line-height: 15pt;
}
</style>`,
  };
}
