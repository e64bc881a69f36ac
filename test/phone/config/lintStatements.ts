import { spawnSync } from 'node:child_process';

/** Lints `statements`, one a line, as a file in src/. Returns a function that lists a statement's problems. */
export function lintStatements(statements) {
  // Typed linting accepts only the name of a file that exists. Its content comes from stdin.
  const args = ['--stdin', '--stdin-filename', 'src/phone/device.ts', '--format', 'json'];
  const { stdout } = spawnSync(process.execPath, ['node_modules/eslint/bin/eslint.js', ...args], {
    input: statements.join('\n'),
    stdio: ['pipe', 'pipe', 'inherit'],
    // In single-run mode, typescript-eslint parses the file on disk instead of stdin.
    env: { ...process.env, TSESTREE_SINGLE_RUN: 'false' },
  });
  const { messages } = JSON.parse(stdout)[0];
  return (statement) => messages.filter(({ line }) => statements[line - 1] === statement);
}
