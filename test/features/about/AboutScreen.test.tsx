import { readFileSync } from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';

import { NOTICES } from '@/features/about/notices';

import { openApp, openTab, press } from '../../support/app';

const PACKAGE_DIRECTORY = path.join(__dirname, '../../../node_modules');

async function openAbout() {
  const device = await openApp();
  await openTab('Settings');
  await press('About Maknun');
  return device;
}

test('the screen shows the version of the installed app', async () => {
  const device = await openAbout();

  expect(screen.getByText(`Version ${device.appShell.version}`)).toBeOnTheScreen();
});

test('the screen states that the journal stays on the phone', async () => {
  await openAbout();

  expect(screen.getByText('Your journal stays on your phone')).toBeOnTheScreen();
});

describe('the privacy policy', () => {
  test('is readable inside the app', async () => {
    await openAbout();

    await press('Privacy policy');

    expect(screen.getByText(/does not collect, sell or share/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Keeping and deleting' })).toBeOnTheScreen();
  });

  test.each([
    ['privacyContact', 'privacy@example.com'],
    ['privacyPolicyUrl', 'https://example.com/privacy'],
  ])("shows the build's %s", async (settingName, value) => {
    const device = await openAbout();
    device.appShell[settingName] = value;

    await press('Privacy policy');

    expect(screen.getByText(value)).toBeOnTheScreen();
  });

  test('names no contact or address when the build has none', async () => {
    await openAbout();

    await press('Privacy policy');

    expect(screen.queryByText(/Questions about privacy|This policy online/)).toBeNull();
  });
});

test('a software library expands to its license text', async () => {
  await openAbout();
  await press('Software libraries');

  await press(/^zod/);

  expect(screen.getByText(/Colin McDonnell/)).toBeOnTheScreen();
});

test('each software library has its own row with its whole name', async () => {
  await openAbout();

  await press('Software libraries');

  expect(screen.getByText('@react-navigation/native-stack').props.numberOfLines).toBeUndefined();
});

test.each([
  ['Fonts', /IBM Corp\. with Reserved Font Name/, /^This license becomes null and void/],
  ['Icons', 'Ionicons', /^Permission is hereby granted/],
  ['Encryption', 'SQLCipher', /^Redistribution and use in source and binary forms/],
  ['Runtime components', /^Hermes/, /^Permission is hereby granted/],
])('%s shows its notices and the license text', async (category, notice, licenseText) => {
  await openAbout();

  await press(category);

  expect(screen.getByText(notice)).toBeOnTheScreen();
  expect(screen.getByText(licenseText)).toBeOnTheScreen();
});

test.each(
  Object.values(NOTICES)
    .flat()
    .filter((notice) => notice.sourceFile),
)('the copyright of $name matches the installed package', ({ sourceFile, copyright }) => {
  const sourceText = readFileSync(path.join(PACKAGE_DIRECTORY, sourceFile), 'utf8');

  expect(copyright.split('\n').filter((line) => !sourceText.includes(line))).toEqual([]);
});
