import { screen } from '@testing-library/react-native';

import { openApp, openTab, press } from '../support/app';
import { openAppearance } from '../support/premium';
import { addEntry } from '../support/records';

test('a paragraph that opens against its direction gets a direction mark', async () => {
  const paragraph = 'OK اليوم كان جميلًا.';
  const body = `A long walk by the sea, and then a quiet dinner.\n\n${paragraph}`;
  await openApp({ seed: (transaction) => addEntry(transaction, { title: 'Evening', body }) });

  await press(/Evening/);

  expect(screen.getByText(`\u200f${paragraph}`)).toBeVisible();
});

test('an owner is told what Android does before the icon changes', async () => {
  await openApp({ isPremium: true });
  await openAppearance();

  await press(/Disguise icon/, 'switch');

  expect(screen.getByText(/Android may close the app/)).toBeVisible();
});

test("Settings gives Android's steps for adding a widget", async () => {
  await openApp();
  await openTab('Settings');

  await press('Widgets');

  expect(screen.getByText(/tap Widgets, and choose Maknun/)).toBeOnTheScreen();
});
