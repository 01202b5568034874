import { existsSync } from 'node:fs';
import { chromium } from 'playwright-core';
import { CommandError } from '../commands/CommandError.js';
import { findExecutable } from '../commands/findExecutable.js';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_CHROME_PATH = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** Starts headless Chromium from `CHROMIUM_PATH` or PATH. The caller closes it. */
export function launchBrowser() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    [...EXECUTABLE_NAMES.map(findExecutable), MAC_CHROME_PATH].filter(Boolean).find(existsSync);
  if (!executablePath) {
    throw new CommandError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
}
