import type { AppStatus } from '@/services/appState';

import type { Phone } from '../../support/phone';
import type { Scene } from '../scene';

function setAppStatus({ page }: Phone, status: AppStatus) {
  return page.evaluate((nextStatus) => window.services.appState.setStatus(nextStatus), status);
}

async function leaveAndReturn(phone: Phone) {
  await setAppStatus(phone, 'background');
  await setAppStatus(phone, 'active');
}

export const scenes: Scene[] = [
  {
    name: 'lock',
    options: { journal: 'empty' },
    async run(phone, capture) {
      const { page, t, pressControl, enterPasscode } = phone;
      await enterPasscode('000000');
      await capture('1-wrong-passcode');
      for (let attempt = 0; attempt < 4; attempt += 1) await enterPasscode('000000');
      await capture('2-lockout');
      await pressControl(t('lock.forgotPasscode'));
      await capture('3-reset');
      await pressControl(t('lock.reset.keep'));
      await page.evaluate(() => window.services.clock.sleep(3_600_000));
      await enterPasscode('123456');
      await page.getByText(t('lock.failedAttempts.dismiss'), { exact: true }).waitFor();
      await capture('4-failed-attempts');
      await pressControl(t('lock.failedAttempts.dismiss'));
      await capture('5-lock-now');
      await setAppStatus(phone, 'inactive');
      await capture('6-cover');
    },
  },
  {
    name: 'biometrics',
    options: { journal: 'empty' },
    async run(phone, capture) {
      const { page, t, pressControl, enterPasscode, unlock, openTab } = phone;
      await unlock();
      await openTab('Settings');
      await pressControl(t('lock.biometrics.fingerprint'), 'switch');
      await enterPasscode('123456');
      await page
        .getByRole('switch', { name: t('lock.biometrics.fingerprint'), checked: true })
        .waitFor();

      await page.evaluate(() => window.services.clock.sleep(31 * 86_400_000));
      await leaveAndReturn(phone);
      await page.getByText(t('lock.passcodeCheck.title')).waitFor();
      await capture('1-passcode-check-offer');
      await pressControl(t('lock.passcodeCheck.confirm'));
      await capture('2-passcode-check');
      await enterPasscode('123456');

      await pressControl(t('lock.lockNow'));
      await pressControl(t('lock.usePasscode'));
      await pressControl(t('lock.forgotPasscode'));
      await capture('3-forgot-passcode');
      await pressControl(t('common.close'));

      await page.evaluate(() => window.services.biometrics.enrollBiometric());
      await leaveAndReturn(phone);
      await capture('4-enrollment-changed');
      await enterPasscode('123456');
      await page.getByText(t('lock.enrollmentChanged.title')).last().waitFor();
      await capture('5-enrollment-confirmation');
    },
  },
  {
    name: 'disguise',
    options: { journal: 'empty', isPremium: true },
    async run(phone, capture) {
      const { page, t, pressControl, unlock } = phone;
      await unlock();
      await page.evaluate(() => (window.services.appIcons.getActiveIconId = () => 'disguise'));
      await setAppStatus(phone, 'inactive');
      await capture('1-cover');
      await leaveAndReturn(phone);
      await capture('2-lock');
      await pressControl(t('lock.forgotPasscode'));
      await capture('3-reset');
    },
  },
];
