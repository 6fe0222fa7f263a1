import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_ROOT = path.join(__dirname, '..');

/** Runs a binary of node_modules in `projectRoot`, offline, and returns its standard output. */
export function runTool(
  projectRoot: string,
  toolName: string,
  toolArguments: string[],
  environment: Record<string, string> = {},
): string {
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
      ...environment,
    },
  });
}
