import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { advanceTime, createOnboardedDevice, openApp, press, typeText } from '../../support/app';
import { readDatabase } from '../../support/device';

const MARKER = 'zanjabil';

function listStoredBuffers(device) {
  const directory = path.dirname(device.databasePath);
  const texts = [
    ...device.draftStorage.items.values(),
    ...device.secureStorage.items.values(),
    JSON.stringify([device.widgetStore.files, device.reminders.scheduledReminder]),
  ];
  return [
    ...readdirSync(directory).map((fileName) => readFileSync(path.join(directory, fileName))),
    ...texts.flatMap((text) => [Buffer.from(text), Buffer.from(text, 'base64')]),
  ];
}

test('a word written as a note, tag, entry and draft is in no stored byte', async () => {
  const device = await openApp({ settings: { reminderTime: '21:00' } });
  await press('Good');
  await press('New tag');
  await typeText('Tag name', MARKER);
  await press('Add');
  await typeText(/A short note/, MARKER);
  await press('Done');
  await press('Write');
  await typeText('Entry text', MARKER);
  await press('Save');
  await press('Write');
  await typeText('Entry text', MARKER);
  await advanceTime(5_000);

  const leakingBuffers = listStoredBuffers(device).filter(
    (buffer) => buffer.includes(MARKER) || buffer.includes(MARKER, 0, 'utf16le'),
  );

  expect(leakingBuffers).toEqual([]);
  // The search above is meaningful only if the word was stored.
  expect(device.draftStorage.items.size).toBe(1);
  expect(
    await readDatabase(device, (sql) =>
      sql.query('SELECT body, note, name FROM entries, mood_logs, tags WHERE name = ?', [MARKER]),
    ),
  ).toEqual([{ body: MARKER, note: MARKER, name: MARKER }]);
});

describe('the passcode record', () => {
  async function createPasscodeRecord() {
    const device = await createOnboardedDevice();
    return JSON.parse(device.secureStorage.items.get('passcode'));
  }

  test('holds a salted, iterated hash instead of the passcode', async () => {
    expect(await createPasscodeRecord()).toEqual({
      saltHex: expect.stringMatching(/^[0-9a-f]{32}$/),
      hashHex: expect.stringMatching(/^[0-9a-f]{64}$/),
      iterationCount: 10_000,
    });
  });

  test('has a different hash of the same passcode on each device', async () => {
    const [firstRecord, secondRecord] = [
      await createPasscodeRecord(),
      await createPasscodeRecord(),
    ];

    expect(firstRecord.hashHex).not.toBe(secondRecord.hashHex);
  });
});
