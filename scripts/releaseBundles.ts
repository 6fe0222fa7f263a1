import { readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT, runTool } from './runTool';

export const PLATFORMS = ['ios', 'android'];

export function readJson(...pathSegments: string[]) {
  return JSON.parse(readFileSync(path.join(...pathSegments), 'utf8'));
}

export function exportReleaseBundles(outputDirectory: string): void {
  runTool(REPOSITORY_ROOT, 'expo', [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory],
    ...['--source-maps', '--dump-assetmap', '--no-bytecode'],
  ]);
}

/** Returns each source file of an exported bundle, as a path from the repository root. */
export function listBundledSources(outputDirectory: string, platform: string): string[] {
  const { bundle } = readJson(outputDirectory, 'metadata.json').fileMetadata[platform];
  return readJson(outputDirectory, `${bundle}.map`).sources;
}
