import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

/** Runs a script of this directory in a new Node process with a 256 MB heap. */
export const runChild = (scriptName, ...scriptArguments) =>
  spawnSync(
    process.execPath,
    [
      '--max-old-space-size=256',
      '--no-warnings',
      '--import=tsx',
      join(__dirname, scriptName),
      ...scriptArguments,
    ],
    // Jest cannot time out a synchronous call.
    { encoding: 'utf8', timeout: 600_000 },
  );
