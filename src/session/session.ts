import { millisecondsInSecond } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';

import type { AppStatus } from '@/services/appState';
import type { BiometricPrompt } from '@/services/biometrics';
import type { Services } from '@/services/services';

import {
  classifyStartupError,
  createJournal,
  eraseRemainingData,
  openJournal,
  type JournalSetup,
  type JournalStorage,
  type StartupFailure,
} from './journalStorage';
import { createPasscodeGuard } from './passcodeGuard';
import { deleteTemporaryFiles } from './temporaryFiles';

export type SessionState =
  | { status: 'loading' }
  | { status: 'onboarding' }
  | { status: 'storageError'; failure: StartupFailure | 'resetFailed' }
  | { status: 'locked' | 'unlocked'; journal: JournalStorage };

export type Session = ReturnType<typeof createSession>;

/** The state machine from launch to an unlocked journal. */
export function createSession(services: Services) {
  const { appState, biometrics, clock, databaseFile } = services;
  const store = createStore<SessionState>(() => ({ status: 'loading' }));
  const passcodeGuard = createPasscodeGuard(services);

  let autoLockSeconds = 0;
  let backgroundCount = 0;
  let backgroundUptimeMilliseconds: number | null = null;

  function setState(state: SessionState): void {
    store.setState(state, true);
  }

  function setLockStatus(status: 'locked' | 'unlocked'): void {
    const state = store.getState();
    if ('journal' in state) setState({ status, journal: state.journal });
  }

  async function startSession(): Promise<void> {
    setState({ status: 'loading' });
    try {
      await deleteTemporaryFiles(services);
      const journal = await openJournal(services);
      if (!journal) await eraseRemainingData(services);
      setState(journal ? { status: 'locked', journal } : { status: 'onboarding' });
    } catch (error) {
      setState({ status: 'storageError', failure: classifyStartupError(error) });
    }
  }

  /** Leaving the app after `initialBackgroundCount` was read overrides a successful authentication. */
  function hasLeftApp(initialBackgroundCount: number): boolean {
    return backgroundCount !== initialBackgroundCount || appState.getStatus() === 'background';
  }

  async function unlockAfter(authenticate: () => Promise<boolean>): Promise<boolean> {
    const initialBackgroundCount = backgroundCount;
    const isAuthenticated = await authenticate();
    if (isAuthenticated && !hasLeftApp(initialBackgroundCount)) setLockStatus('unlocked');
    return isAuthenticated;
  }

  async function authenticateWithBiometrics(prompt: BiometricPrompt): Promise<boolean> {
    if ((await passcodeGuard.getRemainingLockoutSeconds()) > 0) return false;
    const isAuthenticated = await biometrics.authenticate(prompt);
    if (isAuthenticated) await passcodeGuard.clearFailedAttempts();
    return isAuthenticated;
  }

  async function completeOnboarding(setup: JournalSetup): Promise<void> {
    const initialBackgroundCount = backgroundCount;
    const journal = await createJournal(services, passcodeGuard, setup);
    setState({ status: hasLeftApp(initialBackgroundCount) ? 'locked' : 'unlocked', journal });
  }

  /** The delay runs from `background` only: the Face ID prompt makes the app `inactive`. */
  function handleAppStatus(appStatus: AppStatus): void {
    const uptimeMilliseconds = clock.getUptimeMilliseconds();
    if (appStatus === 'background') {
      backgroundCount += 1;
      backgroundUptimeMilliseconds ??= uptimeMilliseconds;
    }
    if (backgroundUptimeMilliseconds === null) return;

    const elapsedMilliseconds = uptimeMilliseconds - backgroundUptimeMilliseconds;
    if (elapsedMilliseconds >= autoLockSeconds * millisecondsInSecond) setLockStatus('locked');
    if (appStatus === 'active') backgroundUptimeMilliseconds = null;
  }

  async function closeJournal(): Promise<void> {
    const state = store.getState();
    setState({ status: 'loading' });
    if ('journal' in state) await state.journal.database.close();
  }

  /** Deleting the database is the commit point. `startSession` then erases everything else. */
  async function eraseAllData(): Promise<void> {
    try {
      await closeJournal();
      await databaseFile.delete();
    } catch {
      setState({ status: 'storageError', failure: 'resetFailed' });
      return;
    }
    await startSession();
  }

  return {
    store,
    passcodeGuard,
    startSession,
    completeOnboarding,
    handleAppStatus,
    closeJournal,
    eraseAllData,
    unlockWithPasscode: (passcode: string) =>
      unlockAfter(() => passcodeGuard.verifyPasscode(passcode)),
    unlockWithBiometrics: (prompt: BiometricPrompt) =>
      unlockAfter(() => authenticateWithBiometrics(prompt)),
    setAutoLockSeconds(seconds: number): void {
      autoLockSeconds = seconds;
    },
  };
}
