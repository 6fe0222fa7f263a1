import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'deleted',
    options: { journal: 'demo' },
    isMain: true,
    async run({ page, t, press, unlock, openTab }, capture) {
      await unlock();
      await press(t('onboarding.starterTags.family'));
      await press(t('editor.deleteEntry'));
      await press(t('common.delete'));
      await page.getByText(t('deleted.toast.entry')).waitFor();
      await press(t('onboarding.starterTags.work'));
      await press(t('common.delete'));
      await page.getByText(t('deleted.toast.moodLog')).waitFor({ state: 'visible' });
      await page.getByText(t('deleted.toast.moodLog')).waitFor({ state: 'hidden' });
      await openTab('Settings');
      await press(t('deleted.title'));
      await page.getByText(t('deleted.deleteAll')).waitFor();
      await capture('1-list');
      await press(t('deleted.deleteAll'));
      await capture('2-confirmation');
      await press(t('deleted.purge'));
      await page.getByText(t('deleted.emptyTitle')).waitFor();
      await capture('3-empty');
    },
  },
];
