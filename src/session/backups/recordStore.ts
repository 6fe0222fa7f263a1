import { EMPTY_BACKUP_RECORD, type BackupRecord } from '@/domain/backupRecord';
import { CancelledError } from '@/lib/cancellableProgress';
import { createTaskQueue } from '@/lib/taskQueue';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { createSecrets } from '../secrets';

export type RecordStore = ReturnType<typeof createRecordStore>;

/** The backup record in secure storage. `onChange` receives each value that is read or stored. */
export function createRecordStore(
  secureStorage: KeyValueStorage,
  onChange: (record: BackupRecord) => void,
) {
  const secret = createSecrets(secureStorage).backup;
  const enqueue = createTaskQueue();
  let isClosed = false;

  async function readRecord(): Promise<BackupRecord> {
    if (isClosed) throw new CancelledError();
    return (await secret.read()) ?? EMPTY_BACKUP_RECORD;
  }

  return {
    read: () =>
      enqueue(async () => {
        const record = await readRecord();
        onChange(record);
        return record;
      }),

    update: (getChanges: (record: BackupRecord) => Partial<BackupRecord>) =>
      enqueue(async () => {
        const storedRecord = await readRecord();
        const record = { ...storedRecord, ...getChanges(storedRecord) };
        await secret.write(record);
        onChange(record);
      }),

    /**
     * Later calls reject with a `CancelledError`. That stops a running backup at its next step, so
     * after a reset it neither deletes a file nor leaves its record to the next journal.
     */
    close: () => enqueue(() => Promise.resolve(void (isClosed = true))),
  };
}
