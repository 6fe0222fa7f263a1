import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useJournal } from '@/hooks/JournalContext';
import { useServices } from '@/services/ServicesContext';

import { createExportFile, type ExportRequest, type ExportResult } from './createExportFile';

export type ExportState =
  | { status: 'idle' }
  | { status: 'running'; fraction: number }
  | { status: 'failed'; request: ExportRequest; error: unknown }
  | ExportResult;

interface ExportTask {
  request: ExportRequest;
  signal: AbortSignal;
}

/** Runs one export at a time. `resetExport` and unmounting cancel a running export. */
export function useExport() {
  const services = useServices();
  const { database } = useJournal();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  async function runExport({ request, signal }: ExportTask): Promise<void> {
    function updateState(nextState: ExportState) {
      if (!signal.aborted) setState(nextState);
    }
    const onProgress = (fraction: number) => updateState({ status: 'running', fraction });
    try {
      updateState(await createExportFile(services, database, request, { signal, onProgress }));
    } catch (error) {
      updateState({ status: 'failed', request, error });
    }
  }

  // The scope queues an export behind a cancelled one, whose cleanup would delete the new file.
  const { mutate: enqueueExport } = useMutation({ mutationFn: runExport, scope: { id: 'export' } });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function startExport(request: ExportRequest): void {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    setState({ status: 'running', fraction: 0 });
    enqueueExport({ request, signal: controllerRef.current.signal });
  }

  function resetExport(): void {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, startExport, resetExport };
}
