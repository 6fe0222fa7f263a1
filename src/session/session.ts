import { millisecondsInSecond } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Language, type Settings } from '@/domain/settings';
import type { AppStatus } from '@/services/appState';
import type { BiometricPrompt } from '@/services/biometrics';
import type { Services } from '@/services/services';

import { createBackupManager } from './backups/backupManager';
import { getLatestBackup, type KeptBackup } from './backups/backupState';
import { createBiometricGuard } from './biometricGuard';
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
import { createUnlockNotices } from './unlockNotices';

export type SessionState =
  | { status: 'loading'; migrationFraction?: number }
  | { status: 'onboarding'; keptBackup: KeptBackup | null }
  | { status: 'storageError'; failure: StartupFailure | 'resetFailed' }
  | { status: 'locked' | 'unlocked'; journal: JournalStorage; isLockedByUser?: boolean };

type LockSettings = Pick<Settings, 'autoLockSeconds' | 'biometricsOn'>;

export type Session = ReturnType<typeof createSession>;

/** The state machine from launch to an unlocked journal. */
export function createSession(services: Services) {
  const { appIcons, appState, backupFiles, clock, databaseFile, reportError } = services;
  const store = createStore<SessionState>(() => ({ status: 'loading' }));
  const passcodeGuard = createPasscodeGuard(services);
  const biometricGuard = createBiometricGuard(services, passcodeGuard);
  const notices = createUnlockNotices(clock);
  /** The language of the screens that are shown while the database, which stores it, is closed. */
  const languageStore = createStore<Language>(() => DEFAULT_SETTINGS.language);

  let backups = createBackupManager(services);
  let lockSettings: LockSettings = DEFAULT_SETTINGS;
  /** The last backup of an erased journal. It outlives each failed attempt, until onboarding ends. */
  let keptBackup: KeptBackup | null = null;
  let backgroundCount = 0;
  let backgroundUptimeMilliseconds: number | null = null;

  function setState(state: SessionState): void {
    store.setState(state, true);
  }

  function lockJournal(isLockedByUser: boolean): void {
    const state = store.getState();
    if (state.status !== 'unlocked') return;
    setState({ status: 'locked', journal: state.journal, isLockedByUser });
  }

  async function startSession(fallbackSettings?: Settings): Promise<void> {
    setState({ status: 'loading' });
    try {
      await deleteTemporaryFiles(services);
      await backupFiles
        .deleteAll()
        .catch((error: unknown) => reportError(error, 'deleteBackupCopy'));
      const journal = await openJournal(services, {
        fallbackSettings,
        onProgress: (migrationFraction) => setState({ status: 'loading', migrationFraction }),
      });
      if (!journal) await eraseRemainingData(services);
      setState(journal ? { status: 'locked', journal } : { status: 'onboarding', keptBackup });
    } catch (error) {
      reportError(error, 'openJournal');
      setState({ status: 'storageError', failure: classifyStartupError(error) });
    }
  }

  /** The defaults are the strictest lock settings. The launcher's icon keeps a disguise. */
  function startWithDefaultSettings(): Promise<void> {
    const language = languageStore.getState();
    return startSession({ ...DEFAULT_SETTINGS, language, iconId: appIcons.getActiveIconId() });
  }

  /** Leaving the app after `initialBackgroundCount` was read overrides a successful authentication. */
  function hasLeftApp(initialBackgroundCount: number): boolean {
    return backgroundCount !== initialBackgroundCount || appState.getStatus() === 'background';
  }

  async function reviewBiometrics(hasEnteredPasscode: boolean): Promise<void> {
    notices.dismissOffers();
    if (!lockSettings.biometricsOn) return;
    await biometricGuard.recordMissingEnrollment(hasEnteredPasscode);
    if (hasEnteredPasscode && (await biometricGuard.checkEnrollment()) === 'changed') {
      notices.addNotice({ type: 'enrollmentChanged' });
    } else if (await passcodeGuard.isPasscodeCheckDue()) {
      notices.addNotice({ type: 'passcodeCheck' });
    }
  }

  async function unlockAfter(
    method: 'passcode' | 'biometrics',
    authenticate: () => Promise<boolean>,
  ): Promise<boolean> {
    const initialBackgroundCount = backgroundCount;
    const { record } = await passcodeGuard.readLockout();
    if (!(await authenticate())) {
      if (method === 'passcode') notices.recordForegroundAttempt();
      return false;
    }

    notices.addFailedAttempts(record);
    notices.clearForegroundAttempts();
    await reviewBiometrics(method === 'passcode').catch((error: unknown) =>
      reportError(error, 'reviewBiometrics'),
    );
    const state = store.getState();
    if (state.status === 'locked' && !hasLeftApp(initialBackgroundCount)) {
      setState({ status: 'unlocked', journal: state.journal });
    }
    return true;
  }

  async function completeOnboarding(setup: JournalSetup): Promise<void> {
    const initialBackgroundCount = backgroundCount;
    const journal = await createJournal(services, passcodeGuard, setup);
    keptBackup = null;
    setState({ status: hasLeftApp(initialBackgroundCount) ? 'locked' : 'unlocked', journal });
  }

  /** The delay runs from `background` only: the Face ID prompt makes the app `inactive`. */
  function handleAppStatus(appStatus: AppStatus): void {
    const uptimeMilliseconds = clock.getUptimeMilliseconds();
    if (appStatus === 'background') {
      backgroundCount += 1;
      notices.clearForegroundAttempts();
      backgroundUptimeMilliseconds ??= uptimeMilliseconds;
    }
    if (backgroundUptimeMilliseconds === null) return;

    const elapsedMilliseconds = uptimeMilliseconds - backgroundUptimeMilliseconds;
    if (elapsedMilliseconds >= lockSettings.autoLockSeconds * millisecondsInSecond)
      lockJournal(false);
    if (appStatus === 'active') backgroundUptimeMilliseconds = null;
  }

  async function closeJournal(): Promise<void> {
    const state = store.getState();
    setState({ status: 'loading' });
    const closingBackups = backups;
    backups = createBackupManager(services);
    await closingBackups.close();
    if ('journal' in state) await state.journal.database.close();
  }

  /** Deleting the database is the commit point. `startSession` then erases everything else. */
  async function eraseAllData(): Promise<void> {
    keptBackup ??= getLatestBackup(backups.store.getState());
    try {
      await closeJournal();
      await databaseFile.delete();
    } catch (error) {
      reportError(error, 'eraseJournal');
      setState({ status: 'storageError', failure: 'resetFailed' });
      return;
    }
    notices.store.setState([], true);
    await startSession();
  }

  return {
    store,
    languageStore,
    passcodeGuard,
    biometricGuard,
    notices,
    startSession,
    startWithDefaultSettings,
    completeOnboarding,
    handleAppStatus,
    closeJournal,
    eraseAllData,
    getBackups: () => backups,
    lockNow: () => lockJournal(true),
    unlockWithPasscode: (passcode: string) =>
      unlockAfter('passcode', () => passcodeGuard.verifyPasscode(passcode)),
    unlockWithBiometrics: (prompt: BiometricPrompt) =>
      unlockAfter('biometrics', () => biometricGuard.verifyBiometrics(prompt)),
    setLanguage: (language: Language) => languageStore.setState(language, true),
    applySettings(settings: Settings): void {
      lockSettings = settings;
      languageStore.setState(settings.language, true);
    },
  };
}
