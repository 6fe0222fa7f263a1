import { screen } from '@testing-library/react-native';

import { CARD, FIRST_FIELD, getFirstField, openEditor } from './gratitudeActions';
import { advanceTime, enterPasscode, press, setAppStatus, typeText } from '../../support/app';
import { killBeforeDraftRemoval, restartAndUnlock } from '../../support/drafts';
import { takeReportedOperations } from '../../support/reportedErrors';

describe('unsaved text', () => {
  test('survives a lock', async () => {
    const { device } = await openEditor();
    await typeText(FIRST_FIELD, 'Tea');

    await setAppStatus(device, 'background');
    await setAppStatus(device, 'active');
    await enterPasscode();

    expect(getFirstField()).toHaveDisplayValue('Tea');
  });

  test('survives a kill after 5 s', async () => {
    const { device } = await openEditor();
    await typeText(FIRST_FIELD, 'Tea');
    await advanceTime(5_000);

    await restartAndUnlock(device);
    await press(CARD);

    expect(getFirstField()).toHaveDisplayValue('Tea');
  });

  test('of an earlier day is offered by the Today card after a kill in the background', async () => {
    const { device } = await openEditor();
    await press('Previous day');
    await typeText(FIRST_FIELD, 'Rain');
    await setAppStatus(device, 'background');

    await restartAndUnlock(device);
    await press(/Continue where you left off/);

    expect(getFirstField()).toHaveDisplayValue('Rain');
  });

  test('of an earlier day does not redirect Today’s gratitude', async () => {
    const { device } = await openEditor();
    await press('Previous day');
    await typeText(FIRST_FIELD, 'Rain');
    await advanceTime(5_000);
    await restartAndUnlock(device);

    await press(CARD);

    expect(screen.getByRole('button', { name: /^Change date.*12 February/ })).toBeOnTheScreen();
  });

  test('is not offered after a kill that followed its save', async () => {
    const { device } = await openEditor();
    await typeText(FIRST_FIELD, 'Tea ');
    await advanceTime(5_000);

    await killBeforeDraftRemoval(device, () => press('Save'));

    expect(screen.queryByText('Continue where you left off')).toBeNull();
  });

  test('is gone after a confirmed discard', async () => {
    await openEditor();
    await typeText(FIRST_FIELD, 'Tea');
    await advanceTime(5_000);

    await press('Close');
    await press('Discard');
    await press(CARD);

    expect(getFirstField()).toHaveDisplayValue('');
  });

  test('stays stored when the draft cannot be read', async () => {
    const { device, storageCalls } = await openEditor();
    await typeText(FIRST_FIELD, 'Tea');
    await advanceTime(5_000);
    await restartAndUnlock(device);
    storageCalls.failCalls(/draftStorage.getItem/);
    await press(CARD);
    await advanceTime(5_000);

    storageCalls.clearInterceptor();
    await press('Try again');

    expect(getFirstField()).toHaveDisplayValue('Tea');
    expect(takeReportedOperations()).toEqual(['query:gratitudeEditor']);
  });
});
