import { env } from 'node:process';

import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's launch options for the Chromium on PATH, or the one that CHROMIUM_PATH names. */
export function getChromiumOptions(): { executablePath: string; args: string[] } {
  // Expo's global types declare every environment variable as `any`.
  const configuredPath = env.CHROMIUM_PATH as string | undefined;
  const executablePath =
    configuredPath ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`CHROMIUM_PATH is unset and PATH has none of: ${EXECUTABLE_NAMES.join(', ')}`);
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
