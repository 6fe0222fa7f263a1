import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { findSettings } from '@/db/settings';
import { listTags } from '@/db/tags';

import {
  enterPasscode,
  flushPendingWork,
  launchApp,
  press,
  restartApp,
  typeText,
} from '../../support/app';
import { createDevice, readDatabase } from '../../support/device';
import { takeReportedOperations } from '../../support/reportedErrors';
import { tapInPosition } from '../../support/taps';

async function startInEnglish(device = createDevice()) {
  await launchApp(device);
  await press('English', 'radio');
  await press('Get started');
  return device;
}

async function createPasscode(device = createDevice()) {
  await startInEnglish(device);
  await enterPasscode();
  await enterPasscode();
  return device;
}

test('the first launch is right to left', async () => {
  const device = createDevice();

  await launchApp(device);

  expect(device.deviceLocale.nativeDirection).toBe('rtl');
});

test('the passcode step says that a forgotten passcode cannot be recovered', async () => {
  await startInEnglish();

  expect(screen.getByText(/A forgotten passcode can’t be recovered/)).toBeVisible();
});

test('the passcode step advises a code other than the phone’s', async () => {
  await startInEnglish();

  expect(screen.getByText(/not your phone’s PIN/)).toBeVisible();
});

test('a confirmation that differs asks for the passcode again', async () => {
  await startInEnglish();

  await enterPasscode('123456');
  await enterPasscode('123457');

  expect(screen.getByText('Those didn’t match. Start again')).toBeVisible();
});

test.each([
  ['the biometric opt-in', { biometricsOn: true }],
  ['the chosen language', { language: 'en' }],
])('%s is stored', async (_name, expectedSettings) => {
  const device = await createPasscode();

  await press('Turn on');
  await press('Open my journal');

  expect(await readDatabase(device, findSettings)).toMatchObject(expectedSettings);
});

test('a failed biometric check shows its message outside the scrolling area', async () => {
  const device = await createPasscode();
  device.biometrics.recognizesUser = false;

  await press('Turn on');

  expect(screen.getByText(/biometric unlock is still off/)).toBeVisible();
  expect(within(screen.UNSAFE_getByType(ScrollView)).queryByRole('alert')).toBeNull();
});

test('a device without biometrics skips that step', async () => {
  const device = createDevice();
  device.biometrics.enrolledType = null;

  await createPasscode(device);

  expect(screen.getByRole('button', { name: 'Open my journal' })).toBeVisible();
});

test('the chosen reminder time is scheduled', async () => {
  const device = await createPasscode();
  await press('Not now');

  await press('Daily reminder', 'switch');
  await press(/Reminder time/);
  await typeText('Reminder time', '07:30');
  await press('Done');
  await press('Open my journal');

  expect(device.reminders.scheduledReminder.time).toBe('07:30');
});

test('a double tap on Not now does not finish the next step', async () => {
  await createPasscode();

  await tapInPosition('Not now');
  await tapInPosition('Open my journal');
  await flushPendingWork();

  expect(screen.getByRole('switch', { name: 'Daily reminder' })).toBeVisible();
});

test('Back keeps the chosen reminder', async () => {
  const device = await createPasscode();
  await press('Not now');
  await press('Daily reminder', 'switch');

  await press('Back');
  await press('Not now');
  await press('Open my journal');

  expect(device.reminders.scheduledReminder).toMatchObject({ time: '21:00' });
});

test('the notice of a denied permission is scrolled into view', async () => {
  const device = await createPasscode();
  device.reminders.requestResult = 'denied';
  await press('Not now');
  await press('Daily reminder', 'switch');
  const scrollView = screen.UNSAFE_getByType(ScrollView);

  fireEvent(scrollView, 'contentSizeChange', 320, 620);

  expect(scrollView.instance.scrollToEnd).toHaveBeenCalled();
});

test('a journal that cannot be created is reported on the last step', async () => {
  const device = await createPasscode();
  await press('Not now');
  device.secureStorage.setItem = () => Promise.reject(new Error('Keychain unavailable'));

  await press('Open my journal');

  expect(screen.getByRole('alert')).toHaveTextContent(/wasn’t saved/);
  expect(takeReportedOperations()).toEqual(['completeOnboarding']);
});

describe('the starter tags', () => {
  let tags;

  beforeAll(async () => {
    const device = await createPasscode();
    await press('Not now');
    await press('Open my journal');
    tags = await readDatabase(device, listTags);
  });

  test('include ten activities', () => {
    expect(tags.filter((tag) => tag.kind === 'activity')).toHaveLength(10);
  });

  test('are in the chosen language', () => {
    expect(tags[0].name).toBe('Work');
  });
});

test('an interrupted onboarding starts again with nothing stored', async () => {
  const device = await createPasscode();
  await press('Not now');

  await restartApp(device);

  expect(screen.getByText('لنبدأ')).toBeVisible();
  expect(device.secureStorage.items.size).toBe(0);
});
