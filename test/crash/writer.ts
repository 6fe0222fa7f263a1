// Writes entries until it is killed, and prints the id of each one after its commit.
import { writeSync } from 'node:fs';

import { openDatabase } from '@/db/database';
import { commitWrite } from '@/db/write';

import { createFakeClock } from '../../dev/fakes/clock';
import { nodeCryptography } from '../support/nodeCryptography';
import { addEntry } from '../support/records';
import { createSqlCipherFile } from '../support/sqlCipherFile';

async function writeEntries(filePath: string, keyHex: string): Promise<never> {
  const database = await openDatabase(createSqlCipherFile(filePath), keyHex);
  const services = { clock: createFakeClock(), cryptography: nodeCryptography };
  for (let index = 0; ; index += 1) {
    const body = 'يوم جميل '.repeat(1 + ((index * 137) % 1_000));
    const entry = await commitWrite(database, services, (transaction) =>
      addEntry(transaction, { body, moodScore: 4 }),
    );
    writeSync(process.stdout.fd, `${entry.id}\n`);
  }
}

const [filePath = '', keyHex = ''] = process.argv.slice(2);
void writeEntries(filePath, keyHex);
