// Usage: npm run soak [-- <seed>]
import { fork } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { inspect } from 'node:util';

import { ACTIONS } from './actions';
import { runSimulation } from './runSimulation';

const MIN_ACTION_COUNT = 200_000;
const MIN_COUNT_PER_KIND = 1000;
const RUNS_PER_BATCH = 20;
const WORKER_COUNT = 2;

async function runBatch(seed) {
  const actions = [];
  try {
    await runSimulation({ seed, numRuns: RUNS_PER_BATCH }, (kind, outcome) =>
      actions.push({ kind, outcome }),
    );
    return { actions };
  } catch (error) {
    return { actions, violation: inspect(error) };
  }
}

async function runSoak(firstSeed) {
  if (!Number.isInteger(firstSeed)) throw new Error('seed must be an integer');
  console.log(`seed: ${firstSeed}`);
  const counts = Object.fromEntries(
    Object.keys(ACTIONS).map((kind) => [kind, { applied: 0, refused: 0 }]),
  );
  const getLowestCount = () =>
    Math.min(...Object.values(counts).map(({ applied, refused }) => applied + refused));
  let nextSeed = firstSeed;
  let actionCount = 0;
  let violationCount = 0;
  const isComplete = () =>
    actionCount >= MIN_ACTION_COUNT && getLowestCount() >= MIN_COUNT_PER_KIND;

  async function runWorker() {
    const worker = fork(__filename, ['--worker']);
    worker.on('exit', (exitCode, signal) => {
      if (exitCode !== 0) throw new Error(`Worker failed: exitCode=${exitCode} signal=${signal}`);
    });
    while (violationCount === 0 && !isComplete()) {
      const seed = nextSeed++;
      worker.send(seed);
      const [{ actions, violation }] = await once(worker, 'message');
      for (const { kind, outcome } of actions) counts[kind][outcome]++;
      actionCount += actions.length;
      if (violation) violationCount++;
      console.log(`seed ${seed}: ${violation ?? `passed, ${actionCount} actions so far`}`);
    }
    worker.disconnect();
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));

  console.table(counts);
  console.log(`seed: ${firstSeed}`);
  console.log(`actions: ${actionCount} (each kind at least ${getLowestCount()} times)`);
  console.log(`violations: ${violationCount}`);
  if (violationCount > 0) process.exitCode = 1;
}

const [argument] = process.argv.slice(2);
if (argument === '--worker')
  process.on('message', async (seed) => process.send(await runBatch(seed)));
else runSoak(Number(argument ?? randomInt(2 ** 30)));
