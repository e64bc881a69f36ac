import { randomInt } from 'node:crypto';

import { createCounts, runSeed, sumCounts } from './runSimulation';

const DEFAULT_ACTION_COUNT = 20_000;

/** fast-check reduces a seed to 32 bits. */
const SEED_COUNT = 2 ** 32;

/**
 * The distance between the seeds of a soak's scenarios. It is odd, so no scenario repeats, and it is
 * `SEED_COUNT` divided by the golden ratio, so soaks from nearby seeds share none.
 */
const SEED_INCREMENT = 0x9e3779b9;

async function runSoak(firstSeed = randomInt(SEED_COUNT), actionCount = DEFAULT_ACTION_COUNT) {
  if (!Number.isInteger(firstSeed) || !Number.isInteger(actionCount) || actionCount < 1) {
    throw new Error('Usage: npm run soak -- [seed] [actionCount]');
  }
  console.log(`seed: ${firstSeed}`);
  const counts = createCounts();
  for (let index = 0; sumCounts(counts) < actionCount; index++) {
    await runSeed((firstSeed + index * SEED_INCREMENT) % SEED_COUNT, counts);
    if ((index + 1) % 25 === 0) console.log(`${sumCounts(counts)} actions so far`);
  }
  console.table(counts);
  console.log(`actions: ${sumCounts(counts)}, violations: 0`);
}

runSoak(...process.argv.slice(2).map(Number)).catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
