import { spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

const PORT = 8199;
const STARTUP_TIMEOUT_SECONDS = 300;

export interface PreviewServer {
  url: string;
  stop(): void;
}

/** Runs `npm run dev`, unless PREVIEW_URL names a preview that is already running. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const runningUrl: string | undefined = process.env.PREVIEW_URL;
  if (runningUrl) return { url: runningUrl, stop: () => undefined };

  const url = `http://localhost:${PORT}`;
  const server = spawn('npm', ['run', 'dev', '--', '--port', String(PORT)], {
    detached: true,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, BROWSER: 'none' },
  });
  // A negative id signals the whole process group, Metro's workers included.
  const stop = () => void (server.pid && server.exitCode === null && process.kill(-server.pid));

  for (let second = 0; second < STARTUP_TIMEOUT_SECONDS && server.exitCode === null; second += 1) {
    const html = await fetch(url).then(
      (response) => response.text(),
      () => '',
    );
    const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
    if (bundlePath) {
      // The first request builds the bundle, which can outlast a page's load timeout.
      await (await fetch(url + bundlePath)).arrayBuffer();
      return { url, stop };
    }
    await setTimeout(1_000);
  }
  stop();
  throw new Error(`npm run dev did not serve ${url}.`);
}
