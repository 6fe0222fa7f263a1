import { detectTextDirection } from '@/domain/text';
import { html, type Markup } from '@/lib/markup';
import { renderPrintStyle, type PrintFonts } from '@/theme/printStyle';

import { renderTrend } from './renderTrend';
import { renderStylesheet } from './stylesheet';
import type { Bar } from '../buildBars';
import type { ScorePage } from '../buildScorePage';
import type { NoteRow, TextPage } from '../buildTextPage';
import type { Report } from '../composeReport';

function renderHeader({ title, source, dateRanges }: Report): Markup {
  return html`<header>
    <div>
      <h1>${title}</h1>
      <small>${source}</small>
    </div>
    <div class="dates">
      <p><strong>${dateRanges[0]}</strong></p>
      <p>${dateRanges[1]}</p>
    </div>
  </header>`;
}

function renderRemark(remark: string | null): Markup | null {
  return remark ? html`<p class="remark">${remark}</p>` : null;
}

function renderBars(bars: Bar[]): Markup[] {
  return bars.map(
    ({ label, count, share, fraction }) =>
      html`<div class="bar">
        <span class="label"><bdi>${label}</bdi></span>
        <span class="track"><i style="width: ${(100 * fraction).toFixed(1)}%"></i></span>
        <span class="count">${count}</span>
        <small>${share}</small>
      </div>`,
  );
}

function renderTable({ title, dateHeading, cellHeadings, rows }: ScorePage['table']): Markup {
  const tableRows = rows.map(
    ({ dates, cells }) =>
      html`<tr>
        <td class="date">${dates[0]}</td>
        <td class="date"><small>${dates[1]}</small></td>
        ${cells.map((cell) => html`<td>${cell}</td>`)}
      </tr>`,
  );
  return html`<section class="periods">
    <h2>${title}</h2>
    <table>
      <tr>
        <th class="date" colspan="2">${dateHeading}</th>
        ${cellHeadings.map((heading) => html`<th>${heading}</th>`)}
      </tr>
      ${tableRows}
    </table>
  </section>`;
}

function renderScorePage(report: Report, page: ScorePage): Markup {
  const figures = page.figures.map(
    ({ label, value, detail }) =>
      html`<div class="figure">
        <p>${label}</p>
        <strong>${value}</strong>
        <small>${detail}</small>
      </div>`,
  );
  return html`<section class="summary">
      <div class="figures">${figures}</div>
      <div class="distribution">
        <h2>${page.distribution.title}</h2>
        ${renderBars(page.distribution.bars)}
      </div>
    </section>
    ${renderTrend(report, page.trend)} ${renderTable(page.table)}
    <footer>${page.method}</footer>`;
}

function renderNote({ locale }: Report, { dates, mood, text, maxLineCount }: NoteRow): Markup {
  const direction = detectTextDirection(text) ?? locale.direction;
  return html`<div class="note" style="--max-line-count: ${maxLineCount}">
    <small>${dates}</small>
    <span>${mood}</span>
    <p dir="${direction}">${text}</p>
  </div>`;
}

function renderTextPage(report: Report, { tagGroups, notes }: TextPage): Markup {
  const tagColumns = tagGroups.map(
    ({ title, bars, remark }) =>
      html`<div>
        <h2>${title}</h2>
        ${renderBars(bars)} ${renderRemark(remark)}
      </div>`,
  );
  const noteSection =
    notes &&
    html`<section class="notes">
      <h2>${notes.title}</h2>
      ${renderRemark(notes.remark)} ${notes.rows.map((row) => renderNote(report, row))}
    </section>`;
  return html`<div class="second-page">
    ${renderHeader(report)}
    ${tagColumns.length > 0 ? html`<section class="tags">${tagColumns}</section>` : null}
    ${noteSection}
  </div>`;
}

/** Returns the HTML that the system prints. */
export function renderReport(report: Report, fonts: PrintFonts): string {
  const { locale, scorePage, textPage } = report;
  const firstPage = scorePage
    ? renderScorePage(report, scorePage)
    : html`<section><h2>${locale.t('report.emptyTitle')}</h2></section>`;
  return html`<!doctype html>
    <html lang="${locale.language}" dir="${locale.direction}">
      <head>
        <meta charset="utf-8" />
        <title>${report.title}</title>
        ${renderPrintStyle(fonts)} ${renderStylesheet(report.colors)}
      </head>
      <body>
        ${renderHeader(report)} ${firstPage} ${textPage && renderTextPage(report, textPage)}
      </body>
    </html>`.source;
}
