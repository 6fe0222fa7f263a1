import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildPackageNotices } from './packageNotices';
import { exportReleaseBundles } from './releaseBundles';
import { REPOSITORY_ROOT } from './runTool';

const NOTICES_PATH = path.join(REPOSITORY_ROOT, 'src/features/about/packageNotices.json');

const bundleDirectory = mkdtempSync(path.join(tmpdir(), 'maknun-'));
try {
  exportReleaseBundles(bundleDirectory);
  writeFileSync(NOTICES_PATH, `${JSON.stringify(buildPackageNotices(bundleDirectory), null, 2)}\n`);
} finally {
  rmSync(bundleDirectory, { recursive: true });
}
