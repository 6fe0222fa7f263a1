import type { ExportFileWriter } from '@/services/exportFiles';

/** Commits the file after `writeContent` and resolves to its URI. Any failure discards the file. */
export async function writeAtomically(
  writer: ExportFileWriter,
  writeContent: () => Promise<void>,
): Promise<string> {
  try {
    await writeContent();
    return await writer.commit();
  } catch (error) {
    // The first error names the cause. The next export or launch deletes a file that remains.
    await writer.discard().catch(() => undefined);
    throw error;
  }
}
