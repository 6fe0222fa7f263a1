import { html, type Markup } from '@/lib/markup';
import type { Colors } from '@/theme/colors';

import type { ScorePage } from '../buildScorePage';
import type { Report } from '../composeReport';
import {
  buildTrendGeometry,
  LEGEND_SIZE,
  LEGEND_STROKES,
  type AxisSegment,
  type Stroke,
} from '../trendGeometry';

const PLOT_LAYOUT = { width: 430, height: 165, maxSegmentCount: 4 };

function renderStrokes(strokes: Stroke[], colors: Colors): Markup[] {
  return strokes.map(
    ({ name, path, color, width, opacity }) =>
      html`<path
        class="${name}"
        d="${path}"
        stroke="${colors[color]}"
        stroke-width="${width}"
        stroke-opacity="${opacity}"
      />`,
  );
}

function renderLegendItem(label: string, strokes: Stroke[], colors: Colors): Markup {
  return html`<small>
    <svg viewBox="0 0 ${LEGEND_SIZE} ${LEGEND_SIZE}">${renderStrokes(strokes, colors)}</svg>
    ${label}
  </small>`;
}

function renderAxisSegment({ locale }: Report, { dayCount, labelledDay }: AxisSegment): Markup {
  const dates = labelledDay ? locale.formatDatePair(labelledDay) : [];
  return html`<div style="flex: ${dayCount}">${dates.map((date) => html`<p>${date}</p>`)}</div>`;
}

export function renderTrend(report: Report, trend: ScorePage['trend']): Markup {
  const { colors, locale } = report;
  const layout = { ...PLOT_LAYOUT, direction: locale.direction };
  const { strokes, axisSegments } = buildTrendGeometry(trend.series, layout);
  return html`<section class="trend">
    <div class="legend">
      <h2>${trend.title}</h2>
      ${renderLegendItem(trend.meanLegend, LEGEND_STROKES.mean, colors)}
      ${renderLegendItem(trend.spreadLegend, LEGEND_STROKES.spread, colors)}
    </div>
    <div class="plot">
      <div class="scores">${trend.scoreLabels.map((label) => html`<p>${label}</p>`)}</div>
      <svg
        viewBox="0 0 ${layout.width} ${layout.height}"
        role="img"
        aria-label="${trend.description}"
      >
        ${renderStrokes(strokes, colors)}
      </svg>
      <div class="axis">${axisSegments.map((segment) => renderAxisSegment(report, segment))}</div>
    </div>
  </section>`;
}
