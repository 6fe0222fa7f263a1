import { z } from 'zod';

import {
  EXPORT_FORMAT_VERSION,
  exportSignatureSchema,
  journalExportSchema,
  type JournalExport,
  type ExportedRecords,
} from '@/domain/exportFormat';
import { upgradeExport } from '@/domain/exportUpgrades';
import { createBatchRunner, type ProgressListener } from '@/lib/batches';
import { memoize } from '@/lib/memoize';

import { checkRecordIntegrity } from './checkRecordIntegrity';
import { ImportFileError } from '../../importFileError';

const BATCH_SIZE = 2_000;
const DATE_FIELD = /^(day|entryDate|\w+At)$/;

type RecordSchemas = Pick<typeof journalExportSchema.shape, keyof ExportedRecords>;

/** The records are validated afterwards, in batches, so that the screen can show progress. */
const envelopeSchema = journalExportSchema.extend({
  tags: z.array(z.unknown()),
  moodLogs: z.array(z.unknown()),
  entries: z.array(z.unknown()),
  gratitudeNotes: z.array(z.unknown()),
});

/** Compiles at the first import, which keeps that work out of the launch. */
const getRecordSchemas = memoize<RecordSchemas, void>(() => {
  const { shape } = journalExportSchema;
  return {
    tags: z.compile(shape.tags),
    moodLogs: z.compile(shape.moodLogs),
    entries: z.compile(shape.entries),
    gratitudeNotes: z.compile(shape.gratitudeNotes),
  };
});

function parseEnvelope(json: unknown) {
  const signature = exportSignatureSchema.safeParse(json).data;
  if (signature && signature.formatVersion > EXPORT_FORMAT_VERSION) {
    throw new ImportFileError({ cause: 'newerVersion' });
  }
  const result = envelopeSchema.safeParse(upgradeExport(json));
  if (result.success) return result.data;

  const field = result.error.issues[0]?.path.join('.') ?? '';
  throw new ImportFileError(
    field === 'format' || field === '' ? { cause: 'wrongFile' } : { cause: 'invalidField', field },
  );
}

function createRecordError(error: z.ZodError, collection: keyof ExportedRecords, offset: number) {
  // A record that is not an object has no field in its path, and so has no id.
  const [index, fieldName = 'id'] = error.issues[0]?.path ?? [];
  const field = String(fieldName);
  return new ImportFileError({
    cause: DATE_FIELD.test(field) ? 'invalidRecordDate' : 'invalidValue',
    collection,
    recordNumber: offset + Number(index) + 1,
    field,
  });
}

/** Validates the whole of `json`. Rejects with an `ImportFileError` for its first fault. */
export async function parseJsonExport(
  json: unknown,
  onProgress?: ProgressListener,
): Promise<JournalExport> {
  const envelope = parseEnvelope(json);
  const { tags, moodLogs, entries, gratitudeNotes } = envelope;
  const recordCount = tags.length + moodLogs.length + entries.length + gratitudeNotes.length;
  const runBatches = createBatchRunner(recordCount, onProgress);

  async function parseRecords<Item>(collection: keyof ExportedRecords, schema: z.ZodType<Item[]>) {
    const records: Item[] = [];
    await runBatches(envelope[collection], BATCH_SIZE, (batch, startIndex) => {
      const result = schema.safeParse(batch);
      if (!result.success) throw createRecordError(result.error, collection, startIndex);
      records.push(...result.data);
    });
    return records;
  }

  const schemas = getRecordSchemas();
  const journal = {
    ...envelope,
    tags: await parseRecords('tags', schemas.tags),
    moodLogs: await parseRecords('moodLogs', schemas.moodLogs),
    entries: await parseRecords('entries', schemas.entries),
    gratitudeNotes: await parseRecords('gratitudeNotes', schemas.gratitudeNotes),
  };
  checkRecordIntegrity(journal);
  return journal;
}
