import { createCounts, runSeed } from './runSimulation';

const MIN_SCENARIO_COUNT = 15;
const MAX_SCENARIO_COUNT = 60;

test('every property holds after actions of every kind', async () => {
  const counts = createCounts();
  const listUnappliedKinds = () => Object.keys(counts).filter((kind) => counts[kind].applied === 0);
  for (let seed = 1; seed <= MAX_SCENARIO_COUNT; seed++) {
    await runSeed(seed, counts);
    if (seed >= MIN_SCENARIO_COUNT && listUnappliedKinds().length === 0) break;
  }
  expect(listUnappliedKinds()).toEqual([]);
});
