import type { DaySize } from '@/db/exportRecords';
import type { DayRange } from '@/domain/day';

/** A phone lays out a PDF in memory, in one call that has no progress and cannot be cancelled. */
export const MAX_PAGE_COUNT = 300;
const MAX_PHOTO_COUNT = 200;

// The measurements of the stylesheet, in lines of body text.
const LINES_PER_PAGE = 29;
const CHARACTERS_PER_LINE = 85;
const LINE_COUNTS = {
  day: 1.8,
  entry: 3,
  moodLog: 1.3,
  gratitudeNote: 4.5,
  lineBreak: 0.6,
  photo: 3.5,
};

export interface PdfPart extends DayRange {
  pageCount: number;
  photoCount: number;
}

function estimatePageCount(size: DaySize): number {
  const lineCount =
    LINE_COUNTS.day +
    size.entryCount * LINE_COUNTS.entry +
    size.moodLogCount * LINE_COUNTS.moodLog +
    size.gratitudeNoteCount * LINE_COUNTS.gratitudeNote +
    size.lineBreakCount * LINE_COUNTS.lineBreak +
    size.photoCount * LINE_COUNTS.photo +
    size.characterCount / CHARACTERS_PER_LINE;
  return lineCount / LINES_PER_PAGE;
}

/**
 * Splits ascending `daySizes` into consecutive ranges of at most `MAX_PAGE_COUNT` estimated pages and
 * `MAX_PHOTO_COUNT` photos. A day is never split. Filling from the oldest day keeps earlier parts
 * stable as the journal grows.
 */
export function splitIntoParts(daySizes: DaySize[]): PdfPart[] {
  const parts: PdfPart[] = [];
  for (const size of daySizes) {
    const { photoCount } = size;
    const pageCount = estimatePageCount(size);
    const lastPart = parts.at(-1);
    if (
      lastPart &&
      lastPart.pageCount + pageCount <= MAX_PAGE_COUNT &&
      lastPart.photoCount + photoCount <= MAX_PHOTO_COUNT
    ) {
      lastPart.lastDay = size.day;
      lastPart.pageCount += pageCount;
      lastPart.photoCount += photoCount;
    } else {
      parts.push({ firstDay: size.day, lastDay: size.day, pageCount, photoCount });
    }
  }
  return parts;
}
