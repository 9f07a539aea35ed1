import type { LaunchOptions } from 'playwright-core';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** How to start the Chromium that the CHROMIUM setting names, or else the one on PATH. */
export function chromiumOptions(): LaunchOptions {
  const names = process.env.CHROMIUM ? [process.env.CHROMIUM] : NAMES;
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`Could not find ${names[0]}. Install Chromium, or set CHROMIUM to its path.`);
  }
  // Playwright itself turns off background networking, updates and sync.
  return { executablePath, args: ['--disable-quic'] };
}
