import type { Phone } from '../../support/phone';
import type { Scene } from '../scene';

async function openReport({ t, pressControl, unlock, openTab }: Phone) {
  await unlock();
  await openTab('Insights');
  await pressControl(t('report.open'));
}

function scrollToText({ page }: Phone, text: string) {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}

export const scenes: Scene[] = [
  {
    name: 'report',
    options: { journal: 'demo' },
    isMain: true,
    async run(phone, capture) {
      const { page, t, pressControl, enterPasscode } = phone;
      await openReport(phone);
      await page.getByText(t('report.onePagePreview')).waitFor();
      await capture('1-options');
      await scrollToText(phone, t('report.trend.title'));
      await capture('2-trend');

      await pressControl(t('report.options.tags'), 'switch');
      await pressControl(t('report.options.notes'), 'switch');
      await scrollToText(phone, t('report.tags.feeling'));
      await capture('3-second-page');

      await page.getByRole('radio', { name: /العربية|English/, checked: false }).click();
      await page.getByText(t('report.twoPagePreview')).evaluate((label) => label.scrollIntoView());
      await capture('4-other-language');

      await pressControl(t('report.share'));
      await enterPasscode('123456');
      await page.getByText(t('exporting.readyTitle')).waitFor();
      await capture('5-ready');
    },
  },
  {
    name: 'report-empty',
    options: { journal: 'empty' },
    async run(phone, capture) {
      await openReport(phone);
      await capture('1-preset');
      await phone.pressControl(phone.t('common.range.custom'), 'radio');
      await capture('2-custom');
      await phone.pressControl(`${phone.t('common.range.firstDay')} `);
      await capture('3-first-day');
    },
  },
];
