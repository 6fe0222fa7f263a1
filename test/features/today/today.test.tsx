import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, openApp, press, setAppStatus } from '../../support/app';
import { listStoredItems } from '../../support/device';
import { addEntry } from '../../support/records';

describe('the day', () => {
  const BEFORE_MIDNIGHT = '2027-02-12T23:59:00+03:00';

  test('both dates advance at midnight while Today is open', async () => {
    await openApp({ now: BEFORE_MIDNIGHT });

    await advanceTime(120_000);

    expect(screen.getByText('6 Ramadan 1448')).toBeVisible();
    expect(screen.getByText('Saturday, 13 February 2027')).toBeVisible();
  });

  test('the date advances in the first second of the day', async () => {
    const device = await openApp({ now: '2027-02-12T23:59:45+03:00' });

    await advanceTime(Date.parse('2027-02-13T00:00:00.500+03:00') - device.clock.getTimestamp());

    expect(screen.getByText('6 Ramadan 1448')).toBeVisible();
  });

  test('a mood logged just after midnight lands on the new day', async () => {
    const device = await openApp({ now: BEFORE_MIDNIGHT });
    device.clock.sleep(120_000);

    await press('Good');

    expect(await listStoredItems(device, '2027-02-13')).toHaveLength(1);
  });

  test('the date advances on return to the foreground', async () => {
    const device = await openApp({ now: BEFORE_MIDNIGHT, settings: { autoLockSeconds: 300 } });

    await setAppStatus(device, 'background');
    device.clock.sleep(120_000);
    await setAppStatus(device, 'active');

    expect(screen.getByText('6 Ramadan 1448')).toBeVisible();
  });

  test('an entry from 01:00 in Riyadh keeps its day and time in London', async () => {
    const device = await openApp({
      now: '2025-05-27T12:00:00+03:00',
      seed: (transaction) => addEntry(transaction, { time: '01:00' }),
    });

    device.clock.setTimeZone('Europe/London');
    await advanceTime(60_000);

    expect(screen.getByRole('button', { name: 'Entry body' })).toHaveTextContent(/1:00 AM/);
  });
});

test('an Arabic entry is right to left in the English interface', async () => {
  await openApp({ seed: (transaction) => addEntry(transaction, { body: 'يوم جميل' }) });

  expect(screen.getByText('يوم جميل')).toHaveStyle({ direction: 'rtl' });
});

describe('the writing prompt', () => {
  const getPrompt = () => screen.getByText(/^(?!How are you right now).+\?$/).props.children;

  test('shuffling shows at least 40 prompts before one repeats', async () => {
    await openApp();
    const prompts = new Set();

    for (let index = 0; index < 40; index += 1) {
      prompts.add(getPrompt());
      fireEvent.press(screen.getByLabelText('Another prompt'));
    }

    expect(prompts.size).toBe(40);
  });

  test('Write carries the prompt into the editor', async () => {
    await openApp();
    const prompt = getPrompt();

    await press('Write');

    expect(screen.getByPlaceholderText(prompt)).toBeVisible();
  });
});
