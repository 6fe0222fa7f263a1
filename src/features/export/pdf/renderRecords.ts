import { getTimeOfDay } from '@/domain/moment';
import type { GratitudeNote, Tag } from '@/domain/records';
import { detectTextDirection, isBlank, type Direction } from '@/domain/text';
import { html, type Markup } from '@/lib/markup';

import type { TaggedRecord } from '../readRecordPages';
import { renderBadge, renderStar } from './artwork';
import type { PdfContext } from './pdfContext';

/** A record up to this length stays on one page. A longer one would leave a large gap. */
const MAX_UNBROKEN_LENGTH = 400;
const MAX_UNBROKEN_PHOTO_COUNT = 2;

/** Each line takes its own direction. Blank lines become the space above the next line. */
function renderParagraphs(text: string, documentDirection: Direction): Markup[] {
  const textDirection = detectTextDirection(text) ?? documentDirection;
  const lines = text.trim().split(/\r\n?|\n/);
  return lines.flatMap((line, index) => {
    if (isBlank(line)) return [];
    const direction = detectTextDirection(line) ?? textDirection;
    const className = index > 0 && isBlank(lines[index - 1] ?? '') ? 'spaced' : '';
    return html`<p dir="${direction}" class="${className}">${line}</p>`;
  });
}

function renderTag({ emoji, name }: Tag): Markup {
  return html`<span class="tag">${emoji} <bdi>${name}</bdi></span>`;
}

export function renderRecord(context: PdfContext, record: TaggedRecord, photos: Markup[]): Markup {
  const { t, formatTime, direction } = context;
  const { moment, moodScore, tags, title, body } = record;
  const moodLabel = moodScore && html`<span class="label">${t(`common.moods.${moodScore}`)}</span>`;
  const titleDirection = detectTextDirection(title) ?? direction;
  const isShort = body.length <= MAX_UNBROKEN_LENGTH && photos.length <= MAX_UNBROKEN_PHOTO_COUNT;
  return html`<article class="${isShort ? 'short' : ''}">
    <div class="details">
      ${renderBadge(moodScore ? `mood${moodScore}` : 'entry')} ${moodLabel}
      <span>${formatTime(getTimeOfDay(moment))}</span>
      ${record.isFavorite ? renderStar(context.colors, t('exporting.pdf.favorite')) : null}
      ${tags.map(renderTag)}
    </div>
    ${title ? html`<h4 dir="${titleDirection}">${title}</h4>` : null}
    ${renderParagraphs(body, direction)}
    ${photos.length > 0 ? html`<div class="photos">${photos}</div>` : null}
  </article>`;
}

export function renderGratitudeNote({ t }: PdfContext, note: GratitudeNote): Markup {
  const items = note.items
    .filter((item) => !isBlank(item))
    .map((item) => html`<li><bdi>${item}</bdi></li>`);
  return html`<article class="short">
    <div class="details">
      ${renderBadge('gratitude')} <span class="label">${t('exporting.pdf.gratitude')}</span>
    </div>
    <ol>
      ${items}
    </ol>
  </article>`;
}
