import { openDemoMoodLog } from '../demoRecords';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'deleted',
    options: { journal: 'demo' },
    isMain: true,
    async run({ page, t, pressControl, unlock, openTab }, capture) {
      await unlock();
      await pressControl(t('onboarding.starterTags.family'));
      await pressControl(t('editor.menu'));
      await pressControl(t('editor.deleteEntry'));
      await pressControl(t('common.delete'));
      await page.getByText(t('deleted.toast.entry')).waitFor();
      await openDemoMoodLog(page);
      await pressControl(t('common.delete'));
      await page.getByText(t('deleted.toast.moodLog')).waitFor({ state: 'visible' });
      await page.getByText(t('deleted.toast.moodLog')).waitFor({ state: 'hidden' });
      await openTab('Settings');
      await pressControl(t('deleted.title'));
      await page.getByText(t('deleted.deleteAll')).waitFor();
      await capture('1-list');
      await pressControl(t('deleted.deleteAll'));
      await capture('2-confirmation');
      await pressControl(t('deleted.purge'));
      await page.getByText(t('deleted.emptyTitle')).waitFor();
      await capture('3-empty');
    },
  },
];
