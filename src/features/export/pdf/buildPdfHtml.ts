import type { Database } from '@/db/database';
import { listDaySizes, type DaySize, type RecordCounts } from '@/db/exportRecords';
import { listGratitudeNotes } from '@/db/gratitude';
import { getSettings } from '@/db/settings';
import type { DayKey, DayRange } from '@/domain/day';
import { createProgressCounter, type ProgressListener } from '@/lib/batches';
import { html, type Markup } from '@/lib/markup';
import type { SqlExecutor } from '@/services/databaseFile';
import type { DeviceLocale } from '@/services/deviceLocale';
import type { ImageDecoder } from '@/services/images';
import { renderPrintStyle, type PrintFonts } from '@/theme/printStyle';

import { ALL_DAYS, readRecordPages } from '../readRecordPages';
import { renderSymbols } from './artwork';
import { splitIntoParts, type PdfPart } from './pageBudget';
import { createPdfContext } from './pdfContext';
import { renderCover } from './renderCover';
import { renderDays } from './renderDays';
import { renderPhoto } from './renderPhoto';
import { renderGratitudeNote, renderRecord } from './renderRecords';
import { renderStylesheet } from './stylesheet';

export interface PdfOptions {
  /** Defaults to the whole journal. */
  range?: DayRange;
  fonts: PrintFonts;
  deviceLocale: DeviceLocale;
  /** Scales the photos for print. Without it, they are left out. */
  images?: ImageDecoder;
  onProgress?: ProgressListener;
}

export type PdfHtmlResult =
  | { status: 'built'; html: string }
  | { status: 'empty' }
  /** Together, `parts` cover every record of the requested range. */
  | { status: 'tooLarge'; parts: PdfPart[] };

function sumCounts(daySizes: DaySize[]): RecordCounts {
  const sumCount = (name: keyof RecordCounts) =>
    daySizes.reduce((total, size) => total + size[name], 0);
  return {
    entryCount: sumCount('entryCount'),
    moodLogCount: sumCount('moodLogCount'),
    gratitudeNoteCount: sumCount('gratitudeNoteCount'),
  };
}

async function renderDocument(
  sql: SqlExecutor,
  part: PdfPart,
  daySizes: DaySize[],
  options: PdfOptions,
): Promise<Markup> {
  const context = createPdfContext(await getSettings(sql), options.deviceLocale);
  const counts = sumCounts(daySizes);
  const reportItems = createProgressCounter(
    counts.entryCount + counts.moodLogCount + part.photoCount,
    options.onProgress,
  );
  const blocksByDay = new Map<DayKey, Markup[]>(daySizes.map(({ day }) => [day, []]));

  async function renderPhotos(photoIds: string[]): Promise<Markup[]> {
    const photos: Markup[] = [];
    if (!options.images) return photos;
    for (const photoId of photoIds) {
      photos.push(await renderPhoto(sql, options.images, photoId));
      await reportItems(1);
    }
    return photos;
  }

  await readRecordPages(sql, part, async (records) => {
    for (const record of records) {
      const photos = await renderPhotos(record.photoIds);
      blocksByDay.get(record.moment.day)?.push(renderRecord(context, record, photos));
    }
    await reportItems(records.length);
  });
  for (const note of await listGratitudeNotes(sql, [...blocksByDay.keys()])) {
    blocksByDay.get(note.day)?.push(renderGratitudeNote(context, note));
  }
  // A range that has only gratitude notes has reported no page.
  await options.onProgress?.(1);

  return html`<!doctype html>
    <html lang="${context.language}" dir="${context.direction}">
      <head>
        <meta charset="utf-8" />
        <title>${context.t('exporting.pdf.title')}</title>
        ${renderPrintStyle(options.fonts)} ${renderStylesheet(context)}
      </head>
      <body>
        ${renderSymbols(context.colors)} ${renderCover(context, part, counts)}
        ${renderDays(context, blocksByDay)}
      </body>
    </html>`;
}

/** Builds the printable journal from one snapshot, unless its range is empty or too large. */
export function buildPdfHtml(database: Database, options: PdfOptions): Promise<PdfHtmlResult> {
  return database.read<PdfHtmlResult>(async (sql) => {
    const daySizes = await listDaySizes(sql, options.range ?? ALL_DAYS);
    const parts = splitIntoParts(
      options.images ? daySizes : daySizes.map((size) => ({ ...size, photoCount: 0 })),
    );
    const [firstPart] = parts;
    if (!firstPart) return { status: 'empty' };
    if (parts.length > 1) return { status: 'tooLarge', parts };

    const document = await renderDocument(sql, firstPart, daySizes, options);
    return { status: 'built', html: document.source };
  });
}
