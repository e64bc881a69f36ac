import { formatWithOptions } from 'node:util';

let warnings = [];

/** Receives `console.warn`, `console.error` and `device.logError`. */
export function recordWarning(...parameters) {
  // React logs a caught error together with its whole fiber tree.
  warnings.push(formatWithOptions({ depth: 0, maxStringLength: 500 }, ...parameters));
}

/** Asserts that a warning or error matching `pattern` was logged, and exempts it in this test. */
export function expectWarning(pattern) {
  expect(warnings).toContainEqual(expect.stringMatching(pattern));
  warnings = warnings.filter((message) => !pattern.test(message));
}

export function assertNoWarnings() {
  const messages = [...new Set(warnings.splice(0))];
  if (messages.length > 0)
    throw new Error(`Unexpected warnings or errors:\n${messages.join('\n\n')}`);
}
