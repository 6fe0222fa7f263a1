import type { RecordCounts } from '@/db/exportRecords';
import type { DayRange } from '@/domain/day';
import { html, type Markup } from '@/lib/markup';

import { RECORD_COUNT_NAMES } from '../recordCountNames';
import { renderCoverArtwork } from './artwork';
import type { PdfContext } from './pdfContext';

export function renderCover(context: PdfContext, range: DayRange, counts: RecordCounts): Markup {
  const { t, formatNumber } = context;
  const [primaryRange, secondaryRange] = context.formatRangePair(range);
  const totals = RECORD_COUNT_NAMES.filter((name) => counts[name] > 0).map(
    (name) =>
      html`<li>
        <strong>${formatNumber(counts[name])}</strong>
        <small>${t(`common.recordUnits.${name}`, { count: counts[name] })}</small>
      </li>`,
  );
  return html`<header class="cover">
    ${renderCoverArtwork(context.colors)}
    <h1>${t('exporting.pdf.title')}</h1>
    <p><strong>${primaryRange}</strong></p>
    <p>${secondaryRange}</p>
    <ul>
      ${totals}
    </ul>
    <footer>${t('common.appName')}</footer>
  </header>`;
}
