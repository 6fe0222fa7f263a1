import { screen } from '@testing-library/react-native';
import { Stop } from 'react-native-svg';

import { getColors } from '@/theme/colors';

import { advanceTime, openApp } from '../../support/app';

test.each([
  ['2025-03-30', false, 'Eid al-Fitr'],
  ['2025-03-30', true, 'A blessed Eid al-Fitr'],
  ['2025-03-10', false, 'Month of Ramadan'],
  ['2025-04-10', true, 'Good morning'],
])('on %s with faithPromptsOn %s the header says "%s"', async (day, faithPromptsOn, expected) => {
  await openApp({ now: `${day}T09:00:00+03:00`, settings: { faithPromptsOn } });

  expect(screen.getByText(expected)).toBeVisible();
});

test('the sky turns to dusk while Today is open', async () => {
  const device = await openApp({ now: '2027-02-12T16:55:00+03:00' });

  device.clock.sleep(10 * 60_000);
  await advanceTime(60_000);

  const stopColors = screen.UNSAFE_getAllByType(Stop).map((stop) => stop.props.stopColor);
  expect(stopColors).toContain(getColors('oasis', 'light', 'dusk').skyHorizon);
});
