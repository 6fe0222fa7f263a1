import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'reminder-failure',
    options: { journal: 'empty' },
    async run({ page, t, pressControl, unlock, openTab }, capture) {
      await unlock();
      await openTab('Settings');
      await page.evaluate(() => {
        window.services.reminders.schedulerError = new Error('The scheduler failed.');
      });
      await pressControl(t('reminders.title'), 'switch');
      await page.getByRole('button', { name: t('common.retry') }).scrollIntoViewIfNeeded();
      await capture('1-not-scheduled');
      await pressControl(t('reminders.title'), 'switch');
      await page.getByText(t('reminders.failures.cancelReminder')).waitFor();
      await capture('2-not-cancelled');
    },
  },
];
