import { listTags } from '@/db/tags';

import { openApp, press } from '../support/app';
import { listStoredItems, readDatabase } from '../support/device';
import { findDayRow, readWidgetSnapshots } from '../support/widgets';

test('tapping mood 4 and picking Work stores one mood log with that score and tag', async () => {
  const device = await openApp();

  await press('Good');
  await press('Work', 'checkbox');
  await press('Done');

  const workTag = (await readDatabase(device, listTags)).find((tag) => tag.name === 'Work');
  expect(await listStoredItems(device)).toMatchObject([
    { type: 'moodLog', score: 4, tagIds: [workTag.id] },
  ]);
});

test('the Home Screen widget then shows mood 4', async () => {
  const device = await openApp();

  await press('Good');
  await press('Work', 'checkbox');
  await press('Done');

  expect(findDayRow(readWidgetSnapshots(device).homeScreen)).toMatchObject({
    day: '2027-02-12',
    hijriDate: '5 Ramadan 1448',
    gregorianDate: '12 February 2027',
    streak: 1,
    todayMood: 4,
  });
});
