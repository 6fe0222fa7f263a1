import { screen } from '@testing-library/react-native';

import { enterPasscode, launchApp, press } from '../support/app';
import { createDevice } from '../support/device';

test('a fresh install with passcode 123456 opens Today with both dates, streak 0 and the empty state', async () => {
  await launchApp(createDevice());

  await press('لنبدأ');
  await enterPasscode('123456', 'ar');
  await enterPasscode('123456', 'ar');
  await press('ليس الآن');
  await press('فتح يومياتي');

  expect(screen.getByText('٥ رمضان ١٤٤٨')).toBeVisible();
  expect(screen.getByText('الجمعة، ١٢ فبراير ٢٠٢٧')).toBeVisible();
  expect(screen.getByLabelText('٠ يوم على التوالي')).toHaveTextContent('لنبدأ اليوم');
  expect(screen.getByText('لا تدوينات اليوم بعد')).toBeVisible();
});
