import { pickImages, PORTRAIT_PNG } from '../../support/photos';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'photos',
    options: { journal: 'demo' },
    isMain: true,
    async run(phone, capture) {
      const { page, t, pressControl, openTab, unlock } = phone;
      const getPosition = (position: number, total: number) =>
        t('photos.position', { position, total });
      await unlock();
      await page
        .getByRole('button')
        .filter({ hasText: t('onThisDay.cardTitle', { yearsAgo: '' }).trim() })
        .first()
        .scrollIntoViewIfNeeded();
      await capture('0-on-this-day');
      await openTab('Journal');
      await page
        .getByRole('button', { name: t('photos.count', { count: 3 }) })
        .first()
        .waitFor();
      await capture('1-list');
      await pressControl(t('photos.count', { count: 3 }));
      await page
        .getByRole('button', { name: getPosition(1, 3) })
        .locator('img')
        .waitFor();
      await capture('2-collage');
      await pressControl(getPosition(2, 3));
      await page.getByRole('dialog').locator('img').first().waitFor();
      await capture('3-viewer');
      await pressControl(t('common.close'));
      await pressControl(t('editor.edit'));
      await pickImages(phone, t('photos.add'), [PORTRAIT_PNG, Uint8Array.of(1)]);
      await page.getByText(t('photos.errors.unreadable')).waitFor();
      await capture('4-editor');
      await pressControl(getPosition(2, 4));
      await capture('5-order');
    },
  },
  {
    name: 'photos-export',
    options: { journal: 'demo' },
    async run({ page, t, pressControl, openTab, unlock }, capture) {
      await unlock();
      await openTab('Settings');
      await pressControl(t('exporting.title'));
      await pressControl(t('exporting.formats.pdf.title'), 'radio');
      await page.getByRole('switch').scrollIntoViewIfNeeded();
      await capture('1-switch');
    },
  },
];
