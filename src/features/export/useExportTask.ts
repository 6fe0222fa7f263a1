import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useJournal } from '@/hooks/JournalContext';
import { useTaskProgress } from '@/hooks/useTaskProgress';
import type { ProgressListener } from '@/lib/batches';
import { CancelledError } from '@/lib/cancellableProgress';

type ExportState<Request, Result> =
  | { status: 'idle' }
  | { status: 'running'; request: Request }
  | { status: 'failed'; request: Request; error: unknown }
  | (Result & { request: Request });

interface ExportTask<Request> {
  request: Request;
  onProgress: ProgressListener;
}

/** Runs `createFile` for one request at a time. `resetExport` and unmounting cancel it. */
export function useExportTask<Request, Result extends { status: string }>(
  createFile: (request: Request, onProgress: ProgressListener) => Promise<Result>,
) {
  const { temporaryFiles } = useJournal();
  const { fraction, startTask, cancelTask } = useTaskProgress();

  // The scope queues an export behind a cancelled one, whose cleanup would delete the new file.
  const mutation = useMutation({
    scope: { id: 'export' },
    async mutationFn({ request, onProgress }: ExportTask<Request>) {
      try {
        const result = await temporaryFiles.keepDuring(() => createFile(request, onProgress));
        return { ...result, request };
      } catch (error) {
        if (error instanceof CancelledError) return null;
        throw error;
      }
    },
  });

  // The screen must not offer a file that has been deleted.
  useEffect(
    () => temporaryFiles.subscribeToExpiry(mutation.reset),
    [temporaryFiles, mutation.reset],
  );

  function getState(): ExportState<Request, Result> {
    if (mutation.isPending) return { status: 'running', request: mutation.variables.request };
    if (mutation.isError) {
      return { status: 'failed', request: mutation.variables.request, error: mutation.error };
    }
    return mutation.data ?? { status: 'idle' };
  }

  function startExport(request: Request): void {
    mutation.mutate({ request, onProgress: startTask() });
  }

  function resetExport(): void {
    cancelTask();
    mutation.reset();
  }

  return { state: getState(), fraction, startExport, resetExport };
}
