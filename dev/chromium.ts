import { env } from 'node:process';

import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Each starts a renderer process for every window, which costs more than printing a page.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's. Of its entries, these delay input or use the network.
  'PaintHolding',
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

const CHROMIUM_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  `--disable-features=${DISABLED_FEATURES.join()}`,
  // A page lives for seconds, which is too short to repay V8's background threads.
  '--js-flags=--no-turbofan --single-threaded-gc',
];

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
  return { executablePath, args: CHROMIUM_ARGUMENTS };
}
