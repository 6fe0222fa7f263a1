import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { chooseFile, enterRecoveryKey, lockApp, setUpBackups } from './support/backup';
import { waitForText } from './support/phone';
import { setUpPreview } from './support/testPreview';

const BODY = 'سطر لا أريد أن يضيع';
const NEW_PASSCODE = '654321';

const { openPhone } = setUpPreview();

async function writeAndBackUp() {
  const phone = await openPhone({ journal: 'empty' });
  await phone.unlock();
  await phone.pressControl(phone.t('common.write'));
  await phone.fill('نص التدوينة', BODY);
  await phone.pressControl(phone.t('common.save'));
  await phone.page.getByRole('tablist').waitFor();
  return { phone, recoveryKey: await setUpBackups(phone) };
}

async function sendCopyFromOldPhone() {
  const { phone, recoveryKey } = await writeAndBackUp();
  const download = phone.page.waitForEvent('download');
  await phone.pressControl(phone.t('backup.sendCopy'));
  const bytes = await readFile(await (await download).path());
  await phone.close();
  return { bytes, recoveryKey };
}

async function finishRestore(phone, recoveryKey) {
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
  const { phone, recoveryKey } = await writeAndBackUp();
  const { page, t, pressControl } = phone;

  await lockApp(phone);
  await pressControl(t('lock.forgotPasscode'));
  await waitForText(phone, t('backup.reset.exists.title'));
  await page.getByRole('textbox').fill(t('lock.reset.word'));
  await pressControl(t('lock.reset.confirm'));
  await pressControl(t('backup.restore.useLatest'));
  await finishRestore(phone, recoveryKey);

  await page.reload();
  await phone.enterPasscode(NEW_PASSCODE);
  await waitForText(phone, BODY);
  await phone.openTab('Settings');
  await pressControl(t('backup.title'));
  await waitForText(phone, t('backup.status.verified.title'));
});

test('a copy that was sent off the phone restores on a new one', async () => {
  const { bytes, recoveryKey } = await sendCopyFromOldPhone();

  const phone = await openPhone();
  await phone.pressControl(phone.t('backup.restore.title'));
  await chooseFile(phone, phone.t('backup.restore.chooseFile'), bytes);
  await finishRestore(phone, recoveryKey);

  await waitForText(phone, phone.t('backup.directoryOffer.title'));
});

test('a backup that is restored in Settings merges into another journal', async () => {
  const { bytes, recoveryKey } = await sendCopyFromOldPhone();
  const phone = await openPhone({ journal: 'empty' });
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
