import { openApp, press } from '../support/app';
import { findDayRow, readWidgetSnapshots } from '../support/widgets';

async function logMood(moodName: string) {
  const device = await openApp();
  await press(moodName);
  await press('Work', 'checkbox');
  await press('Done');
  return device;
}

test('after a mood log, the Lock Screen row has only the Hijri date and the streak', async () => {
  const device = await logMood('Good');

  expect(findDayRow(readWidgetSnapshots(device).lockScreen)).toEqual({
    day: '2027-02-12',
    hijriDate: '5 Ramadan 1448',
    hijriDayOfMonth: '5',
    hijriMonth: 'Ramadan',
    streak: 1,
    streakText: '1 day',
    inlineText: '5 Ramadan, 1 day',
  });
});

test('the Lock Screen file names neither the mood nor its tag', async () => {
  const device = await logMood('Good');

  expect(device.widgetStore.files.lockScreen).not.toMatch(/mood|good|work/i);
});
