import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

// The headless shell is the same engine without the browser's own interface, and starts faster.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

// Chromium then resolves no host name, so nothing can leave this computer.
export const OFFLINE_ARGUMENTS = [
  '--disable-quic',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
];

export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap((name) =>
      process.env.PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
    ).find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH.`);
  }
  return executablePath;
}

/** Starts headless Chromium. */
export function launchChromium() {
  return chromium.launch({
    executablePath: findChromium(),
    args: OFFLINE_ARGUMENTS,
  });
}
