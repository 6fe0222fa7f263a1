import { getPremiumPurchase, recordPurchaseState, saveAppearance } from '@/db/purchases';
import { getSettings, updateSettings } from '@/db/settings';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { openTestDatabase } from '../support/testDatabase';

async function openDatabaseInState(state) {
  const testDatabase = await openTestDatabase();
  await testDatabase.write((transaction) => recordPurchaseState(transaction, state));
  return testDatabase;
}

test('a new journal has no purchase', async () => {
  const { read } = await openTestDatabase();

  expect(await read(getPremiumPurchase)).toEqual({
    productId: 'maknun_premium',
    state: 'none',
    verifiedAt: null,
  });
});

test('an owned purchase is stored with the time of the answer', async () => {
  const { read, write } = await openTestDatabase();

  const timestamp = await write(async (transaction) => {
    await recordPurchaseState(transaction, 'owned');
    return transaction.now.timestamp;
  });

  expect(await read(getPremiumPurchase)).toMatchObject({ state: 'owned', verifiedAt: timestamp });
});

test('a pending order does not replace an owned purchase', async () => {
  const { read, write } = await openDatabaseInState('owned');

  await write((transaction) => recordPurchaseState(transaction, 'pending'));

  expect((await read(getPremiumPurchase)).state).toBe('owned');
});

test('losing Premium resets the theme and the icon, and no other setting', async () => {
  const { read, write } = await openDatabaseInState('owned');
  await write((transaction) =>
    updateSettings(transaction, { themeId: 'sea', iconId: 'disguise', hijriOffset: 1 }),
  );

  await write((transaction) => recordPurchaseState(transaction, 'none'));

  expect(await read(getSettings)).toEqual({ ...DEFAULT_SETTINGS, hijriOffset: 1 });
});

test.each(['none', 'pending'])('the appearance cannot change in the state %s', async (state) => {
  const { write } = await openDatabaseInState(state);

  await expect(
    write((transaction) => saveAppearance(transaction, { themeId: 'night' })),
  ).rejects.toThrow('expected owned');
});
