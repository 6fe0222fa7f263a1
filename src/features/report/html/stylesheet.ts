import type { Markup } from '@/lib/markup';
import type { Colors } from '@/theme/colors';
import { PRINT_FONT_FAMILIES } from '@/theme/printStyle';

/**
 * Every row has a fixed height, so a fallback font cannot add a page. Bars are borders, because a
 * print renderer may omit backgrounds. A change of size changes the measurements in buildTextPage.ts.
 */
export function renderStylesheet(colors: Colors): Markup {
  const { naskh, sans } = PRINT_FONT_FAMILIES;
  const rule = `0.5pt solid ${colors.textSubtle}55`;
  return {
    source: `<style>
body { font: 9pt/13.5pt ${sans}; color: ${colors.text}; }
h1, h2, strong { font-family: ${naskh}; font-weight: 600; color: ${colors.primary}; }
h1 { font-size: 22pt; line-height: 32pt; }
h2 { font-size: 12pt; line-height: 22pt; }
small, th, footer, .remark { font: 8pt/13pt ${sans}; color: ${colors.textMuted}; }
path { fill: none; stroke-linecap: round; stroke-linejoin: round; }
section { margin-top: 15pt; }
footer { margin-top: 10pt; }
.second-page { break-before: page; }

header {
  display: flex; justify-content: space-between; align-items: flex-end; gap: 16pt;
  padding-bottom: 6pt; border-bottom: 1.5pt solid ${colors.primary}; white-space: nowrap;
}
.dates { text-align: end; font-size: 10pt; }
.dates strong { font-size: 11pt; line-height: 19pt; }

.summary { display: flex; gap: 20pt; }
.figures { flex: 3; display: flex; align-items: center; border: ${rule}; border-radius: 10pt; }
.figure { flex: auto; text-align: center; white-space: nowrap; }
.figure + .figure { border-inline-start: ${rule}; }
.figure strong { display: block; font-size: 24pt; line-height: 32pt; }
.distribution { flex: 2; }

.bar { display: flex; align-items: center; gap: 5pt; height: 13.5pt; white-space: nowrap; }
.bar .label { width: 46pt; }
.bar .track { flex: 1; }
.bar i { display: block; border-top: 7pt solid ${colors.primary}; }
.bar .count, .bar small { width: 27pt; text-align: end; }

.legend, .legend small { display: flex; align-items: center; gap: 4pt; white-space: nowrap; }
.legend h2 { flex: 1; }
.legend svg { width: 13pt; height: 13pt; margin-inline-start: 10pt; }
.plot { display: grid; grid-template-columns: 51pt 1fr; white-space: nowrap; }
.plot svg { width: 100%; overflow: visible; }
.scores { display: flex; flex-direction: column; justify-content: space-around; }
.axis { grid-column: 2; display: flex; padding-top: 2pt; font-size: 7.5pt; line-height: 11pt; }
.axis div { min-width: 0; }
.axis p + p { color: ${colors.textMuted}; }

table { width: 100%; border-spacing: 0; white-space: nowrap; }
th, td { border-bottom: ${rule}; line-height: 13.5pt; text-align: center; }
td { width: 12%; }
td small { line-height: 1; }
.date { width: auto; text-align: start; }

.tags { display: flex; gap: 24pt; }
.tags > div { flex: 1; min-width: 0; }
.tags .label { width: 105pt; overflow-x: clip; text-overflow: ellipsis; }

.note { display: flex; gap: 6pt; padding: 2pt 0; border-top: ${rule}; }
.note > * { max-height: calc(var(--max-line-count) * 13.5pt); line-height: 13.5pt; }
.note small { width: 135pt; font-size: 7.5pt; }
.note span { width: 46pt; white-space: nowrap; }
.note p {
  flex: 1; overflow: hidden;
  display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: var(--max-line-count);
}
</style>`,
  };
}
