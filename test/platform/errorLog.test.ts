import { createErrorLog } from '@/platform/errorLog';

import { createFakeClock } from '../../dev/fakes/clock';
import { createMemoryStorage } from '../../dev/fakes/storage';

function createLog(storage = createMemoryStorage()) {
  const { errorLog, reportError } = createErrorLog(storage, createFakeClock());
  const listOperations = async () =>
    (await errorLog.listRecords()).map(({ operation }) => operation);
  return { storage, errorLog, reportError, listOperations };
}

test('records survive a restart, newest first', async () => {
  const { storage, reportError, listOperations } = createLog();
  reportError(new Error('First.'), 'first');
  reportError(new Error('Second.'), 'second');
  await listOperations();

  expect(await createLog(storage).listOperations()).toEqual(['second', 'first']);
});

test('only the newest 20 records are kept', async () => {
  const { reportError, listOperations } = createLog();

  for (let index = 1; index <= 25; index += 1) reportError(new Error(), `operation${index}`);

  const operations = await listOperations();
  expect([operations.length, operations[0], operations.at(-1)]).toEqual([
    20,
    'operation25',
    'operation6',
  ]);
});

test('a failure that repeats is listed once', async () => {
  const { reportError, listOperations } = createLog();
  reportError(new Error(), 'saveDraft');

  for (let index = 0; index < 25; index += 1) reportError(new Error(), 'queryPurchase');

  expect(await listOperations()).toEqual(['queryPurchase', 'saveDraft']);
});

test.each([
  ['a message', new SyntaxError('Unexpected token in "my secret"')],
  [
    'a message line that looks like a stack frame',
    new Error('Invalid text:\n    at my secret place'),
  ],
  ['a code that is free text', Object.assign(new Error(), { code: 'my secret' })],
  ['a thrown string', 'my secret'],
])('%s is not stored', async (_name, error) => {
  const { storage, reportError, listOperations } = createLog();

  reportError(error, 'importFile');

  expect(await listOperations()).toEqual(['importFile']);
  expect([...storage.items.values()].join()).not.toContain('secret');
});

describe('the record of a native error', () => {
  async function recordNativeError() {
    const { errorLog, reportError } = createLog();
    const error = new Error('Call to function rejected. Error code 11: malformed');
    reportError(Object.assign(error, { code: 'ERR_INTERNAL_SQLITE_ERROR' }), 'query:tags');
    return (await errorLog.listRecords())[0];
  }

  test('has the error codes', async () => {
    const { codes } = await recordNativeError();

    expect(codes).toEqual(['ERR_INTERNAL_SQLITE_ERROR', 'Error code 11']);
  });

  test('has the stack frames', async () => {
    const { stackFrames } = await recordNativeError();

    expect(stackFrames[0]).toContain('errorLog.test');
  });
});

test('a record that cannot be stored is still listed', async () => {
  const { storage, reportError, listOperations } = createLog();
  storage.setItem = () => Promise.reject(new Error('ENOSPC'));

  reportError(new Error(), 'saveDraft');

  expect(await listOperations()).toEqual(['writeErrorLog', 'saveDraft']);
});

test('a damaged stored log is replaced', async () => {
  const { storage, reportError, listOperations } = createLog();
  await storage.setItem('errorLog', '[{');

  reportError(new Error(), 'saveDraft');

  expect(await listOperations()).toEqual(['readErrorLog', 'saveDraft']);
});

test('clear removes every record', async () => {
  const { errorLog, reportError, listOperations } = createLog();
  reportError(new Error(), 'saveDraft');

  await errorLog.clear();

  expect(await listOperations()).toEqual([]);
});
