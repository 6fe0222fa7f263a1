import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'about',
    options: { journal: 'empty' },
    isMain: true,
    async run({ page, t, pressControl, unlock, openTab }, capture) {
      await unlock();
      await openTab('Settings');
      await pressControl(t('about.title'));
      await capture('1-promise');
      await page.getByText(t('about.packages')).scrollIntoViewIfNeeded();
      await capture('2-licenses');
      await pressControl(t('about.categories.fonts'));
      await capture('3-font-license');
    },
  },
  {
    name: 'error-log',
    options: { journal: 'empty' },
    async run({ page, t, pressControl, unlock, openTab }, capture) {
      await unlock();
      await page.evaluate(() => {
        window.services.reportError(new Error('Error code 13'), 'mutation');
        window.services.reportError(new TypeError(), 'writeWidgetSnapshots');
      });
      await openTab('Settings');
      await pressControl(t('about.title'));
      await pressControl(t('errorLog.title'));
      await capture('1-list');
    },
  },
  {
    name: 'privacy-policy',
    options: { journal: 'empty' },
    async run({ page, t, pressControl, unlock, openTab }, capture) {
      await unlock();
      await openTab('Settings');
      await pressControl(t('about.title'));
      await pressControl(t('privacyPolicy.title'));
      await capture('1-start');
      await page.getByText(t('privacyPolicy.sections.changes.text')).scrollIntoViewIfNeeded();
      await capture('2-end');
    },
  },
  {
    name: 'package-licenses',
    options: { journal: 'empty' },
    async run({ page, t, pressControl, unlock, openTab }, capture) {
      await unlock();
      await openTab('Settings');
      await pressControl(t('about.title'));
      await pressControl(t('about.packages'));
      await capture('1-list');
      await page.getByRole('button', { name: /^@bacons/ }).click();
      await capture('2-expanded');
    },
  },
];
