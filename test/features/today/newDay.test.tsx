import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/app';
import { createDeferred } from '../../support/deferred';
import { addEntry } from '../../support/records';
import { openInterceptedApp } from '../../support/storageCalls';

test("yesterday's records are not shown under the new date while it loads", async () => {
  const { storageCalls } = await openInterceptedApp({
    now: '2027-02-12T23:59:00+03:00',
    seed: addEntry,
  });
  expect(screen.getByText('Entry body')).toBeVisible();
  storageCalls.setInterceptor(() => createDeferred().promise);

  await advanceTime(120_000);

  expect(screen.getByText('6 Ramadan 1448')).toBeVisible();
  expect(screen.queryByText('Entry body')).toBeNull();
});
