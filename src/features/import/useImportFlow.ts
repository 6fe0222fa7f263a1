import { useCallback, useEffect, useState } from 'react';

import { showSaveErrorToast } from '@/components/overlays/toast';
import type { MergeSummary } from '@/db/merge';
import { indexBacklog } from '@/db/search';
import { useJournal } from '@/hooks/JournalContext';
import { useBackups } from '@/hooks/useBackups';
import { useWrite } from '@/hooks/useDatabaseMutation';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useTaskProgress } from '@/hooks/useTaskProgress';
import type { ProgressListener } from '@/lib/batches';
import { CancelledError } from '@/lib/cancellableProgress';
import { splitProgress } from '@/lib/splitProgress';
import { getCurrentMoment } from '@/services/clock';
import type { PickedFile } from '@/services/importFiles';
import { useServices } from '@/services/ServicesContext';

import {
  DEFAULT_IMPORT_CHOICES,
  importContent,
  previewImport,
  type ImportChoices,
  type ImportPreview,
} from './importContent';
import { hasErrorCause, ImportFileError, type ImportErrorDetails } from './importFileError';
import { readImportFile, skipCorruptPhotos, type ImportContent } from './readImportFile';
import type { OmissionCounts } from './sources/importSource';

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
  | { step: 'copying' | 'reading' | 'merging' }
  | {
      step: 'error';
      details: ImportErrorDetails;
      /** The same import without its corrupt photos, which the user can confirm instead. */
      partialImport?: PreviewState;
    }
  | PreviewState
  | {
      step: 'done';
      summary: MergeSummary;
      hasRestoredPreferences: boolean;
      hasSkippedAppearance: boolean;
      omissionCounts: OmissionCounts;
    };

/** The merge reads photos from the picked file. Everything else is in memory. */
function needsPickedFile(state: ImportState): boolean {
  if (state.step === 'error') return state.partialImport !== undefined;
  return state.step === 'preview' && state.content.photoMembersById.size > 0;
}

export function useImportFlow() {
  const services = useServices();
  const { haptics, importFiles, reminders, reportError } = services;
  const { database, temporaryFiles } = useJournal();
  const write = useWrite();
  const backups = useBackups();
  const [state, setState] = useState<ImportState>({ step: 'start' });
  const { fraction, startTask, cancelTask } = useTaskProgress();

  // The picker's copy is not encrypted. If deleting it fails, it expires like an export.
  const deletePickedFile = useCallback(
    () =>
      importFiles.deleteAll().catch((error: unknown) => reportError(error, 'deleteImportFiles')),
    [importFiles, reportError],
  );

  useEffect(() => () => void deletePickedFile(), [deletePickedFile]);

  // The screen must not offer to import photos from a file that has been deleted.
  useEffect(
    () =>
      temporaryFiles.subscribeToExpiry(() =>
        setState((current) =>
          needsPickedFile(current) ? { step: 'error', details: { cause: 'expired' } } : current,
        ),
      ),
    [temporaryFiles],
  );

  async function showResult(nextState: ImportState): Promise<void> {
    setState(nextState);
    if (!needsPickedFile(nextState)) await deletePickedFile();
  }

  function showError(details: ImportErrorDetails, partialImport?: PreviewState): Promise<void> {
    haptics.play('warning');
    return showResult({ step: 'error', details, partialImport });
  }

  async function readPreview(content: ImportContent, onProgress: ProgressListener) {
    const now = getCurrentMoment(services.clock);
    try {
      return await database.read((sql) => previewImport(sql, content, now, onProgress));
    } catch (error) {
      if (error instanceof CancelledError) throw error;
      reportError(error, 'previewImport');
      throw new ImportFileError({ cause: 'journalUnreadable' });
    }
  }

  async function showPreview(file: PickedFile, onProgress: ProgressListener): Promise<void> {
    await onProgress(0);
    setState({ step: 'reading' });
    const [reportReading, reportPlanning] = splitProgress(onProgress, 0.7);
    const content = await readImportFile(file, services, reportReading);
    const preview = await readPreview(content, reportPlanning);
    const choices = { ...DEFAULT_IMPORT_CHOICES, scoresByLabel: preview.previousScoresByLabel };
    await showResult({ step: 'preview', fileName: file.name, content, preview, choices });
  }

  const chooseFile = useSingleFlight(async () => {
    try {
      // The return from Android's picker is a foreground, which deletes expired temporary files.
      await temporaryFiles.keepDuring(async () => {
        // Before the copy, so that leaving the screen during it cancels the reading.
        const reportProgress = startTask();
        const file = await importFiles.pickFile(() => setState({ step: 'copying' }));
        if (file) await showPreview(file, reportProgress);
      });
    } catch (error) {
      if (error instanceof CancelledError) return showResult({ step: 'start' });
      if (error instanceof ImportFileError) return showError(error.details);
      reportError(error, 'readImportFile');
      await showError({ cause: 'unreadable' });
    }
  });

  const confirmImport = useSingleFlight(async (previewState: PreviewState) => {
    const { content, preview, choices } = previewState;
    const restoredPreferences = choices.restoresPreferences ? preview.preferencePlan.changes : {};
    const reportProgress = startTask();
    setState({ step: 'merging' });
    try {
      await reportProgress(0);
      const summary = await temporaryFiles.keepDuring(() =>
        write((transaction) => importContent(transaction, content, choices, reportProgress)),
      );
      haptics.play('success');
      const hasRestoredPreferences = Object.keys(restoredPreferences).length > 0;
      const hasSkippedAppearance =
        choices.restoresPreferences && preview.preferencePlan.skipsPremiumAppearance;
      const { omissionCounts } = content;
      await showResult({
        step: 'done',
        summary,
        hasRestoredPreferences,
        hasSkippedAppearance,
        omissionCounts,
      });
    } catch (error) {
      if (hasErrorCause(error, 'corruptPhoto')) {
        const partialImport = { ...previewState, content: skipCorruptPhotos(content) };
        return showError({ cause: 'corruptPhoto' }, partialImport);
      }
      if (error instanceof ImportFileError) return showError(error.details);
      if (!(error instanceof CancelledError)) {
        reportError(error, 'importContent');
        showSaveErrorToast(error);
      }
      return setState(previewState);
    }
    void indexBacklog(database, reportError);
    // A new phone has not asked yet, and would drop the restored reminder.
    if (restoredPreferences.reminderTime) await reminders.requestPermission();
    await backups.recordImport();
  });

  function changeChoices(changes: Partial<ImportChoices>) {
    setState((current) =>
      current.step === 'preview'
        ? { ...current, choices: { ...current.choices, ...changes } }
        : current,
    );
  }

  return { state, fraction, chooseFile, changeChoices, confirmImport, cancelImport: cancelTask };
}
