import type { Phone } from '../../support/phone';
import type { Scene } from '../scene';

function touchTrend({ page }: Phone, x: number) {
  return page.getByRole('slider').click({ position: { x, y: 50 } });
}

/** Scrolls the card that has the heading `name` to the top. */
function scrollToCard({ page }: Phone, name: string) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.closest('.rounded-card')?.scrollIntoView());
}

export const scenes: Scene[] = [
  {
    name: 'insights-premium',
    options: { journal: 'demo', isPremium: true },
    isMain: true,
    async run(phone, capture) {
      const { page, t, pressControl, unlock, openTab } = phone;
      await unlock();
      await openTab('Insights');
      await page.getByRole('slider').waitFor();
      await capture('1-month');
      await touchTrend(phone, 60);
      await capture('2-selected-day');
      await pressControl(t('insights.periods.week'), 'radio');
      await pressControl(t('journal.previous.range'));
      await page.getByText(t('insights.trend.sentences.mixed')).waitFor();
      await capture('3-previous-week');
      await pressControl(t('insights.periods.allTime'), 'radio');
      await page.getByText(t('insights.trend.resolutions.30')).waitFor();
      await capture('4-all-time');
      await pressControl(t('insights.periods.quarter'), 'radio');
      await capture('5-quarter');
      await scrollToCard(phone, t('insights.impact.title'));
      await capture('6-tag-impact');
      await scrollToCard(phone, t('insights.rhythm.title'));
      await capture('7-rhythm-and-ramadan');
      const family = t('onboarding.starterTags.family');
      await page.getByRole('button', { name: new RegExp(`^${family}[,،] `) }).click();
      await page.getByText(t('insights.tag.with'), { exact: true }).waitFor();
      await capture('8-tag');
      await scrollToCard(phone, t('insights.tag.companions'));
      await capture('9-tag-companions');
    },
  },
  {
    name: 'insights-free',
    options: { journal: 'empty' },
    isMain: true,
    async run(phone, capture) {
      const { t, pressControl, unlock, openTab } = phone;
      await unlock();
      await openTab('Insights');
      await capture('1-empty');
      await pressControl(t('insights.logMood'));
      for (const score of [3, 5, 4] as const) {
        await pressControl(t(`common.moods.${score}`));
        await pressControl(t('common.done'));
      }
      await openTab('Insights');
      await phone.page.getByRole('slider').waitFor();
      await capture('2-first-day');
      await scrollToCard(phone, t('insights.impact.title'));
      await capture('3-locked-cards');
      await scrollToCard(phone, t('insights.ramadan.title'));
      await capture('4-locked-ramadan');
      await pressControl(t('insights.periods.year'), 'radio');
      await capture('5-locked-period');
      await pressControl(t('insights.unlock'));
      await capture('6-premium-sheet');
    },
  },
];
