import { screen } from '@testing-library/react-native';

import { openApp, openTab, press } from '../../support/app';
import { takeReportedOperations } from '../../support/reportedErrors';
import { openInterceptedApp } from '../../support/storageCalls';

async function openErrorLog() {
  await openTab('Settings');
  await press('About Maknun');
  await press('Recent errors');
}

async function openAppAfterError() {
  const device = await openApp();
  device.reportError(new TypeError('my secret words'), 'saveDraft');
  takeReportedOperations();
  return device;
}

test('an empty log says so and offers nothing to share', async () => {
  await openApp();

  await openErrorLog();

  expect(screen.getByText('Nothing has gone wrong')).toBeOnTheScreen();
  expect(screen.queryByText('Share this list')).toBeNull();
});

test('a failed write is listed', async () => {
  const { storageCalls } = await openInterceptedApp();
  storageCalls.setInterceptor(() => {
    throw new Error('Error code 13: database or disk is full');
  });
  await press('Good');
  storageCalls.clearInterceptor();
  takeReportedOperations();

  await openErrorLog();

  expect(screen.getByText('mutation: Error, Error code 13')).toBeOnTheScreen();
});

describe('the shared file', () => {
  async function shareErrorLog() {
    const device = await openAppAfterError();
    await openErrorLog();
    await press('Share this list');
    return device.exportFiles.sharedFiles[0].text;
  }

  test('names the operation', async () => {
    expect(await shareErrorLog()).toContain('saveDraft: TypeError');
  });

  test('omits the error message', async () => {
    expect(await shareErrorLog()).not.toContain('secret');
  });
});

test('a failed share is shown', async () => {
  const device = await openAppAfterError();
  device.exportFiles.share = () => Promise.reject(new Error('No activity.'));
  await openErrorLog();

  await press('Share this list');

  expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
  expect(takeReportedOperations()).toEqual(['mutation']);
});
