import type { TagKind } from '@/domain/records';
import { countRangeDays, type MoodNote, type ReportData, type TagCount } from '@/domain/report';
import type { Locale } from '@/i18n/createLocale';
import { listStarterTags } from '@/i18n/starterTags';

import { buildBars } from './buildBars';
import { formatScore } from './buildScorePage';

const TAG_KINDS_IN_ORDER: TagKind[] = ['feeling', 'activity'];
const MAX_TAG_COUNT = 6;

/** In a range up to this long, a day and a month name one date in either calendar. */
const MIN_YEAR_DAY_COUNT = 354;

// The measurements of the stylesheet, in lines of a note.
const PAGE_LINE_COUNT = 42;
const TAGS_LINE_COUNT = 10;
const NOTE_GAP_LINE_COUNT = 0.4;
const TEXT_CHARACTERS_PER_LINE = 50;
const DATE_CHARACTERS_PER_LINE = 36;

export type TextPage = ReturnType<typeof buildTextPage>;
export type NoteRow = ReturnType<typeof buildNoteRow>;

function buildTagGroup(locale: Locale, kind: TagKind, tagCounts: TagCount[], logCount: number) {
  const { t } = locale;
  // A starter tag that the user has not renamed follows the language of the report.
  const starterNames = new Map(listStarterTags(t).map((tag) => [tag.starterKey, tag.name]));
  const items = tagCounts
    .filter((tag) => tag.kind === kind)
    .map((tag) => ({
      label: starterNames.get(tag.starterKey) ?? tag.name,
      logCount: tag.logCount,
    }));
  const bars = buildBars(locale, items.slice(0, MAX_TAG_COUNT), logCount);
  const counts = { shownCount: bars.length, totalCount: items.length };
  const omission = bars.length < items.length ? t('report.tags.omitted', counts) : null;
  return {
    title: t(`report.tags.${kind}`),
    bars,
    remark: items.length === 0 ? t('report.tags.none') : omission,
  };
}

function buildNoteRow(locale: Locale, note: MoodNote, hasYear: boolean) {
  const dates = locale.formatList(locale.formatDatePair(note.day, { hasYear }));
  const text = note.text.trim().replace(/\s+/g, ' ');
  return {
    dates,
    mood: formatScore(locale, note.score),
    text,
    /** The print cuts the row here, so text of unusual width cannot start a third page. */
    maxLineCount: Math.max(
      Math.ceil(text.length / TEXT_CHARACTERS_PER_LINE),
      Math.ceil(dates.length / DATE_CHARACTERS_PER_LINE),
    ),
  };
}

/** Keeps the newest notes that fit the page, and lists them oldest first. */
function buildNotes(locale: Locale, data: ReportData, notes: NonNullable<ReportData['notes']>) {
  const { t } = locale;
  const hasYear = countRangeDays(data.range) > MIN_YEAR_DAY_COUNT;
  let freeLineCount = PAGE_LINE_COUNT - (data.tagCounts ? TAGS_LINE_COUNT : 0);
  const rows: NoteRow[] = [];
  for (const note of notes.newestFirst) {
    const row = buildNoteRow(locale, note, hasYear);
    freeLineCount -= row.maxLineCount + NOTE_GAP_LINE_COUNT;
    if (freeLineCount < 0) break;
    rows.unshift(row);
  }
  const counts = { shownCount: rows.length, totalCount: notes.totalCount };
  const omission = rows.length < notes.totalCount ? t('report.notes.omitted', counts) : null;
  return {
    title: t('report.notes.title'),
    rows,
    remark: notes.totalCount === 0 ? t('report.notes.none') : omission,
  };
}

/** The second page, which holds all the text that the user wrote. */
export function buildTextPage(locale: Locale, data: ReportData, logCount: number) {
  const { tagCounts, notes } = data;
  return {
    tagGroups: tagCounts
      ? TAG_KINDS_IN_ORDER.map((kind) => buildTagGroup(locale, kind, tagCounts, logCount))
      : [],
    notes: notes && buildNotes(locale, data, notes),
  };
}
