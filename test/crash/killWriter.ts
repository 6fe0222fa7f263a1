// Kills a writing process at random moments, and checks the encrypted file after each kill.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openDatabase } from '@/db/database';

import { createSqlCipherFile } from '../support/sqlCipherFile';
import { TEST_KEY_HEX } from '../support/testDatabase';

const KILL_COUNT = 200;
const MAX_KILL_DELAY_MILLISECONDS = 25;

/** Resolves to the ids that the writer acknowledged before it died. */
async function runWriterUntilKilled(filePath: string): Promise<string[]> {
  const writerPath = path.join(__dirname, 'writer.ts');
  const writer = spawn(process.execPath, ['--import', 'tsx', writerPath, filePath, TEST_KEY_HEX], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  writer.stdout.on('data', (chunk) => (output += chunk));
  writer.stdout.once('data', () => {
    setTimeout(() => writer.kill('SIGKILL'), randomInt(MAX_KILL_DELAY_MILLISECONDS));
  });
  const [, signal] = await once(writer, 'close');
  assert.equal(signal, 'SIGKILL', 'The writer exited before it was killed.');
  return output.split('\n').slice(0, -1);
}

async function verifyFile(filePath: string, acknowledgedIds: string[]): Promise<void> {
  const database = await openDatabase(createSqlCipherFile(filePath), TEST_KEY_HEX);
  await database.read(async (sql) => {
    assert.deepEqual(await sql.query('PRAGMA integrity_check'), [{ integrity_check: 'ok' }]);
    const [counts] = await sql.query(
      `SELECT (SELECT count(*) FROM json_each(?) WHERE value NOT IN (SELECT id FROM entries)) AS lost,
         (SELECT count(*) FROM mood_logs) - (SELECT count(*) FROM entries) AS extraMoodLogs,
         (SELECT count(*) FROM entries) - (SELECT count(DISTINCT value)
           FROM search_words, json_each('[' || record_numbers || ']')) AS unindexedEntries`,
      [JSON.stringify(acknowledgedIds)],
    );
    assert.deepEqual(counts, { lost: 0, extraMoodLogs: 0, unindexedEntries: 0 });
  });
  await database.close();
}

async function runCrashTest(): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'maknun-crash-'));
  const filePath = path.join(directory, 'journal.db');
  const acknowledgedIds: string[] = [];
  try {
    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
      acknowledgedIds.push(...(await runWriterUntilKilled(filePath)));
      await verifyFile(filePath, acknowledgedIds);
    }
  } finally {
    rmSync(directory, { recursive: true });
  }
  console.log(`All ${acknowledgedIds.length} acknowledged writes survived ${KILL_COUNT} kills.`);
}

void runCrashTest();
