import { widgetStore } from '@/platform/widgetStore';

import { HomeWidget } from '../../modules/home-widget';

jest.mock('expo', () => jest.requireActual('../support/mockExpoModules').mockExpoModules());

const FILES = { homeScreen: '{"todayMood":4}', lockScreen: '{"streak":5}' };

test('passes the Home Screen file first and the Lock Screen file second', async () => {
  await widgetStore.write(FILES);

  expect(HomeWidget.writeSnapshots).toHaveBeenCalledWith(FILES.homeScreen, FILES.lockScreen);
});

test('rejects when the native write fails', async () => {
  HomeWidget.writeSnapshots.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(widgetStore.write(FILES)).rejects.toThrow('ENOSPC');
});

test('clearing deletes the snapshots', async () => {
  await widgetStore.clear();

  expect(HomeWidget.deleteSnapshots).toHaveBeenCalledTimes(1);
});

test('rejects when the native deletion fails', async () => {
  HomeWidget.deleteSnapshots.mockRejectedValueOnce(new Error('EACCES'));

  await expect(widgetStore.clear()).rejects.toThrow('EACCES');
});
