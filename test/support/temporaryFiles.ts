import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'maknun-test-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

/** Returns a path in a new, empty directory that is deleted after the test file. */
export function createTemporaryPath(fileName: string): string {
  return path.join(mkdtempSync(path.join(rootDirectory, 'case-')), fileName);
}
