import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LANDSCAPE_PNG, pickImages, PORTRAIT_PNG } from './support/photos';
import { setUpPreview } from './support/testPreview';

const { openPhone } = setUpPreview();

test('a photo entry survives a reload as a draft, and opens with swipe and zoom', async () => {
  const phone = await openPhone({ journal: 'empty', language: 'en' });
  const { page, pressControl } = phone;

  await phone.unlock();
  await pressControl('Write');
  await phone.fill('Entry text', 'At the sea');
  await pickImages(phone, 'Photos', [LANDSCAPE_PNG, PORTRAIT_PNG]);
  await pressControl('Photo 2 of 2');
  await pressControl('Move earlier');
  await pressControl('Done');
  await page.getByText(phone.t('common.draft.saved')).waitFor();

  await page.reload();
  await phone.unlock();
  await pressControl('Continue your draft');
  await pressControl('Save');
  await pressControl('At the sea');
  await pressControl('Photo 1 of 2');
  await page.getByText('Photo 1 of 2').waitFor();
  await page.waitForTimeout(1_000);
  await page.mouse.move(340, 420);
  await page.mouse.down();
  await page.mouse.move(30, 420, { steps: 10 });
  await page.mouse.up();
  await page.getByText('Photo 2 of 2').waitFor();

  const image = page.getByRole('dialog').locator('img').last();
  assert.equal(await image.evaluate((element) => element.naturalWidth), 2_048);
  await page.waitForTimeout(1_000);
  await page.mouse.dblclick(195, 420, { delay: 40 });
  await page.waitForFunction(
    (element) => element.getBoundingClientRect().width > 2 * innerWidth,
    await image.elementHandle(),
  );
});
