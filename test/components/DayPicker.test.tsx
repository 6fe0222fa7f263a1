import { screen } from '@testing-library/react-native';

import { openApp, press } from '../support/app';

async function openPicker(options) {
  await openApp(options);
  await press('Write');
  await press(/Change date/);
}

test('opens on the current day', async () => {
  await openPicker();

  expect(screen.getByRole('radio', { name: /^Today, 5 Ramadan 1448/ })).toBeChecked();
});

test('offers no day after today', async () => {
  await openPicker();

  expect(screen.getByRole('radio', { name: /^6 Ramadan/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('shows the Gregorian day under each adjusted Hijri day', async () => {
  await openPicker({ settings: { hijriAdjustments: [{ year: 1448, month: 9, offset: -1 }] } });

  expect(screen.getByRole('radio', { name: /^2 Ramadan/ })).toHaveTextContent('210');
});

test('reaches the Eid of another year through the month picker', async () => {
  await openPicker();
  await press(/^Ramadan 1448/);
  await press('Previous year');
  await press('Shawwal');

  await press(/^1 Shawwal 1447.*Eid al-Fitr/, 'radio');
  await press('Done');

  expect(screen.getByRole('button', { name: /Change date.*20 March 2026/ })).toBeVisible();
});

test('the Gregorian calendar keeps the platform’s picker', async () => {
  await openPicker({ settings: { primaryCalendar: 'gregorian' } });

  expect(screen.getByDisplayValue('2027-02-12')).toBeOnTheScreen();
});
