import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useJournal } from '@/hooks/JournalContext';
import { useTaskProgress } from '@/hooks/useTaskProgress';
import type { ProgressListener } from '@/lib/batches';
import { CancelledError } from '@/lib/cancellableProgress';
import { useServices } from '@/services/ServicesContext';

import { createExportFile, type ExportRequest, type ExportResult } from './createExportFile';

export type ExportState =
  | { status: 'idle' }
  | { status: 'running'; request: ExportRequest }
  | { status: 'failed'; request: ExportRequest; error: unknown }
  | ExportResult;

interface ExportTask {
  request: ExportRequest;
  onProgress: ProgressListener;
}

/** Runs one export at a time. `resetExport` and unmounting cancel a running export. */
export function useExport() {
  const services = useServices();
  const { database, temporaryFiles } = useJournal();
  const { fraction, startTask, cancelTask } = useTaskProgress();

  // The scope queues an export behind a cancelled one, whose cleanup would delete the new file.
  const mutation = useMutation({
    scope: { id: 'export' },
    async mutationFn({ request, onProgress }: ExportTask): Promise<ExportResult | null> {
      try {
        return await temporaryFiles.keepDuring(() =>
          createExportFile(services, database, request, onProgress),
        );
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

  function getState(): ExportState {
    if (mutation.isPending) return { status: 'running', request: mutation.variables.request };
    if (mutation.isError) {
      return { status: 'failed', request: mutation.variables.request, error: mutation.error };
    }
    return mutation.data ?? { status: 'idle' };
  }

  function startExport(request: ExportRequest): void {
    mutation.mutate({ request, onProgress: startTask() });
  }

  function resetExport(): void {
    cancelTask();
    mutation.reset();
  }

  return { state: getState(), fraction, startExport, resetExport };
}
