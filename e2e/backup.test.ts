import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, afterEach, before, test } from 'node:test';

import { chooseFile, enterRecoveryKey, lockApp, setUpBackups, waitForText } from './support/backup';
import { launchBrowser } from './support/browser';
import { openPhone } from './support/phone';
import { startPreviewServer } from './support/server';

const BODY = 'سطر لا أريد أن يضيع';
const NEW_PASSCODE = '654321';

let browser;
let server;
let phone;

before(async () => {
  browser = await launchBrowser();
  server = await startPreviewServer();
});

after(async () => {
  await browser?.close();
  server?.stop();
});

afterEach(async () => {
  await phone.close();
  assert.deepEqual(phone.pageErrors, [], 'The app threw an uncaught error.');
});

/** Resolves to the recovery key. */
async function writeAndBackUp() {
  phone = await openPhone(browser, server.url, { journal: 'empty' });
  await phone.unlock();
  await phone.pressControl(phone.t('common.write'));
  await phone.fill('نص التدوينة', BODY);
  await phone.pressControl(phone.t('common.save'));
  await phone.page.getByRole('tablist').waitFor();
  return setUpBackups(phone);
}

/** Resolves to the bytes of the shared file. */
async function sendCopy() {
  const download = phone.page.waitForEvent('download');
  await phone.pressControl(phone.t('backup.sendCopy'));
  return readFile(await (await download).path());
}

async function finishRestore(recoveryKey) {
  const { t, pressControl, enterPasscode } = phone;
  await enterRecoveryKey(phone, recoveryKey);
  await pressControl(t('common.continue'));
  await enterPasscode(NEW_PASSCODE);
  await enterPasscode(NEW_PASSCODE);
  await pressControl(t('onboarding.notNow'));
  await pressControl(t('onboarding.finish'));
  await waitForText(phone, BODY);
}

test('a forgotten passcode leads through the reset and the backup to a new passcode', async () => {
  const recoveryKey = await writeAndBackUp();
  const { page, t, pressControl } = phone;

  await lockApp(phone);
  await pressControl(t('lock.forgotPasscode'));
  await waitForText(phone, t('backup.reset.exists.title'));
  await page.getByRole('textbox').fill(t('lock.reset.word'));
  await pressControl(t('lock.reset.confirm'));
  await pressControl(t('backup.restore.useLatest'));
  await finishRestore(recoveryKey);

  await page.reload();
  await phone.enterPasscode(NEW_PASSCODE);
  await waitForText(phone, BODY);
  await phone.openTab('Settings');
  await pressControl(t('backup.title'));
  await waitForText(phone, t('backup.status.verified.title'));
});

test('a copy that was sent off the phone restores on a new one', async () => {
  const recoveryKey = await writeAndBackUp();
  const bytes = await sendCopy();
  await phone.close();

  phone = await openPhone(browser, server.url);
  await phone.pressControl(phone.t('backup.restore.title'));
  await chooseFile(phone, phone.t('backup.restore.chooseFile'), bytes);
  await finishRestore(recoveryKey);

  await waitForText(phone, phone.t('backup.directoryOffer.title'));
});

test('a backup that is restored in Settings merges into another journal', async () => {
  const recoveryKey = await writeAndBackUp();
  const bytes = await sendCopy();
  await phone.close();
  phone = await openPhone(browser, server.url, { journal: 'empty' });
  const { page, t, pressControl } = phone;
  await phone.unlock();

  await phone.openTab('Settings');
  await pressControl(t('backup.title'));
  await pressControl(t('backup.restore.title'));
  await chooseFile(phone, t('backup.restore.chooseFile'), bytes);
  await enterRecoveryKey(phone, recoveryKey);
  await waitForText(phone, t('backup.restore.opened'));
  await pressControl(t('backup.restore.confirm'));
  await phone.enterPasscode('123456');
  await pressControl(t('importing.done.openJournal'));

  await page.getByRole('tablist').waitFor();
  await waitForText(phone, BODY);
});
