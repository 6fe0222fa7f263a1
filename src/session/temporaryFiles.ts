import { millisecondsInMinute } from 'date-fns/constants';

import type { Services } from '@/services/services';

/** The app that receives a shared file can read it after the share sheet has closed. */
export const TEMPORARY_FILE_LIFETIME_MINUTES = 10;

type FileServices = Pick<
  Services,
  'clock' | 'exportFiles' | 'images' | 'importFiles' | 'reportError'
>;

/** Deletes exports, import copies and images, which are not encrypted. Resolves to whether all are gone. */
export async function deleteTemporaryFiles(services: FileServices): Promise<boolean> {
  const { exportFiles, images, importFiles, reportError } = services;
  const results = await Promise.allSettled([
    exportFiles.deleteAll(),
    images.deleteAll(),
    importFiles.deleteAll(),
  ]);
  const failures = results.filter((result) => result.status === 'rejected');
  for (const { reason } of failures) reportError(reason, 'deleteTemporaryFiles');
  return failures.length === 0;
}

export type TemporaryFiles = ReturnType<typeof createTemporaryFiles>;

/** Tracks when the temporary files were last used. A launch starts without any. */
export function createTemporaryFiles(services: FileServices) {
  const expiryListeners = new Set<() => void>();
  let runningTaskCount = 0;
  let expiryUptime = Infinity;

  function recordUse(): void {
    const lifetime = TEMPORARY_FILE_LIFETIME_MINUTES * millisecondsInMinute;
    expiryUptime = services.clock.getUptimeMilliseconds() + lifetime;
  }

  return {
    recordUse,

    /** Runs a task that creates or reads temporary files. Their lifetime starts when it settles. */
    async keepDuring<Result>(task: () => Promise<Result>): Promise<Result> {
      runningTaskCount += 1;
      try {
        return await task();
      } finally {
        runningTaskCount -= 1;
        recordUse();
      }
    },

    /** After a failure the files stay expired, so the next call tries again. */
    async deleteIfExpired(): Promise<void> {
      if (runningTaskCount > 0 || services.clock.getUptimeMilliseconds() < expiryUptime) return;
      for (const listener of expiryListeners) listener();
      if (await deleteTemporaryFiles(services)) expiryUptime = Infinity;
    },

    subscribeToExpiry(listener: () => void): () => void {
      expiryListeners.add(listener);
      return () => void expiryListeners.delete(listener);
    },
  };
}
