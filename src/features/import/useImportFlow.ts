import { useEffect, useRef, useState } from 'react';

import { showSaveErrorToast } from '@/components/overlays/toast';
import type { MergeSummary } from '@/db/merge';
import { useJournal } from '@/hooks/JournalContext';
import { useWrite } from '@/hooks/useDatabaseMutation';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import type { ProgressListener } from '@/lib/batches';
import { yieldToEventLoop } from '@/lib/yieldToEventLoop';
import { useServices } from '@/services/ServicesContext';

import {
  importContent,
  previewImport,
  type ImportChoices,
  type ImportPreview,
} from './importContent';
import { readImportFile, type ImportContent } from './readImportFile';
import { RefusalError, type Refusal } from './refusal';

export interface PreviewState {
  step: 'preview';
  fileName: string;
  content: ImportContent;
  preview: ImportPreview;
  /** Kept here, so that a failed or cancelled merge returns to the same choices. */
  choices: ImportChoices;
}

export type ImportState =
  | { step: 'start' }
  | { step: 'reading' | 'merging'; fraction: number }
  | { step: 'refused'; refusal: Refusal }
  | PreviewState
  | { step: 'done'; summary: MergeSummary; hasRestoredPreferences: boolean };

const DEFAULT_CHOICES: ImportChoices = { restoresPreferences: true, scoresByLabel: new Map() };

class ImportCancelledError extends Error {}

export function useImportFlow() {
  const services = useServices();
  const { haptics, importFiles, reminders } = services;
  const { database } = useJournal();
  const write = useWrite();
  const [state, setState] = useState<ImportState>({ step: 'start' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Returns a listener that shows progress, and rejects after `cancelImport`. */
  function createProgressListener(step: 'reading' | 'merging'): ProgressListener {
    const controller = new AbortController();
    controllerRef.current = controller;
    return async (fraction) => {
      setState({ step, fraction });
      // Validation is synchronous, so only a timer lets the screen render between batches.
      await yieldToEventLoop();
      if (controller.signal.aborted) throw new ImportCancelledError();
    };
  }

  async function readPickedFile(): Promise<void> {
    const file = await importFiles.pickFile();
    if (!file) return;
    const reportProgress = createProgressListener('reading');
    await reportProgress(0);
    const content = await readImportFile(file, services, reportProgress);
    const preview = await database.read((sql) => previewImport(sql, content));
    setState({ step: 'preview', fileName: file.name, content, preview, choices: DEFAULT_CHOICES });
  }

  const chooseFile = useSingleFlight(async () => {
    try {
      await readPickedFile();
    } catch (error) {
      if (error instanceof ImportCancelledError) return setState({ step: 'start' });
      haptics.play('warning');
      const refusal: Refusal =
        error instanceof RefusalError ? error.refusal : { cause: 'unreadable' };
      setState({ step: 'refused', refusal });
    } finally {
      // The picker's copy is not encrypted. The next launch deletes it if this fails.
      await importFiles.deleteAll();
    }
  });

  const confirmImport = useSingleFlight(async (previewState: PreviewState) => {
    const { content, preview, choices } = previewState;
    const restoredPreferences = choices.restoresPreferences ? preview.preferenceChanges : {};
    const reportProgress = createProgressListener('merging');
    try {
      await reportProgress(0);
      const summary = await write((transaction) =>
        importContent(transaction, content, choices, reportProgress),
      );
      haptics.play('success');
      const hasRestoredPreferences = Object.keys(restoredPreferences).length > 0;
      setState({ step: 'done', summary, hasRestoredPreferences });
    } catch (error) {
      if (!(error instanceof ImportCancelledError)) showSaveErrorToast(error);
      return setState(previewState);
    }
    // A new phone has not asked yet, and would drop the restored reminder.
    if (restoredPreferences.reminderTime) await reminders.requestPermission();
  });

  function changeChoices(changes: Partial<ImportChoices>) {
    setState((current) =>
      current.step === 'preview'
        ? { ...current, choices: { ...current.choices, ...changes } }
        : current,
    );
  }

  const cancelImport = () => controllerRef.current?.abort();
  return { state, chooseFile, changeChoices, confirmImport, cancelImport };
}
