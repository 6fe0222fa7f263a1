import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'gratitude',
    options: { journal: 'demo' },
    isMain: true,
    async run({ page, t, pressControl, fill, unlock, openTab }, capture) {
      await unlock();
      await page.getByText(t('gratitude.cardTitle')).scrollIntoViewIfNeeded();
      await capture('1-card');
      await pressControl(t('gratitude.cardTitle'));
      await fill(t('gratitude.items.2'), '');
      await capture('2-editor');
      await fill(t('gratitude.items.0'), `${t('gratitude.invitation')} `.repeat(8));
      await capture('3-too-long');
      await pressControl(t('gratitude.previousDay'));
      await capture('4-earlier-day');
      await pressControl(t('common.close'));
      await pressControl(t('common.discard'));
      await openTab('Settings');
      await pressControl(t('settings.faithPrompts'), 'switch');
      await openTab('Today');
      await pressControl(t('gratitude.cardTitle'));
      await pressControl(t('gratitude.previousDay'));
      await page.getByRole('textbox').first().waitFor();
      await capture('5-faith-prompts');
      await pressControl(t('common.close'));
      await page.evaluate(() => {
        window.services.draftStorage.getItem = () => Promise.reject(new Error('Injected failure.'));
      });
      await pressControl(t('gratitude.cardTitle'));
      await page.getByText(t('common.loadErrorTitle')).waitFor();
      await capture('6-load-error');
    },
  },
];
