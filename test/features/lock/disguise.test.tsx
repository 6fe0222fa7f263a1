import { screen } from '@testing-library/react-native';

import { Mark } from '@/components/artwork/Mark';
import { Sky } from '@/components/artwork/Sky';

import { getCover } from './lockActions';
import {
  createOnboardedDevice,
  enterPasscode,
  launchApp,
  press,
  setAppStatus,
} from '../../support/app';
import { takeReportedOperations } from '../../support/reportedErrors';

const REVEALING_WORDS = /Maknun|journal|entry|mood|gratitude|مكنون|يوميات|تدوين|مزاج|امتنان/i;

async function createDisguisedDevice(settings = {}) {
  const device = await createOnboardedDevice({
    isPremium: true,
    settings: { iconId: 'disguise', ...settings },
  });
  device.appIcons.activeIconId = 'disguise';
  return device;
}

function isInside(element, isContainer) {
  return element !== null && (isContainer(element) || isInside(element.parent, isContainer));
}

/** Lists the revealing text and artwork outside the hidden journal. */
function listRevealingElements() {
  const artwork = [Mark, Sky]
    .flatMap((type) => screen.UNSAFE_queryAllByType(type))
    .filter((element) => !isInside(element, ({ props }) => props['aria-hidden']));
  return [
    ...artwork.map(({ type }) => type.name),
    ...screen.queryAllByText(REVEALING_WORDS).map(({ props }) => props.children),
  ];
}

test('without the disguise, the lock screen has the name, the mark and the sky', async () => {
  await launchApp(await createOnboardedDevice());

  expect(listRevealingElements()).toEqual(['Mark', 'Sky', 'Maknun']);
});

test.each(['en', 'ar'])('the lock screen reveals nothing in %s', async (language) => {
  await launchApp(await createDisguisedDevice({ language }));

  expect(listRevealingElements()).toEqual([]);
});

test.each([
  ['en', 'Forgot your passcode?'],
  ['ar', 'نسيت رمز الدخول؟'],
])('the reset sheet reveals nothing in %s', async (language, forgotLabel) => {
  await launchApp(await createDisguisedDevice({ language }));

  await press(forgotLabel);

  expect(listRevealingElements()).toEqual([]);
});

test('the lock screen reveals nothing while the launcher keeps a refunded disguise', async () => {
  await launchApp(await createDisguisedDevice({ iconId: 'default' }));

  expect(listRevealingElements()).toEqual([]);
});

test('the biometric prompt does not name the app', async () => {
  const device = await createDisguisedDevice({ biometricsOn: true });

  await launchApp(device);

  expect(device.biometrics.lastPrompt.message).toBe('Unlock');
});

test('the cover is an empty surface', async () => {
  const device = await createDisguisedDevice();
  await launchApp(device);
  await enterPasscode();

  await setAppStatus(device, 'inactive');

  expect(getCover()).toBeEmptyElement();
});

describe('a storage error', () => {
  beforeEach(async () => {
    const device = await createDisguisedDevice();
    await device.secureStorage.removeItem('encryptionKeys');
    await launchApp(device);
  });

  afterEach(() => expect(takeReportedOperations()).toEqual(['openJournal']));

  test('reveals nothing', () => {
    expect(listRevealingElements()).toEqual([]);
  });

  test('reveals nothing in its reset sheet', async () => {
    await press('المسح والبدء من جديد');

    expect(listRevealingElements()).toEqual([]);
  });
});
