import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const candidatePaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory: string) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export function launchBrowser(): Promise<Browser> {
  // Without a GPU, Chromium's emulation of one is slower than its software renderer.
  const args = ['--disable-quic', '--disable-gpu'];
  return chromium.launch({ executablePath: findChromium(), args });
}
