import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import { haptics } from '@/platform/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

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

test('handles the rejection of a device without haptics', () => {
  const rejection = Promise.reject(new Error('Haptics are not available.'));
  const catchRejection = jest.spyOn(rejection, 'catch');
  selectionAsync.mockReturnValueOnce(rejection);

  haptics.play('selection');

  expect(catchRejection).toHaveBeenCalledTimes(1);
});
