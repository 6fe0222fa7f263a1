import type { Phone } from '../../support/phone';
import type { Scene } from '../scene';

const DAMAGE_MESSAGE = 'database disk image is malformed';

/** Fails each query that includes `sqlText`, on each connection that opens from now on. */
function failQueriesWith({ page }: Phone, sqlText: string) {
  return page.evaluate(
    ({ message, text }) => {
      const { databaseFile } = window.services;
      const { open } = databaseFile;
      databaseFile.open = async (keyHex) => {
        const connection = await open(keyHex);
        const { query } = connection;
        connection.query = (statement, parameters) =>
          statement.includes(text)
            ? Promise.reject(new Error(message))
            : query(statement, parameters);
        return connection;
      };
    },
    { message: DAMAGE_MESSAGE, text: sqlText },
  );
}

export const scenes: Scene[] = [
  {
    name: 'damaged',
    options: { journal: 'demo' },
    async run(phone, capture) {
      const { page, t, pressControl, unlock, openTab, enterPasscode } = phone;
      await unlock();
      await failQueriesWith(phone, 'record FROM gratitude_notes');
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
  {
    name: 'damaged-settings',
    options: { journal: 'demo' },
    async run(phone, capture) {
      const { page, t, language, pressControl, unlock } = phone;
      await unlock();
      // A failed launch leaves time to wrap the next connection.
      await page.evaluate(() => localStorage.setItem('queryErrorMessage', 'disk I/O error'));
      await page.reload();
      await pressControl(t(`common.languages.${language}`), 'radio');
      await page.evaluate(() => localStorage.removeItem('queryErrorMessage'));
      await failQueriesWith(phone, 'FROM settings');
      await pressControl(t('common.retry'));
      await page.getByText(t('storage.damagedSettings.title')).waitFor();
      await capture('1-error');

      await pressControl(t('storage.openWithDefaults'));
      await unlock();
      await capture('2-today');
    },
  },
];
