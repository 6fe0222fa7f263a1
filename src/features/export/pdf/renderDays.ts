import { getOtherCalendar } from '@/domain/calendar';
import type { DayKey } from '@/domain/day';
import { html, type Markup } from '@/lib/markup';

import type { PdfContext } from './pdfContext';

function renderDayHeading(context: PdfContext, day: DayKey): Markup {
  const { formatDate, primaryCalendar } = context;
  return html`<h3>
    ${formatDate(day, primaryCalendar, { hasWeekday: true })}
    <small>${formatDate(day, getOtherCalendar(primaryCalendar))}</small>
  </h3>`;
}

/** Puts the blocks of each day under its heading, and a heading above each primary-calendar month. */
export function renderDays(context: PdfContext, blocksByDay: Map<DayKey, Markup[]>): Markup[] {
  const days = [...blocksByDay.keys()];
  const months = days.map((day) => context.formatMonth(day, context.primaryCalendar));
  return days.map((day, index) => {
    const month = months[index] ?? '';
    const monthHeading = month === months[index - 1] ? null : html`<h2>${month}</h2>`;
    return html`${monthHeading}${renderDayHeading(context, day)}${blocksByDay.get(day) ?? null}`;
  });
}
