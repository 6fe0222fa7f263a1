import { screen } from '@testing-library/react-native';

import { advanceTime, openApp, press, startEntry, typeText } from '../../support/app';
import { selectDay } from '../../support/datePicker';
import { listStoredItems } from '../../support/device';

const BEFORE_MIDNIGHT = { now: '2027-02-12T23:55:00+03:00' };
const GREGORIAN = { settings: { primaryCalendar: 'gregorian' } };

async function pickValue(buttonName, label, value) {
  await press(buttonName);
  await typeText(label, value);
  await press('Done');
}

async function pickDay(day) {
  await press(/Change date/);
  await selectDay(day);
  await press('Done');
}

async function passMidnight(device) {
  device.clock.sleep(15 * 60_000);
  await advanceTime(60_000);
}

describe('across midnight', () => {
  test('the first character fixes the date', async () => {
    const device = await openApp(BEFORE_MIDNIGHT);
    await startEntry('Late');
    await passMidnight(device);

    await typeText('Entry text', 'Late, and later');
    await press('Save');

    expect(await listStoredItems(device, '2027-02-12')).toHaveLength(1);
  });

  test('an empty editor shows the new day', async () => {
    const device = await openApp(BEFORE_MIDNIGHT);
    await press('Write');

    await passMidnight(device);

    expect(screen.getByRole('button', { name: /Change date.*13 February/ })).toBeVisible();
  });

  test.each([
    ['left empty', []],
    ['emptied again', ['a', '']],
  ])('an editor that was %s saves under the new day', async (_, earlierTexts) => {
    const device = await openApp(BEFORE_MIDNIGHT);
    await press('Write');
    for (const text of earlierTexts) await typeText('Entry text', text);
    device.clock.sleep(8 * 3_600_000);

    await typeText('Entry text', 'Morning');
    await press('Save');

    expect(await listStoredItems(device, '2027-02-13')).toHaveLength(1);
  });
});

test('a date picked before the first character is kept', async () => {
  const device = await openApp();
  await press('Write');
  await pickDay('2027-02-01');

  await typeText('Entry text', 'Earlier');
  await press('Save');

  expect(await listStoredItems(device, '2027-02-01')).toHaveLength(1);
});

test('saving a back-dated entry names its day', async () => {
  await openApp();
  await startEntry('Earlier');
  await pickDay('2027-02-01');

  await press('Save');

  expect(screen.getByText(/^Saved to .*1 February 2027/)).toBeOnTheScreen();
});

test.each([/Change date/, /Change time/])('%s confirmed unchanged is no change', async (name) => {
  const device = await openApp();
  device.clock.sleep(1_234);
  await startEntry('Entry body');
  await press('Save');
  await press(/Entry body/);
  await press('Edit');
  await press(name);
  await press('Done');

  await press('Close');

  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('an entry can be back-dated', async () => {
  const device = await openApp();
  await startEntry('Earlier');
  await pickDay('2027-02-01');
  await pickValue(/Change time/, 'Time', '23:15');

  await press('Save');

  expect(await listStoredItems(device, '2027-02-01')).toMatchObject([
    { moment: { timestamp: Date.parse('2027-02-01T23:15:00+03:00') } },
  ]);
});

test.each([
  [/Change date/, 'Date', '2027-02-13'],
  [/Change time/, 'Time', '23:00'],
])('%s refuses the future', async (buttonName, label, value) => {
  await openApp(GREGORIAN);
  await press('Write');

  await pickValue(buttonName, label, value);

  expect(screen.getByText('An entry can’t be dated in the future.')).toBeOnTheScreen();
  expect(screen.getByText('12 February 2027')).toBeVisible();
  expect(screen.getByText('7:40 PM')).toBeVisible();
});

test('a date that an export could not restore is refused', async () => {
  await openApp(GREGORIAN);
  await press('Write');

  await pickValue(/Change date/, 'Date', '1899-12-31');

  expect(screen.getByText('The earliest date is 1 January 1900.')).toBeOnTheScreen();
  expect(screen.getByText('12 February 2027')).toBeVisible();
});

test('a dismissed picker applies nothing', async () => {
  await openApp();
  await press('Write');
  await press(/Change date/);
  await selectDay('2027-02-01');

  await press('Close');

  expect(screen.getByText('12 February 2027')).toBeVisible();
});
