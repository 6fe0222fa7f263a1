import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import { createHaptics } from '@/platform/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

const reportError = jest.fn();
const haptics = createHaptics(reportError);

test('plays the selection feedback', () => {
  haptics.play('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['success', NotificationFeedbackType.Success],
  ['warning', NotificationFeedbackType.Warning],
])('plays the %s feedback', (feedback, expectedType) => {
  haptics.play(feedback);

  expect(notificationAsync).toHaveBeenLastCalledWith(expectedType);
});

test('reports a failure instead of throwing it', async () => {
  const error = new Error('Haptics are not available.');
  selectionAsync.mockRejectedValueOnce(error);

  haptics.play('selection');
  await jest.runAllTimersAsync();

  expect(reportError).toHaveBeenCalledWith(error, 'playHaptics');
});
