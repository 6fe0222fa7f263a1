import type { Phone } from '../../support/phone';
import type { Scene } from '../scene';

const SKY_TIMES = { '1-morning': '07:30', '2-day': '13:00', '3-dusk': '18:00', '4-night': '22:00' };

/** The app reads the clock again on each change of its status. */
async function setDateTime({ page }: Phone, isoDateTime: string) {
  await page.evaluate((value) => {
    window.services.clock.setDateTime(value);
    window.services.appState.setStatus('inactive');
    window.services.appState.setStatus('active');
  }, isoDateTime);
}

export const scenes: Scene[] = [
  {
    name: 'sky',
    options: { journal: 'demo' },
    isMain: true,
    async run(phone, capture) {
      await phone.unlock();
      for (const [stateName, time] of Object.entries(SKY_TIMES)) {
        await setDateTime(phone, `2027-02-13T${time}:00+03:00`);
        await capture(stateName);
      }
    },
  },
  {
    name: 'dates',
    options: { journal: 'empty', now: '2027-05-16T09:00:00+03:00' },
    isMain: true,
    async run({ page, t, pressControl, unlock, openTab }, capture) {
      await page.getByText(t('lock.forgotPasscode')).waitFor();
      await capture('1-morning-lock');
      await unlock();
      await capture('2-eid');
      await pressControl(t('common.write'));
      await pressControl(t('dates.changeDate', { date: '' }));
      await capture('3-day-picker');
      await pressControl(t('common.done'));
      await pressControl(t('common.close'));
      await openTab('Journal');
      await pressControl(t('journal.views.calendar'), 'radio');
      await capture('4-calendar');
      await openTab('Settings');
      await pressControl(t('settings.hijriOffset'));
      await capture('5-adjustment');
      await pressControl(t('settings.hijriOffsets.1'), 'radio');
      await pressControl(t('widgets.title'));
      await capture('6-widgets');
      await pressControl(t('common.done'));
      await pressControl(t('appearance.title'));
      await capture('7-appearance');
    },
  },
  {
    name: 'region',
    options: {},
    async run({ page, t, language, pressControl, enterPasscode }, capture) {
      await pressControl(t('common.languages.en'), 'radio');
      await page.evaluate(() => (window.services.deviceLocale.regionCode = 'DZ'));
      await pressControl(t(`common.languages.${language}`), 'radio');
      await capture('1-welcome');
      if (language !== 'ar') return;
      await pressControl(t('onboarding.start'));
      await enterPasscode('123456');
      await enterPasscode('123456');
      await pressControl(t('onboarding.notNow'));
      await pressControl(t('onboarding.finish'));
      await pressControl(t('common.tabs.Settings'), 'tab');
      await pressControl(t('settings.digits'));
      await capture('2-digits');
      await pressControl(t('settings.digitSets.western'), 'radio');
      await pressControl(t('settings.monthNames'));
      await capture('3-month-names');
      await pressControl(t('settings.monthNameSets.levantIraq'), 'radio');
      await capture('4-settings');
      await pressControl(t('common.tabs.Today'), 'tab');
      await capture('5-today');
    },
  },
];
