import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './app';

/** Taps the button `name` at one fixed point, then waits as long as a double tap's pause. */
export async function tapInPosition(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }), {
    timeStamp: Date.now(),
    nativeEvent: { pageX: 100, pageY: 200 },
  });
  for (let step = 0; step < 4; step += 1) await advanceTime(40);
}
