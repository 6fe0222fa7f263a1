import { screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { AUTO_LOCK_DELAYS_SECONDS } from '@/domain/settings';

import {
  advanceTime,
  createOnboardedDevice,
  enterPasscode,
  launchApp,
  press,
  restartApp,
  setAppStatus,
} from '../support/app';

const LOCKOUT_SECONDS_BY_ATTEMPT_COUNT = { 5: 30, 6: 60, 7: 120, 8: 240, 9: 480 };

/** An attempt this close to the end of a lockout is skipped, because typing takes fake time too. */
const TOLERANCE_MILLISECONDS = 2_000;

/** The rules of the lock, written without the app's code. `Date.now()` is the fake real time. */
function createModel({ autoLockSeconds, biometricsOn }) {
  let sleptMilliseconds = 0;
  const getTime = () => Date.now() + sleptMilliseconds;

  const model = {
    isLocked: true,
    status: 'active',
    hasPrompted: false,
    recognizesUser: false,
    failedAttemptCount: 0,
    lockoutEndTime: 0,
    backgroundTime: null,
    getRemainingLockout: () => model.lockoutEndTime - getTime(),
    sleep: (milliseconds) => (sleptMilliseconds += milliseconds),
    lock: () => Object.assign(model, { isLocked: true, hasPrompted: false }),
    unlock: () => Object.assign(model, { isLocked: false, failedAttemptCount: 0 }),

    promptOnce() {
      if (!biometricsOn || !model.isLocked || model.hasPrompted || model.status !== 'active')
        return;
      model.hasPrompted = true;
      if (model.recognizesUser && model.getRemainingLockout() <= 0) model.unlock();
    },

    failAttempt() {
      model.failedAttemptCount += 1;
      if (model.failedAttemptCount < 5) return;
      const seconds = LOCKOUT_SECONDS_BY_ATTEMPT_COUNT[model.failedAttemptCount] ?? 900;
      model.lockoutEndTime = getTime() + seconds * 1_000;
    },

    setStatus(status) {
      model.status = status;
      if (status === 'background') model.backgroundTime ??= getTime();
      const isDelayOver =
        model.backgroundTime !== null &&
        getTime() - model.backgroundTime >= autoLockSeconds * 1_000;
      if (isDelayOver && !model.isLocked) model.lock();
      if (status === 'active') model.backgroundTime = null;
      model.promptOnce();
    },
  };
  return model;
}

async function tryPasscode(model, device, passcode) {
  if (model.status !== 'active') await ACTIONS.setStatus(model, device, 'active');
  const remainingLockout = model.getRemainingLockout();
  if (!model.isLocked || Math.abs(remainingLockout) < TOLERANCE_MILLISECONDS) return;

  // The countdown notices the end of a lockout on its next tick.
  await advanceTime(1_000);
  if (remainingLockout <= 0 && passcode === '123456') model.unlock();
  else if (remainingLockout <= 0) model.failAttempt();
  await enterPasscode(passcode);
}

/** An open notice hides Today from the queries. */
async function dismissNotices() {
  while (screen.queryByText(/while you were away|Still remember/)) await press('Close');
}

const ACTIONS = {
  async setStatus(model, device, status) {
    model.setStatus(status);
    await setAppStatus(device, status);
  },
  sleep(model, device, seconds) {
    model.sleep(seconds * 1_000);
    device.clock.sleep(seconds * 1_000);
  },
  setWallClock: (_, device, year) => device.clock.setDateTime(`${year}-02-12T12:00Z`),
  setBiometricResult(model, device, recognizesUser) {
    model.recognizesUser = device.biometrics.recognizesUser = recognizesUser;
  },
  async restart(model, device) {
    Object.assign(model.lock(), { backgroundTime: null }).setStatus('active');
    await restartApp(device);
  },
  enterCorrectPasscode: (model, device) => tryPasscode(model, device, '123456'),
  async enterWrongPasscodes(model, device, attemptCount) {
    for (let attempt = 0; attempt < attemptCount; attempt += 1) {
      await tryPasscode(model, device, '000000');
    }
  },
};

const actionArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc
      .constantFrom('active', 'inactive', 'background')
      .map((status) => ['setStatus', status]),
  },
  { weight: 2, arbitrary: fc.constantFrom(10, 70, 1_000).map((seconds) => ['sleep', seconds]) },
  { weight: 1, arbitrary: fc.constantFrom(2020, 2035).map((year) => ['setWallClock', year]) },
  { weight: 1, arbitrary: fc.boolean().map((result) => ['setBiometricResult', result]) },
  { weight: 1, arbitrary: fc.constant(['restart']) },
  { weight: 3, arbitrary: fc.constant(['enterCorrectPasscode']) },
  { weight: 2, arbitrary: fc.constantFrom(1, 5).map((count) => ['enterWrongPasscodes', count]) },
);

const settingsArbitrary = fc.record({
  autoLockSeconds: fc.constantFrom(...AUTO_LOCK_DELAYS_SECONDS),
  biometricsOn: fc.boolean(),
});

test('after any sequence of events, content is visible exactly when the model is unlocked', async () => {
  await fc.assert(
    fc.asyncProperty(
      settingsArbitrary,
      fc.array(actionArbitrary, { minLength: 25, maxLength: 25 }),
      async (settings, actions) => {
        const device = await createOnboardedDevice({ settings });
        const model = createModel(settings);
        ACTIONS.setBiometricResult(model, device, false);
        model.promptOnce();
        await launchApp(device);

        for (const [name, value] of actions) {
          await ACTIONS[name](model, device, value);
          if (!model.isLocked) await dismissNotices();
          expect(screen.queryByText('How are you right now?') !== null).toBe(!model.isLocked);
        }
        screen.unmount();
      },
    ),
    { seed: 1448, numRuns: 20, endOnFailure: true },
  );
});
