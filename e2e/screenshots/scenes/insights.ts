import type { Phone } from '../../support/phone';
import type { Scene } from '../scene';

function touchTrend({ page }: Phone, x: number) {
  return page.getByRole('slider').click({ position: { x, y: 60 } });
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
      await page.getByText(t('onboarding.starterTags.work')).last().waitFor();
      await capture('1-month');
      await touchTrend(phone, 60);
      await capture('2-selected-day');
      await pressControl(t('insights.periods.quarter'), 'radio');
      await capture('3-quarter');
      await pressControl(t('insights.periods.year'), 'radio');
      await page.getByText(t('insights.trend.resolutions.7')).waitFor();
      await capture('4-year');
      await pressControl(t('insights.periods.allTime'), 'radio');
      await page.getByText(t('insights.trend.resolutions.30')).waitFor();
      await touchTrend(phone, 120);
      await capture('5-all-time');
      await page.getByText(t('insights.streaks.longest')).scrollIntoViewIfNeeded();
      await capture('6-tag-impact');
      await pressControl(t('insights.periods.week'), 'radio');
      await capture('7-no-tag-impact');
    },
  },
  {
    name: 'insights-free',
    options: { journal: 'empty' },
    isMain: true,
    async run({ t, pressControl, unlock, openTab }, capture) {
      await unlock();
      await openTab('Insights');
      await capture('1-empty');
      await pressControl(t('insights.logMood'));
      for (const score of [4, 5, 4] as const) {
        await pressControl(t(`common.moods.${score}`));
        await pressControl(t('common.done'));
      }
      await openTab('Insights');
      await capture('2-one-point');
      await pressControl(t('insights.periods.year'), 'radio');
      await capture('3-locked-period');
    },
  },
];
