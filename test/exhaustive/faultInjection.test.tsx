import { screen } from '@testing-library/react-native';

import { dismissToasts } from '@/components/overlays/toast';

import {
  advanceTime,
  createOnboardedDevice,
  enterPasscode,
  launchApp,
  openTab,
  press,
  restartApp,
  typeText,
} from '../support/app';
import { createDevice, readDatabase } from '../support/device';
import { addEntry } from '../support/records';
import { takeReportedOperations } from '../support/reportedErrors';
import { interceptStorageCalls, openInterceptedApp } from '../support/storageCalls';

const isShown = (text) => screen.queryAllByText(text).length > 0;

/**
 * Runs `perform` once per storage call that it makes, failing only that call. `verify` then checks
 * the screen, and what a restart finds.
 */
async function failEachStorageCall({ prepare, perform, verify }) {
  for (let failingIndex = 0; ; failingIndex += 1) {
    const { device, storageCalls } = await prepare();
    let callCount = 0;
    storageCalls.setInterceptor(() => {
      callCount += 1;
      if (callCount === failingIndex + 1) throw new Error('Injected failure.');
    });

    await perform();
    storageCalls.clearInterceptor();
    await verify(device);
    screen.unmount();
    dismissToasts();
    takeReportedOperations();

    if (callCount <= failingIndex) return expect(failingIndex).toBeGreaterThan(0);
  }
}

function countLiveRecords(device) {
  return readDatabase(device, (sql) =>
    sql.query(
      `SELECT (SELECT count(*) FROM entries WHERE deleted_at IS NULL) AS entryCount,
         (SELECT count(*) FROM mood_logs WHERE deleted_at IS NULL) AS moodLogCount`,
    ),
  );
}

async function restartLocked(device) {
  await restartApp(device);
  expect(screen.queryByRole('tab')).toBeNull();
}

test('a save commits whole, or shows an error and keeps the text', () =>
  failEachStorageCall({
    async prepare() {
      const app = await openInterceptedApp();
      await press('Write');
      await typeText('Entry text', 'Typed text');
      await press('Good', 'radio');
      await advanceTime(5_000);
      return app;
    },
    perform: () => press('Save'),
    async verify(device) {
      const hasFailed = isShown(/That wasn’t saved/);
      expect(screen.queryByDisplayValue('Typed text') !== null).toBe(hasFailed);

      await restartLocked(device);
      await enterPasscode();

      const expectedCount = hasFailed ? 0 : 1;
      expect(await countLiveRecords(device)).toEqual([
        { entryCount: expectedCount, moodLogCount: expectedCount },
      ]);
      expect(isShown('Typed text')).toBe(true);
    },
  }));

test('a delete removes the entry with its mood, or shows an error and keeps both', () =>
  failEachStorageCall({
    async prepare() {
      const app = await openInterceptedApp({
        seed: (transaction) => addEntry(transaction, { moodScore: 4 }),
      });
      await press(/Entry body/);
      await press('Entry options');
      await press('Delete entry');
      return app;
    },
    perform: () => press('Delete'),
    async verify(device) {
      const expectedCount = isShown(/That wasn’t saved/) ? 1 : 0;

      await restartLocked(device);

      expect(await countLiveRecords(device)).toEqual([
        { entryCount: expectedCount, moodLogCount: expectedCount },
      ]);
    },
  }));

test('onboarding ends in a locked journal, or shows an error and starts again', () =>
  failEachStorageCall({
    async prepare() {
      const device = createDevice();
      device.biometrics.enrolledType = null;
      const storageCalls = interceptStorageCalls(device);
      await launchApp(device);
      await press('لنبدأ');
      await enterPasscode('123456', 'ar');
      await enterPasscode('123456', 'ar');
      return { device, storageCalls };
    },
    perform: () => press('فتح يومياتي'),
    async verify(device) {
      const hasFailed = isShown(/تعذّر الحفظ/);

      await restartLocked(device);
      if (!hasFailed) await enterPasscode('123456', 'ar');

      expect(isShown(hasFailed ? 'لنبدأ' : 'كيف حالك الآن؟')).toBe(true);
    },
  }));

test('after a passcode change, the passcode that the screen reported unlocks', () =>
  failEachStorageCall({
    async prepare() {
      const app = await openInterceptedApp();
      await openTab('Settings');
      await press('Change passcode');
      return app;
    },
    async perform() {
      await enterPasscode('123456');
      if (isShown(/couldn’t be checked/)) return;
      await enterPasscode('246810');
      await enterPasscode('246810');
    },
    async verify(device) {
      const hasFailed = isShown(/couldn’t be checked|The old one still works/);

      await restartLocked(device);
      await enterPasscode(hasFailed ? '123456' : '246810');

      expect(isShown('How are you right now?')).toBe(true);
    },
  }));

test('a reset erases everything, or shows an error and leaves the journal locked and whole', () =>
  failEachStorageCall({
    async prepare() {
      const device = await createOnboardedDevice({ seed: addEntry });
      const storageCalls = interceptStorageCalls(device);
      await launchApp(device);
      await press('Forgot your passcode?');
      await typeText(/to confirm/, 'erase');
      return { device, storageCalls };
    },
    perform: () => press('Erase everything'),
    async verify(device) {
      const hasFailed = isShown('Erasing didn’t finish');

      await restartLocked(device);
      if (hasFailed) await enterPasscode();

      expect(isShown(hasFailed ? 'Entry body' : 'لنبدأ')).toBe(true);
      expect(device.secureStorage.items.size > 0).toBe(hasFailed);
    },
  }));
