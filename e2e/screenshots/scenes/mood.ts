import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'mood',
    options: { journal: 'empty', now: '2027-02-12T01:20:00+03:00' },
    isMain: true,
    async run({ page, t, pressControl, fill, unlock, openTab }, capture) {
      await unlock();
      await capture('1-prompt');
      await pressControl(t('mood.aboutYesterday'), 'checkbox');
      await capture('2-about-yesterday');
      await pressControl(t('common.moods.2'));
      await pressControl(t('tags.feelings.anxious'), 'checkbox');
      await capture('3-feelings');
      await fill(t('mood.note'), `${t('onboarding.tagline')} `.repeat(20));
      await page.getByText(t('mood.status.savedAsEntry')).waitFor();
      await capture('4-long-note');
      await pressControl(t('common.close'));
      await page.getByRole('dialog').waitFor({ state: 'detached' });
      await capture('5-toast');
      await openTab('Journal');
      await pressControl(t('journal.views.calendar'), 'radio');
      await page.getByRole('radio', { name: t('common.moods.2') }).click();
      await page.getByText(t('mood.questions.pastDay')).scrollIntoViewIfNeeded();
      await capture('6-past-day');
    },
  },
];
