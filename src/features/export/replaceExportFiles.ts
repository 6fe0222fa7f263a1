import type { ProgressListener } from '@/lib/batches';
import type { Services } from '@/services/services';

/** Replaces earlier exports with the file of `writeFile`. A failure or cancellation leaves no file. */
export async function replaceExportFiles<Result>(
  { exportFiles, reportError }: Pick<Services, 'exportFiles' | 'reportError'>,
  onProgress: ProgressListener,
  writeFile: () => Promise<Result>,
): Promise<Result> {
  await onProgress(0);
  await exportFiles.deleteAll();
  try {
    const result = await writeFile();
    // PDF rendering cannot be interrupted, so a cancellation takes effect when it ends.
    await onProgress(1);
    return result;
  } catch (error) {
    await exportFiles
      .deleteAll()
      .catch((cleanupError: unknown) => reportError(cleanupError, 'deleteExportFiles'));
    throw error;
  }
}
