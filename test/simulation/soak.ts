import { randomInt } from 'node:crypto';

import { createCounts, runSeed, sumCounts } from './runSimulation';

const DEFAULT_ACTION_COUNT = 200_000;

async function runSoak(firstSeed = randomInt(2 ** 30), actionCount = DEFAULT_ACTION_COUNT) {
  if (!Number.isInteger(firstSeed) || !Number.isInteger(actionCount) || actionCount < 1) {
    throw new Error('Usage: npm run soak -- [seed] [actionCount]');
  }
  console.log(`seed: ${firstSeed}`);
  const counts = createCounts();
  for (let seed = firstSeed; sumCounts(counts) < actionCount; seed++) {
    await runSeed(seed, counts);
    if (seed % 100 === 0) console.log(`${sumCounts(counts)} actions so far`);
  }
  console.table(counts);
  console.log(`actions: ${sumCounts(counts)}, violations: 0`);
}

runSoak(...process.argv.slice(2).map(Number)).catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
