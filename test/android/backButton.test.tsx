import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { leaveAndReturn } from '../features/lock/lockActions';
import {
  createOnboardedDevice,
  enterPasscode,
  flushPendingWork,
  launchApp,
  openApp,
  openTab,
  press,
  startEntry,
} from '../support/app';
import { createDevice } from '../support/device';
import { openScreen, SCREEN_PATHS, t } from '../support/screenPaths';

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushPendingWork();
}

test.each(Object.keys(SCREEN_PATHS).filter((name) => name !== 'Today'))(
  'it leads from %s to Today',
  async (screenName) => {
    await openScreen(screenName);

    for (let pressCount = 0; pressCount < SCREEN_PATHS[screenName].length; pressCount += 1) {
      if (!screen.queryByText(t('mood.questions.now'))) await pressBackButton();
    }

    expect(screen.getByText(t('mood.questions.now'))).toBeVisible();
  },
);

test('it returns to the previous onboarding step', async () => {
  await launchApp(createDevice());
  await press('English', 'radio');
  await press('Get started');

  await pressBackButton();

  expect(screen.getByText('Get started')).toBeVisible();
});

test('it closes the mood sheet', async () => {
  await openApp();
  await press('Good');

  await pressBackButton();

  expect(screen.queryByText('What have you been up to?')).toBeNull();
});

test('it asks before discarding an entry', async () => {
  await openApp();
  await startEntry('Unfinished');

  await pressBackButton();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('it cancels an identity check', async () => {
  await openApp();
  await openTab('Settings');
  await press('Change passcode');

  await pressBackButton();

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

describe('on the lock screen', () => {
  beforeEach(() => {
    jest.spyOn(BackHandler, 'exitApp').mockClear().mockImplementation();
  });

  test('it leaves the app', async () => {
    await launchApp(await createOnboardedDevice());

    await pressBackButton();

    expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
  });

  test('it does not reach the hidden screen', async () => {
    const device = await openApp();
    await press('Write');
    await leaveAndReturn(device);

    await pressBackButton();
    await enterPasscode();

    expect(screen.getByLabelText('Entry text')).toBeVisible();
  });
});
