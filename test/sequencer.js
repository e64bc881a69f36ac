const { default: DefaultSequencer } = require('@jest/test-sequencer');

/** The tours come last, because they reuse the modules that the screen tests have transformed. */
const SLOW_TEST_FILES = [
  'screens.test.ts',
  'largeFiles.test.ts',
  'simulation.test.ts',
  'failedWrites.test.ts',
  'prebuild.test.ts',
  'tour.test.ts',
];

function getStartIndex({ path }) {
  const index = SLOW_TEST_FILES.findIndex((fileName) => path.endsWith(fileName));
  return index === -1 ? SLOW_TEST_FILES.length : index;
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
