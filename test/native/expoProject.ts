import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { REPOSITORY_ROOT, runTool } from '../../scripts/runTool';

export const LOCAL_MODULE_NAMES = [
  'biometric-enrollment',
  'device-clock',
  'device-privacy',
  'home-widget',
  'store-billing',
];

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'src',
  'targets',
];

export function createTemporaryDirectory(): string {
  return mkdtempSync(path.join(tmpdir(), 'maknun-'));
}

export function deleteDirectory(directory: string): void {
  rmSync(directory, { recursive: true, force: true });
}

/** Generates the native project in a temporary copy of the repository and returns that copy. */
export function prebuildProject(
  platform: 'ios' | 'android',
  environment?: Record<string, string>,
): string {
  const projectRoot = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectRoot, input), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'));
  runTool(projectRoot, 'expo', ['prebuild', '--no-install', '--platform', platform], environment);
  return projectRoot;
}

/** Returns the Expo modules, local ones included, that autolinking adds to the native build. */
export function listLinkedModules(projectRoot: string, platform: 'apple' | 'android') {
  const toolArguments = ['resolve', '--platform', platform, '--json'];
  return JSON.parse(runTool(projectRoot, 'expo-modules-autolinking', toolArguments)).modules;
}
