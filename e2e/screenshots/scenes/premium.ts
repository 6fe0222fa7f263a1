import type { Phone } from '../../support/phone';
import type { Scene } from '../scene';

type StoreScript = Partial<Window['services']['purchases']>;

function scriptStore({ page }: Phone, script: StoreScript) {
  return page.evaluate((values) => void Object.assign(window.services.purchases, values), script);
}

async function openSettings({ unlock, openTab }: Phone) {
  await unlock();
  await openTab('Settings');
}

export const scenes: Scene[] = [
  {
    name: 'premium',
    options: { journal: 'empty' },
    isMain: true,
    async run(phone, capture) {
      const { page, t, pressControl } = phone;
      const buyLabel = t('premium.buy', { price: '' });
      const waitForText = (text: string) => page.getByText(text).first().waitFor();
      await openSettings(phone);
      await capture('01-banner');
      await scriptStore(phone, { isReachable: false, delayMilliseconds: 3_000 });
      await pressControl(t('premium.title'));
      await capture('02-loading-price');
      await waitForText(t('premium.priceUnavailable'));
      await capture('03-price-unavailable');
      await scriptStore(phone, { isReachable: true, delayMilliseconds: 0 });
      await pressControl(t('common.retry'));
      await capture('04-ready');
      await scriptStore(phone, { nextOutcome: 'cancelled', delayMilliseconds: 3_000 });
      await pressControl(buyLabel);
      await capture('05-purchasing');
      await waitForText(t('premium.results.cancelled'));
      await capture('06-cancelled');
      await scriptStore(phone, { nextOutcome: 'pending', delayMilliseconds: 0 });
      await pressControl(t('premium.restore'));
      await waitForText(t('premium.results.nothingToRestore'));
      await capture('07-nothing-to-restore');
      await pressControl(buyLabel);
      await waitForText(t('premium.results.pending'));
      await capture('08-pending');
      await page.evaluate(() => window.services.purchases.changeStoreState('owned'));
      await waitForText(t('premium.results.unlocked'));
      await capture('09-owned');
      await pressControl(t('premium.restore'));
      await waitForText(t('premium.results.restored'));
      await capture('10-restored');
      await pressControl(t('common.done'));
      await page.getByRole('alert').last().waitFor({ state: 'hidden' });
      await capture('11-owned-banner');
      await page.evaluate(() => window.services.purchases.changeStoreState('none'));
      await waitForText(t('premium.results.revoked'));
      await capture('12-refunded');
    },
  },
  {
    name: 'appearance',
    options: { journal: 'empty' },
    isMain: true,
    async run(phone, capture) {
      const { page, t, pressControl } = phone;
      await openSettings(phone);
      await pressControl(t('appearance.title'));
      await capture('1-free');
      await pressControl(t('appearance.themes.night'), 'radio');
      await capture('2-theme-preview');
      await pressControl(t('appearance.icons.rose'), 'radio');
      await capture('3-icon-preview');
      await pressControl(t('appearance.unlock'));
      await pressControl(t('premium.buy', { price: '' }));
      await pressControl(t('common.done'));
      await pressControl(t('appearance.applyTheme'));
      await pressControl(t('appearance.icons.disguise'), 'switch');
      await capture('4-disguise-preview');
      await pressControl(t('appearance.applyIcon'));
      await pressControl(t('appearance.colorSchemes.dark'), 'radio');
      await capture('5-owned');
      await page.evaluate(() => (window.services.appIcons.isFailing = true));
      await pressControl(t('appearance.icons.dune'), 'radio');
      await pressControl(t('appearance.applyIcon'));
      await page.getByText(t('appearance.iconError')).waitFor();
      await page.getByRole('switch', { checked: true }).waitFor();
      await capture('6-icon-error');
    },
  },
];
