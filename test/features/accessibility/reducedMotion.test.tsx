import { fireEvent, screen } from '@testing-library/react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

import { openApp, press } from '../../support/app';

// Reanimated reads the system setting once, at import.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

test.each([
  [false, 'slideInUp'],
  [true, 'fadeIn'],
])('with reduced motion %s, a sheet enters with %s', async (isReduced, expected) => {
  useReducedMotion.mockReturnValue(isReduced);
  await openApp();

  await press('Good');

  expect(screen.UNSAFE_getByType(Modal).props.animationIn).toBe(expected);
});

test.each([
  [false, 0.97],
  [true, 1],
])('with reduced motion %s, a pressed button has scale %d', async (isReduced, scale) => {
  useReducedMotion.mockReturnValue(isReduced);
  await openApp();
  const button = screen.getByRole('button', { name: 'Write' });

  fireEvent(button, 'pressIn');

  expect(button).toHaveStyle({ transform: [{ scale }] });
});
