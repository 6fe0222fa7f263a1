import { z } from 'zod';

import { createDraftStore } from '@/db/drafts';

import { createMemoryStorage } from '../../dev/fakes/storage';
import { nodeCryptography } from '../support/nodeCryptography';
import { TEST_KEY_HEX } from '../support/testDatabase';

const schema = z.object({ text: z.string() });

function createServices() {
  return {
    draftStorage: createMemoryStorage(),
    cryptography: nodeCryptography,
    reportError: jest.fn(),
  };
}

test('a draft round-trips', async () => {
  const drafts = createDraftStore(createServices(), TEST_KEY_HEX);

  await drafts.save('key', { text: 'مسودة 😀' });

  expect(await drafts.load('key', schema)).toEqual({ text: 'مسودة 😀' });
});

test('a removal that follows a pending save wins', async () => {
  const drafts = createDraftStore(createServices(), TEST_KEY_HEX);

  await Promise.all([drafts.save('key', { text: 'Saved' }), drafts.remove('key')]);

  expect(await drafts.listKeys('')).toEqual([]);
});

test('a draft from before a reset is not readable with the new key', async () => {
  const services = createServices();
  await createDraftStore(services, TEST_KEY_HEX).save('key', { text: 'Erased' });

  expect(await createDraftStore(services, 'cd'.repeat(32)).load('key', schema)).toBeNull();
});
