import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'tags',
    options: { journal: 'empty' },
    isMain: true,
    async run({ page, t, press, fill, unlock, openTab }, capture) {
      const name = t('onboarding.starterTags.travel');
      await unlock();
      await openTab('Settings');
      await press(t('tags.title'));
      await capture('1-list');
      await press(t('tags.archive', { name }));
      await page.getByRole('button', { name: t('tags.restore', { name }) }).waitFor();
      await page.getByText(t('tags.archiveExplanation')).scrollIntoViewIfNeeded();
      await capture('2-archived');
      await press(t('tags.edit', { name: t('onboarding.starterTags.health') }));
      await fill(t('tags.name'), name);
      await press(t('common.save'));
      await capture('3-duplicate-name');
    },
  },
];
