import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const REPOSITORY_ROOT = path.join(__dirname, '../..');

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

/** Runs a binary of node_modules in `projectRoot`, offline, and returns its standard output. */
export function runTool(projectRoot: string, toolName: string, toolArguments: string[]): string {
  return execFileSync(path.join(REPOSITORY_ROOT, 'node_modules/.bin', toolName), toolArguments, {
    cwd: projectRoot,
    encoding: 'utf8',
    stdio: 'pipe',
    // Jest sets NODE_ENV to test, which would change what Babel and Metro emit.
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}

/** Generates the native project in a temporary copy of the repository and returns that copy. */
export function prebuildProject(platform: 'ios' | 'android'): string {
  const projectRoot = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectRoot, input), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'));
  runTool(projectRoot, 'expo', ['prebuild', '--no-install', '--platform', platform]);
  return projectRoot;
}

/** Returns the Expo modules, local ones included, that autolinking adds to the native build. */
export function listLinkedModules(projectRoot: string, platform: 'apple' | 'android') {
  const toolArguments = ['resolve', '--platform', platform, '--json'];
  return JSON.parse(runTool(projectRoot, 'expo-modules-autolinking', toolArguments)).modules;
}
