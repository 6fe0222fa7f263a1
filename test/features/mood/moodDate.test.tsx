import { fireEvent, screen } from '@testing-library/react-native';

import { getTimeOfDay } from '@/domain/moment';

import {
  enterPasscode,
  flushPendingWork,
  openApp,
  openTab,
  press,
  setAppStatus,
  startEntry,
  typeText,
} from '../../support/app';
import { listStoredItems } from '../../support/device';
import { addMoodLog } from '../../support/records';

const AFTER_MIDNIGHT = '2027-02-12T01:20:00+03:00';

const logOn = (day) => (transaction) => addMoodLog(transaction, { day, note: 'Earlier' });

async function listStoredTimes(device, day) {
  return (await listStoredItems(device, day)).map(({ moment }) => getTimeOfDay(moment));
}

async function pickValue(buttonName, label, value) {
  await press(buttonName);
  await typeText(label, value);
  fireEvent.press(screen.getAllByRole('button', { name: 'Done' }).at(-1));
  await flushPendingWork();
}

async function openCalendarDay(options) {
  const device = await openApp(options);
  await openTab('Journal');
  await press('Calendar', 'radio');
  await press(/10 February 2027/, 'radio');
  return device;
}

describe('about yesterday', () => {
  async function logMoodAboutYesterday(seed?) {
    const device = await openApp({ now: AFTER_MIDNIGHT, seed });
    await press('About yesterday', 'checkbox');
    await press('Good');
    await press('Done');
    return device;
  }

  test('files a mood at the end of yesterday', async () => {
    const device = await logMoodAboutYesterday(logOn('2027-02-10'));

    expect(await listStoredTimes(device, '2027-02-11')).toEqual(['23:59']);
  });

  test('repairs the streak', async () => {
    await logMoodAboutYesterday(logOn('2027-02-10'));

    expect(screen.getByText('2-day streak')).toBeVisible();
  });

  test('applies to one log', async () => {
    const device = await logMoodAboutYesterday();

    await press('Great');

    expect(await listStoredItems(device)).toMatchObject([{ score: 5 }]);
  });

  test('is offered in the evening when yesterday is empty', async () => {
    await openApp({ seed: logOn('2027-02-10') });

    expect(screen.getByRole('checkbox', { name: 'About yesterday' })).toBeVisible();
  });

  test('is not offered in the evening when yesterday has a record', async () => {
    await openApp({ seed: logOn('2027-02-11') });

    expect(screen.queryByText('About yesterday')).toBeNull();
  });

  test('files an entry at the end of yesterday', async () => {
    const device = await openApp({ now: AFTER_MIDNIGHT });
    await startEntry('A long day');

    await press('About yesterday', 'checkbox');
    await press('Save');

    expect(await listStoredTimes(device, '2027-02-11')).toEqual(['23:59']);
  });
});

describe('a past day in the calendar', () => {
  test('takes a mood in one tap', async () => {
    const device = await openCalendarDay();

    await press('Great');

    expect(await listStoredItems(device, '2027-02-10')).toMatchObject([{ score: 5 }]);
  });

  async function unlockWithOpenSheet() {
    const device = await openCalendarDay({ seed: logOn('2027-02-10') });
    await press(/Earlier/);
    await setAppStatus(device, 'background');
    await setAppStatus(device, 'active');
    await enterPasscode();
  }

  test('keeps the sheet of its mood log through a lock', async () => {
    await unlockWithOpenSheet();

    expect(screen.getByRole('button', { name: /Change date.*10 February/ })).toBeVisible();
  });

  test('keeps the Journal tab under its sheet through a lock', async () => {
    await unlockWithOpenSheet();

    await press('Done');

    expect(screen.getByRole('tab', { name: 'Journal' })).toBeSelected();
  });
});

describe('the moment of a log', () => {
  test('moves to another day', async () => {
    const device = await openApp({ settings: { primaryCalendar: 'gregorian' } });
    await press('Good');

    await pickValue(/Change date/, 'Date', '2027-02-01');

    expect(await listStoredTimes(device, '2027-02-01')).toEqual(['19:40']);
  });

  test('moves to another time', async () => {
    const device = await openApp();
    await press('Good');

    await pickValue(/Change time/, 'Time', '07:15');

    expect(await listStoredTimes(device)).toEqual(['07:15']);
  });

  test('cannot be in the future', async () => {
    const device = await openApp();
    await press('Good');

    await pickValue(/Change time/, 'Time', '23:00');

    expect(screen.getByText(/future/)).toBeOnTheScreen();
    expect(await listStoredTimes(device)).toEqual(['19:40']);
  });
});
