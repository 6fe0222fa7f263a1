import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'tags',
    options: { journal: 'empty' },
    isMain: true,
    async run({ page, t, pressControl, fill, unlock, openTab }, capture) {
      const name = t('onboarding.starterTags.travel');
      await unlock();
      await openTab('Settings');
      await pressControl(t('tags.title'));
      await capture('1-list');
      await pressControl(t('tags.archive', { name }));
      await page.getByRole('button', { name: t('tags.restore', { name }) }).waitFor();
      await page.getByText(t('tags.archiveExplanation')).scrollIntoViewIfNeeded();
      await capture('2-archived');
      await pressControl(t('tags.edit', { name: t('onboarding.starterTags.health') }));
      await fill(t('tags.name'), name);
      await pressControl(t('common.save'));
      await capture('3-duplicate-name');
      await pressControl(t('tags.merge'));
      await pressControl(t('onboarding.starterTags.exercise'), 'checkbox');
      await capture('4-merge');
    },
  },
];
