import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { memoize } from '../../src/memoize';

/** A bundle starts several times faster than the same script under a TypeScript loader. */
const bundleScript = memoize((scriptName) => {
  const entryPoints = [join(__dirname, scriptName)];
  return buildSync({ entryPoints, bundle: true, platform: 'node', write: false }).outputFiles[0]
    .text;
});

/** Runs a script of this directory in a new Node process with a 256 MB heap. */
export const runChild = (scriptName, ...scriptArguments) =>
  spawnSync(
    process.execPath,
    ['--max-old-space-size=256', '--no-warnings', '-', ...scriptArguments],
    // Jest cannot time out a synchronous call.
    { input: bundleScript(scriptName), encoding: 'utf8', timeout: 600_000 },
  );
