import { useEffect, useState } from 'react';

import { prepareBackup, type PreparedBackup } from '@/db/backup';
import { BackupFileError, checkBackupHead, type BackupFileCause } from '@/domain/backupFile';
import { classifyStorageError } from '@/domain/storageFailure';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useServices } from '@/services/ServicesContext';
import type { KeptBackup } from '@/session/backups/backupState';
import { deleteWorkingFile } from '@/session/backups/workingFiles';
import type { TemporaryFiles } from '@/session/temporaryFiles';

export type OpeningFailure = Exclude<BackupFileCause, 'wrongKey'> | 'diskFull' | 'unreadable';

type OpenerState =
  | { step: 'start' }
  | { step: 'error'; failure: OpeningFailure }
  | { step: 'key'; uri: string; wrongKey: string | null }
  | { step: 'open'; uri: string; backup: PreparedBackup };

export type BackupOpener = ReturnType<typeof useBackupOpener>;

/**
 * The steps from a file to a verified backup. Its working copy lasts until it is replaced or
 * unmounted. `temporaryFiles` is that of the open journal, if there is one.
 */
export function useBackupOpener(temporaryFiles?: TemporaryFiles) {
  const services = useServices();
  const { backupDirectories, backupFiles, cryptography, haptics, reportError } = services;
  const [state, setState] = useState<OpenerState>({ step: 'start' });
  const [isBusy, setIsBusy] = useState(false);
  const workingUri = 'uri' in state ? state.uri : null;

  useEffect(() => {
    if (workingUri) return () => void deleteWorkingFile(services, workingUri);
  }, [services, workingUri]);

  function classifyError(error: unknown): OpeningFailure {
    if (error instanceof BackupFileError && error.code !== 'wrongKey') return error.code;
    reportError(error, 'openBackup');
    return classifyStorageError(error) === 'diskFull' ? 'diskFull' : 'unreadable';
  }

  const runStep = useSingleFlight(async (readNextState: () => Promise<OpenerState>) => {
    setIsBusy(true);
    try {
      setState(await readNextState());
    } catch (error) {
      haptics.play('warning');
      setState({ step: 'error', failure: classifyError(error) });
    }
    setIsBusy(false);
  });

  /** `copyTo` resolves to false when the user cancels. */
  async function copyFile(copyTo: (uri: string) => Promise<boolean>): Promise<OpenerState> {
    const uri = await backupFiles.createUri(cryptography.createUuid());
    try {
      if (!(await copyTo(uri))) return state;
      checkBackupHead(await backupFiles.readHead(uri));
      return { step: 'key', uri, wrongKey: null };
    } catch (error) {
      await deleteWorkingFile(services, uri);
      throw error;
    }
  }

  /** The return from Android's picker is a foreground, which deletes expired temporary files. */
  function copyPickedFile(uri: string): Promise<boolean> {
    const pickFile = () => backupFiles.pickFile(uri);
    return temporaryFiles ? temporaryFiles.keepDuring(pickFile) : pickFile();
  }

  async function copyKeptBackup({ directory, fileId }: KeptBackup, uri: string) {
    const files = await (await backupDirectories.open(directory)).listFiles();
    const file = files.find(({ id }) => id === fileId);
    if (!file) throw new Error('The backup directory no longer has the fileId of the last backup.');
    await file.copyTo(uri);
    return true;
  }

  async function openFile(uri: string, recoveryKey: string): Promise<OpenerState> {
    try {
      return { step: 'open', uri, backup: await prepareBackup(backupFiles, { uri, recoveryKey }) };
    } catch (error) {
      if (!(error instanceof BackupFileError && error.code === 'wrongKey')) throw error;
      haptics.play('warning');
      return { step: 'key', uri, wrongKey: recoveryKey };
    }
  }

  return {
    state,
    isBusy,
    chooseFile: () => runStep(() => copyFile(copyPickedFile)),
    chooseKeptBackup: (keptBackup: KeptBackup) =>
      runStep(() => copyFile((uri) => copyKeptBackup(keptBackup, uri))),
    submitKey: (uri: string, recoveryKey: string) => runStep(() => openFile(uri, recoveryKey)),
    reset: () => setState({ step: 'start' }),
  };
}
