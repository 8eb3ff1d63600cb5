import { existsSync } from 'node:fs';
import path from 'node:path';

import { type Browser, chromium } from 'playwright-core';

/** Without these, Chromium connects to Google's hosts at every start. */
const OFFLINE_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

/** Starts the headless browser at CHROMIUM_PATH, or else the `chromium` on PATH. */
export async function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH || findChromiumOnPath(),
    args: ['--disable-gpu', ...OFFLINE_FLAGS],
  });
}

function findChromiumOnPath(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'))
    .find((candidate) => existsSync(candidate));

  if (executablePath === undefined) {
    throw new Error('No "chromium" executable on PATH. Install Chromium or set CHROMIUM_PATH.');
  }
  return executablePath;
}
