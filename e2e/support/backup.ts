import { waitForText, type Phone } from './phone';

export async function readShownKey({ page }: Phone): Promise<string> {
  const groups = page.getByText(/^\d{5}$/);
  await groups.first().waitFor();
  return (await groups.allTextContents()).join('');
}

export async function typeKeyGroups({ t, fill }: Phone, recoveryKey: string): Promise<void> {
  await fill(t('backup.key.group', { number: 1 }), recoveryKey.slice(0, 5));
  await fill(t('backup.key.group', { number: 6 }), recoveryKey.slice(-5));
}

/** Starts on an unlocked tab, ends on the Backup screen, and resolves to the recovery key. */
export async function setUpBackups(phone: Phone): Promise<string> {
  const { t, pressControl } = phone;
  await phone.openTab('Settings');
  await pressControl(t('backup.title'));
  await pressControl(t('backup.setUp'));
  await phone.enterPasscode('123456');
  const recoveryKey = await readShownKey(phone);
  await pressControl(t('backup.key.saved'));
  await typeKeyGroups(phone, recoveryKey);
  await pressControl(t('backup.key.check.confirm'));
  await pressControl(t('backup.chooseDirectory'));
  await waitForText(phone, t('backup.status.verified.title'));
  return recoveryKey;
}

export async function enterRecoveryKey(phone: Phone, text: string): Promise<void> {
  await phone.fill(phone.t('backup.key.title'), text);
  await phone.pressControl(phone.t('backup.restore.open'));
}

export async function chooseFile(phone: Phone, buttonName: string, buffer: Buffer): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressControl(buttonName);
  await (
    await fileChooser
  ).setFiles({ name: 'a.bin', mimeType: 'application/octet-stream', buffer });
}

/** Leaves the app and returns to its lock screen. */
export async function lockApp({ page }: Phone): Promise<void> {
  await page.evaluate(() => window.services.appState.setStatus('background'));
  await page.evaluate(() => window.services.appState.setStatus('active'));
}
