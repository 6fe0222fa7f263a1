import { MIN_DAY } from '@/domain/day';
import { MAX_FOREIGN_ENTRY_COUNT } from '@/domain/importLimits';
import { createBatchRunner, type ProgressListener } from '@/lib/batches';
import { getCurrentMoment } from '@/services/clock';

import { createIdDeriver } from './createIdDeriver';
import { createRecordCollector, type IdentifiedEntry } from './createRecordCollector';
import type { ForeignEntry } from './foreignEntry';
import { ImportFileError } from '../importFileError';
import type { ImportNotice, SourceContent, SourceServices } from '../sources/importSource';

const BATCH_SIZE = 250;

export interface ForeignJournal {
  items: unknown[];
  /** Returns null for an item that cannot be read. */
  parseEntry(item: unknown): ForeignEntry | null;
  /**
   * For an app whose entries have ids of their own. The merge matches an entry by its time and text
   * only when its id has no prefix.
   */
  entryIdPrefix?: string;
  /** Names what the app stores and no import reads. */
  omissionsMessageKey: ImportNotice['messageKey'];
}

/** An item that cannot be imported is counted, and never stops the others. */
export async function convertForeignEntries(
  { items, parseEntry, entryIdPrefix = '', omissionsMessageKey }: ForeignJournal,
  services: SourceServices,
  onProgress: ProgressListener,
): Promise<SourceContent> {
  if (items.length === 0) throw new ImportFileError({ cause: 'empty' });
  if (items.length > MAX_FOREIGN_ENTRY_COUNT) {
    throw new ImportFileError({ cause: 'tooManyEntries', maxEntryCount: MAX_FOREIGN_ENTRY_COUNT });
  }
  const now = getCurrentMoment(services.clock);
  const deriveIds = createIdDeriver(services.cryptography);
  const { addEntry, countOmission, buildContent } = createRecordCollector(services);

  function isImportable(entry: ForeignEntry | null): entry is ForeignEntry {
    if (!entry || entry.moment.day < MIN_DAY) {
      countOmission('unreadableEntries');
      return false;
    }
    // An entry of tomorrow can come from a time zone to the east.
    const isInFuture = entry.moment.day > now.day && entry.moment.timestamp > now.timestamp;
    if (isInFuture) countOmission('futureEntries');
    return !isInFuture;
  }

  async function identifyEntry(entry: ForeignEntry): Promise<IdentifiedEntry> {
    // All are requested before the first await, so that occurrence numbers follow the file's order.
    const pendingPhotos = entry.photos.map(async ({ key, member }) => ({
      id: (await deriveIds(['photo', entry.moment.timestamp, key])).entryId,
      member,
    }));
    const [{ entryId, moodLogId }, photos] = await Promise.all([
      deriveIds(entry.keyParts),
      Promise.all(pendingPhotos),
    ]);
    return { ...entry, entryId: entryIdPrefix + entryId, moodLogId, photos };
  }

  await createBatchRunner(items.length, onProgress)(items, BATCH_SIZE, async (batch) => {
    const entries = batch.map(parseEntry).filter(isImportable);
    // Each digest is an asynchronous native call, so those of a batch run together.
    (await Promise.all(entries.map(identifyEntry))).forEach(addEntry);
  });
  const content = buildContent();
  content.notices.push({ messageKey: omissionsMessageKey, severity: 'note' });
  return content;
}
