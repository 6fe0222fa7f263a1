import type { Phone } from '../../support/phone';
import type { Scene } from '../scene';

const ERROR_MESSAGES = {
  diskFull: 'database or disk is full',
  corrupt: 'database disk image is malformed',
  other: 'disk I/O error',
};

function failQueries({ page }: Phone, message: string) {
  return page.evaluate((text) => localStorage.setItem('queryErrorMessage', text), message);
}

async function reloadInLanguage({ page, pressControl, t, language }: Phone) {
  await page.reload();
  await pressControl(t(`common.languages.${language}`), 'radio');
}

export const scenes: Scene[] = [
  {
    name: 'load-errors',
    options: { journal: 'empty' },
    async run(phone, capture) {
      const { t, pressControl, unlock, openTab } = phone;
      await unlock();
      await failQueries(phone, ERROR_MESSAGES.diskFull);
      await openTab('Journal');
      await capture('1-journal');
      await pressControl(t('journal.views.calendar'), 'radio');
      await capture('2-calendar');
      await openTab('Insights');
      await capture('3-insights');
      await openTab('Today');
      await pressControl(t('common.moods.4'));
      await capture('4-save');
      await openTab('Settings');
      await pressControl(t('deleted.title'));
      await capture('5-recently-deleted');
    },
  },
  {
    name: 'startup-errors',
    options: { journal: 'empty' },
    async run(phone, capture) {
      await phone.unlock();
      for (const [failure, message] of Object.entries(ERROR_MESSAGES)) {
        await failQueries(phone, message);
        await reloadInLanguage(phone);
        await capture(failure);
      }
      await phone.page.evaluate(() => localStorage.removeItem('secure:encryptionKeys'));
      await reloadInLanguage(phone);
      await capture('missingKey');
    },
  },
];
