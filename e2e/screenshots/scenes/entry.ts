import type { Scene } from '../scene';

const MIXED_BODY = [
  'اجتمعنا كلنا لأول مرة منذ الصيف، وامتلأ البيت برائحة الشوربة والخبز الساخن.',
  'OK اليوم كان جميلًا.',
  'We walked around the block afterwards and did not say much.',
].join('\n\n');

export const scenes: Scene[] = [
  {
    name: 'entry',
    options: { journal: 'demo' },
    isMain: true,
    async run({ page, t, pressControl, fill, unlock }, capture) {
      await unlock();
      await pressControl(t('onboarding.starterTags.family'));
      await capture('1-at-rest');
      await pressControl(t('editor.edit'));
      await fill(t('editor.body'), '');
      await capture('2-save-hint');
      await fill(t('editor.body'), MIXED_BODY);
      await pressControl(t('common.save'));
      await pressControl(t('editor.favorite'), 'checkbox');
      await page.getByRole('checkbox', { checked: true }).waitFor();
      await capture('3-mixed-directions');
      await pressControl(t('editor.menu'));
      await capture('4-menu');
    },
  },
  {
    name: 'entry-drafts',
    options: { journal: 'empty' },
    async run({ page, t, pressControl, fill, unlock }, capture) {
      await unlock();
      await pressControl(t('common.write'));
      await fill(t('editor.body'), MIXED_BODY);
      await pressControl(t('dates.changeDate', { date: '' }));
      await page.getByRole('radio', { disabled: false }).first().click();
      await pressControl(t('common.done'));
      await page.getByText(t('common.draft.saved')).waitFor();
      await page.evaluate(() => window.services.draftStorage.setItem('gratitude', 'AAAA'));
      await page.reload();
      await unlock();
      await capture('1-cards');
      await pressControl(t('editor.unreadableDraft.title'));
      await capture('2-unreadable');
      await pressControl(t('common.delete'));
      await pressControl(t('editor.continueDraft'));
      await pressControl(t('common.save'));
      await page.getByRole('alert').waitFor();
      await capture('3-saved-to-day');
    },
  },
];
