import {
  createSqliteConnection,
  MAX_IDLE_PARAMETER_LENGTH,
  MAX_IDLE_STATEMENT_COUNT,
} from '@/platform/sqliteConnection';

import { openSqlCipherConnection } from '../support/sqlCipherFile';

/** A statement returns its parameters, or rejects when the first is "fail". */
function openConnection() {
  const openStatements = new Set();
  const prepareAsync = jest.fn(async (source) => {
    let boundValues;
    const statement = {
      source,
      async executeAsync(parameters) {
        if (parameters[0] === 'fail') throw new Error('constraint failed');
        boundValues = parameters;
        return { getAllAsync: async () => boundValues };
      },
      finalizeAsync: async () => void openStatements.delete(statement),
    };
    openStatements.add(statement);
    return statement;
  });
  const connection = createSqliteConnection({ prepareAsync, closeAsync: jest.fn() });
  const listOpenSources = () => [...openStatements].map(({ source }) => source);
  return { connection, prepareAsync, listOpenSources };
}

test('a repeated query is prepared once', async () => {
  const { connection, prepareAsync } = openConnection();

  await connection.query('SELECT ?', [1]);
  await connection.query('SELECT ?', [2]);

  expect(prepareAsync).toHaveBeenCalledTimes(1);
});

test('two equal queries that overlap each get their own rows', async () => {
  const { connection } = openConnection();
  await connection.query('SELECT ?', [0]);

  const results = await Promise.all([1, 2].map((value) => connection.query('SELECT ?', [value])));

  expect(results).toEqual([[1], [2]]);
});

test('the least recently used statement is finalized beyond the limit', async () => {
  const { connection, listOpenSources } = openConnection();
  const sources = Array.from({ length: MAX_IDLE_STATEMENT_COUNT }, (_, index) => `SELECT ${index}`);

  for (const source of [...sources, 'SELECT 0', 'SELECT -1']) await connection.query(source);

  expect(listOpenSources()).toEqual(['SELECT 0', ...sources.slice(2), 'SELECT -1']);
});

test('a statement with long parameters is finalized', async () => {
  const { connection, listOpenSources } = openConnection();

  await connection.query('SELECT ?, ?', ['text', new Uint8Array(MAX_IDLE_PARAMETER_LENGTH)]);

  expect(listOpenSources()).toEqual([]);
});

test('a failed statement is finalized', async () => {
  const { connection, listOpenSources } = openConnection();

  await expect(connection.query('SELECT ?', ['fail'])).rejects.toThrow('constraint failed');

  expect(listOpenSources()).toEqual([]);
});

test('closing finalizes every statement', async () => {
  const { connection, listOpenSources } = openConnection();
  await Promise.all(['SELECT 1', 'SELECT 1', 'SELECT 2'].map((source) => connection.query(source)));

  await connection.close();

  expect(listOpenSources()).toEqual([]);
});

test('a kept statement follows a change of the schema', async () => {
  const connection = openSqlCipherConnection(':memory:');
  await connection.execute('CREATE TABLE items (first); INSERT INTO items VALUES (1)');
  await connection.query('SELECT * FROM items');

  await connection.execute('DROP TABLE items; CREATE TABLE items AS SELECT 2 AS second');

  expect(await connection.query('SELECT * FROM items')).toEqual([{ second: 2 }]);
});
