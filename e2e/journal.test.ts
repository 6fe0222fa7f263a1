import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { waitForText } from './support/phone';
import { setUpPreview } from './support/testPreview';

const { openPhone } = setUpPreview();

test('a new user onboards in Arabic, logs a mood, writes, and finds both after a reload', async () => {
  const phone = await openPhone();
  await phone.pressControl('لنبدأ');
  await phone.enterPasscode('123456');
  await phone.enterPasscode('123456');
  await phone.pressControl('ليس الآن');
  await phone.pressControl('فتح يومياتي');

  await phone.pressControl('جيد');
  await phone.pressControl('العمل', 'checkbox');
  await phone.pressControl('تم');
  await phone.pressControl('كتابة');
  await phone.fill('نص التدوينة', 'أول سطر في يومياتي');
  await phone.pressControl('حفظ');
  await phone.page.getByRole('tablist').waitFor();

  await phone.page.reload();
  await phone.unlock();

  for (const text of [
    'أول سطر في يومياتي',
    'العمل',
    'اليوم الأول',
    '٥ رمضان ١٤٤٨',
    'الجمعة، ١٢ فبراير ٢٠٢٧',
  ]) {
    await waitForText(phone, text);
  }
});

test('a draft survives a reload', async () => {
  const phone = await openPhone({ journal: 'empty', language: 'en' });
  await phone.unlock();
  await phone.pressControl('Write');
  await phone.fill('Entry text', 'Half a thought');
  await waitForText(phone, 'Draft saved');

  await phone.page.reload();
  await phone.unlock();
  await phone.pressControl('Continue your draft');

  const body = phone.page.getByRole('textbox', { name: 'Entry text' });
  assert.equal(await body.inputValue(), 'Half a thought');
});

test('switching to English moves score 1 from the right edge to the left edge', async () => {
  const phone = await openPhone({ journal: 'empty' });
  const getButtonX = async (name) =>
    (await phone.page.getByRole('button', { name, exact: true }).boundingBox()).x;
  await phone.unlock();
  assert.ok((await getButtonX('سيئ جدًا')) > (await getButtonX('رائع')));

  await phone.openTab('Settings');
  await phone.pressControl('اللغة');
  await phone.pressControl('English', 'radio');
  await phone.pressControl('Today', 'tab');

  assert.ok((await getButtonX('Awful')) < (await getButtonX('Great')));
});

test('a JSON export of the demo journal restores on a new phone', async () => {
  const phone = await openPhone({ journal: 'demo', language: 'en' });
  await phone.unlock();
  await phone.openTab('Settings');
  await phone.pressControl('Export');
  const download = phone.page.waitForEvent('download');
  await phone.pressControl('Export JSON');
  await phone.enterPasscode('123456');
  const buffer = await readFile(await (await download).path());

  await phone.page.evaluate(() => localStorage.clear());
  await phone.page.goto(phone.page.url().replace('demo=', 'empty='));
  await phone.unlock();
  await phone.openTab('Settings');
  await phone.pressControl('Import');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressControl('Choose a file');
  await (await fileChooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  await waitForText(phone, 'New entries');
  await phone.pressControl('Import');
  await phone.pressControl(phone.t('importing.done.openJournal'));
  await phone.openTab('Today');

  await waitForText(phone, '12-day streak');
});

test('a search finds a word, and Older moves through its results', async () => {
  const phone = await openPhone({ journal: 'empty', language: 'en' });
  await phone.unlock();
  await phone.openTab('Settings');
  await phone.pressControl('Import');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressControl('Choose a file');
  const rows = [
    'full_date,time,mood,activities,note_title,note',
    '2027-02-10,20:00,rad,,Dinner,Rice with saffron.',
    '2027-02-09,20:00,meh,,Meetings,A long day.',
    '2025-06-01,20:00,good,,Market,I bought saffron.',
  ];
  const buffer = Buffer.from(`${rows.join('\n')}\n`);
  await (await fileChooser).setFiles({ name: 'daylio.csv', mimeType: 'text/csv', buffer });
  await waitForText(phone, 'New entries');
  await phone.pressControl('Import');
  await phone.pressControl(phone.t('importing.done.openJournal'));

  await phone.fill('Search your journal', 'Saffron,');
  await waitForText(phone, '2 results');
  await phone.pressControl('Dinner');
  await phone.pressControl('Older entry');

  await phone.page.getByRole('heading', { name: 'Market' }).waitFor();
});

test('a wide window frames the app at phone size and loads the demo journal', async () => {
  const phone = await openPhone();
  await phone.page.setViewportSize({ width: 1280, height: 900 });
  await phone.page.goto(new URL(phone.page.url()).origin);
  const frame = phone.page.frameLocator('iframe');
  await frame.getByText('لنبدأ').waitFor();

  await phone.pressControl('English demo journal');
  for (const digit of '123456')
    await frame.getByRole('button', { name: digit, exact: true }).click();

  await frame.getByRole('button', { name: 'Dinner at Grandma’s' }).first().waitFor();
});
