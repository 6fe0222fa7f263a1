import type { Phone } from '../../support/phone';
import type { Scene } from '../scene';

const DAMAGE_MESSAGE = 'database disk image is malformed';

/** Makes the gratitude notes unreadable to an export, on each connection that opens from now on. */
function damageGratitudeNotes({ page }: Phone) {
  return page.evaluate((message) => {
    const { databaseFile } = window.services;
    const { open } = databaseFile;
    databaseFile.open = async (keyHex) => {
      const connection = await open(keyHex);
      const { query } = connection;
      connection.query = (statement, parameters) =>
        /record FROM gratitude_notes/.test(statement)
          ? Promise.reject(new Error(message))
          : query(statement, parameters);
      return connection;
    };
  }, DAMAGE_MESSAGE);
}

export const scenes: Scene[] = [
  {
    name: 'damaged',
    options: { journal: 'demo' },
    async run(phone, capture) {
      const { page, t, pressControl, unlock, openTab, enterPasscode } = phone;
      await unlock();
      await damageGratitudeNotes(phone);
      await page.evaluate(
        (message) => localStorage.setItem('queryErrorMessage', message),
        DAMAGE_MESSAGE,
      );
      await openTab('Journal');
      await page.getByText(t('common.damagedTitle')).first().waitFor();
      await capture('1-list');

      await page.evaluate(() => localStorage.removeItem('queryErrorMessage'));
      await openTab('Settings');
      await pressControl(t('exporting.title'));
      await pressControl(t('exporting.start', { format: 'JSON' }));
      await enterPasscode('123456');
      await page.getByText(t('exporting.readyTitle')).waitFor({ timeout: 120_000 });
      await capture('2-export');
    },
  },
];
