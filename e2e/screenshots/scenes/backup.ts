import {
  chooseFile,
  enterRecoveryKey,
  lockApp,
  readShownKey,
  setUpBackups,
  typeKeyGroups,
} from '../../support/backup';
import { waitForText } from '../../support/phone';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'backup',
    options: { journal: 'demo' },
    isMain: true,
    async run(phone, capture) {
      const { page, t, pressControl, enterPasscode } = phone;
      await phone.unlock();
      await page.getByText(t('backup.offer.title')).evaluate((text) => text.scrollIntoView());
      await capture('offer');
      await pressControl(t('backup.setUp'));
      await capture('introduction');
      await pressControl(t('backup.setUp'));
      await enterPasscode('123456');
      const recoveryKey = await readShownKey(phone);
      await capture('key');
      await pressControl(t('backup.key.saved'));
      await typeKeyGroups(phone, '٤٨٢');
      await pressControl(t('backup.key.check.confirm'));
      await capture('key-check');
      await typeKeyGroups(phone, recoveryKey);
      await pressControl(t('backup.key.check.confirm'));
      await capture('directory');
      await pressControl(t('backup.chooseDirectory'));
      await waitForText(phone, t('backup.status.verified.title'));
      await capture('verified');

      await pressControl(t('backup.key.title'));
      await enterPasscode('123456');
      await pressControl(t('backup.key.replace.action'));
      await capture('key-replace');
      await pressControl(t('common.cancel'));
      await pressControl(t('common.done'));

      await page.evaluate(() => {
        window.services.backupDirectories.writeError = new Error('ENOSPC');
      });
      await pressControl(t('backup.backUpNow'));
      await waitForText(phone, t('backup.status.diskFull.title'));
      await capture('disk-full');
      await page.evaluate(() => {
        window.services.backupDirectories.isRevoked = true;
      });
      await pressControl(t('common.back'));
      await lockApp(phone);
      await phone.unlock();
      const failureCard = page.getByText(t('backup.status.directoryUnavailable.message'));
      await failureCard.evaluate((text) => text.scrollIntoView({ block: 'center' }));
      await capture('today-failure');
    },
  },
  {
    name: 'restore',
    options: { journal: 'demo' },
    isMain: true,
    async run(phone, capture) {
      const { t, fill, pressControl } = phone;
      await phone.unlock();
      const recoveryKey = await setUpBackups(phone);

      await pressControl(t('backup.restore.title'));
      await chooseFile(phone, t('backup.restore.chooseAnother'), Buffer.from('{}'));
      await capture('error');
      await pressControl(t('common.back'));
      await pressControl(t('backup.restore.title'));
      await pressControl(t('backup.restore.useLatest'));
      await enterRecoveryKey(phone, recoveryKey);
      await waitForText(phone, t('backup.restore.opened'));
      await capture('merge');

      await lockApp(phone);
      await pressControl(t('lock.forgotPasscode'));
      await capture('reset');
      await phone.page.getByRole('textbox').fill(t('lock.reset.word'));
      await pressControl(t('lock.reset.confirm'));
      await waitForText(phone, t('backup.restore.start.title'));
      await capture('start');
      await pressControl(t('backup.restore.useLatest'));
      await fill(t('backup.key.title'), recoveryKey.slice(0, 18));
      await capture('key');
      await enterRecoveryKey(phone, '1'.repeat(30));
      await waitForText(phone, t('backup.restore.wrongKey'));
      await capture('wrong-key');
      await enterRecoveryKey(phone, recoveryKey);
      await waitForText(phone, t('backup.restore.opened'));
      await capture('opened');
      await pressControl(t('common.back'));
      await capture('welcome');
    },
  },
];
