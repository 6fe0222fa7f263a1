import { screen } from '@testing-library/react-native';

import { openApp, openTab, press } from '../support/app';

beforeEach(() => openApp({ now: '2025-03-01T12:00:00+03:00', settings: { language: 'ar' } }));

test('the header shows 1 Ramadan 1446 beside the Gregorian date', () => {
  expect(screen.getByText('١ رمضان ١٤٤٦')).toBeVisible();
  expect(screen.getByText('السبت، ١ مارس ٢٠٢٥')).toBeVisible();
});

test('an offset of +1 shows Hijri day 2', async () => {
  await openTab('الإعدادات');
  await press(/تعديل التاريخ الهجري/);
  await press('زيادة يوم', 'radio');
  await openTab('اليوم');

  expect(screen.getByText('٢ رمضان ١٤٤٦')).toBeVisible();
});
