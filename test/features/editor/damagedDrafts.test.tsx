import { screen } from '@testing-library/react-native';

import { createOnboardedDevice, enterPasscode, launchApp, press } from '../../support/app';
import { storeRawDraft } from '../../support/drafts';
import { takeReportedOperations } from '../../support/reportedErrors';

const DRAFT = {
  id: 'first',
  moment: { timestamp: Date.parse('2027-02-10T12:00Z'), utcOffsetMinutes: 0, day: '2027-02-10' },
  title: '',
  body: 'Intact text',
  moodScore: null,
  tagIds: [],
};
const SCHEMA_FAILURE = JSON.stringify({ ...DRAFT, moment: 'noon', title: 'Title', body: 'Body' });

async function openWithDamagedDraft(storeDrafts) {
  const device = await createOnboardedDevice();
  await storeDrafts(device);
  await launchApp(device);
  await enterPasscode();
  expect(takeReportedOperations()).toEqual(['loadDraft']);
  return device;
}

test.each([
  ['fails its schema', 'entry:new', SCHEMA_FAILURE, 'Title\n\nBody'],
  ['is not JSON', 'entry:new', '{"body":"Cut sho', '{"body":"Cut sho'],
  ['holds gratitude in another shape', 'gratitude', '{"2027-02-12":["Tea",3]}', 'Tea'],
])('a draft that %s is offered with its text', async (_, key, plaintext, expectedBody) => {
  await openWithDamagedDraft((device) => storeRawDraft(device, key, plaintext));

  await press(/Continue your draft/);

  expect(screen.getByLabelText('Entry text').props.value).toBe(expectedBody);
});

test('a damaged draft does not block Write', async () => {
  await openWithDamagedDraft((device) => storeRawDraft(device, 'entry:new', SCHEMA_FAILURE));

  await press('Write');

  expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('');
});

test('a damaged draft does not hide the others', async () => {
  await openWithDamagedDraft(async (device) => {
    await storeRawDraft(device, 'entry:new', SCHEMA_FAILURE);
    await storeRawDraft(device, 'entry:first', JSON.stringify(DRAFT));
  });

  expect(screen.getByText('Intact text')).toBeVisible();
});

describe('a draft that cannot be decrypted', () => {
  const CIPHERTEXT = 'bm90IGEgY2lwaGVydGV4dCBvZiB0aGlzIGpvdXJuYWw=';
  const storeCiphertext = (device) => device.draftStorage.items.set('gratitude', CIPHERTEXT);

  test('stays stored after its editor was used', async () => {
    const device = await openWithDamagedDraft(storeCiphertext);
    await press(/Today’s gratitude/);

    await press('Save');

    expect([...device.draftStorage.items.values()]).toEqual([CIPHERTEXT]);
  });

  test('is shown on Today until the user deletes it', async () => {
    await openWithDamagedDraft(storeCiphertext);
    await press(/A draft couldn’t be opened/);

    await press('Delete');

    expect(screen.queryByText('A draft couldn’t be opened')).toBeNull();
  });
});
