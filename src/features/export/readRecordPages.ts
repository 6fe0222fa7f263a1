import { verifyEarlierReads } from '@/db/damage';
import { readPrintablePage, type PrintableRecord } from '@/db/exportRecords';
import { listTags } from '@/db/tags';
import { MAX_DAY, MIN_DAY, type DayRange } from '@/domain/day';
import type { Tag } from '@/domain/records';
import type { SqlExecutor } from '@/services/databaseFile';

/** It ends after today, because a clock or time zone change can leave records on later days. */
export const ALL_DAYS: DayRange = { firstDay: MIN_DAY, lastDay: MAX_DAY };

export interface TaggedRecord extends PrintableRecord {
  tags: Tag[];
}

/** Passes the entries and standalone mood logs of `range` to `onPage`, oldest first. */
export async function readRecordPages(
  sql: SqlExecutor,
  range: DayRange,
  onPage: (records: TaggedRecord[]) => Promise<void>,
): Promise<void> {
  const tagsById = new Map((await listTags(sql)).map((tag) => [tag.id, tag]));
  const attachTags = (record: PrintableRecord) => ({
    ...record,
    tags: record.tagIds.flatMap((tagId) => tagsById.get(tagId) ?? []),
  });

  let page = await readPrintablePage(sql, range);
  while (page.records.length > 0) {
    await onPage(page.records.map(attachTags));
    if (!page.nextKey) break;
    page = await readPrintablePage(sql, range, page.nextKey);
  }
  await verifyEarlierReads(sql);
}
