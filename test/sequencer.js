const { default: DefaultSequencer } = require('@jest/test-sequencer');

/**
 * The first file fills Babel's cache, which all native projects share. The Node files occupy the
 * other workers meanwhile, so that no module is transformed twice.
 */
const SLOW_TESTS = [
  /^native-ios .*screens\.test/,
  /^(node|config) .*(failedWrites|failedStartup|largeFiles|simulation|properties|ownFiles|prebuild|lintRules)\.test/,
  /screens\.test/,
  /tour\.test|ChartSurface\.test|startup\.test/,
];

function getStartIndex({ context, path }) {
  const index = SLOW_TESTS.findIndex((pattern) =>
    pattern.test(`${context.config.displayName.name} ${path}`),
  );
  return index === -1 ? SLOW_TESTS.length : index;
}

/**
 * Starts the slowest files first. Without cached durations Jest orders files by size, which starts
 * these last and leaves the other workers idle.
 */
module.exports = class SlowFirstSequencer extends DefaultSequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => getStartIndex(a) - getStartIndex(b));
  }
};
