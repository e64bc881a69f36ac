import * as fc from 'fast-check';

import { ACTIONS } from './actions';
import { arbitraryScenario, runScenario } from './scenario';

/** Below Jest's timeout, which would hide the violation. */
const SHRINK_TIMEOUT_MS = 20_000;

/** Returns the error that `scenario` fails with, or undefined if it passes. */
const findViolation = (scenario, onAction) =>
  runScenario(scenario, onAction).catch((error) => error);

/** Only removes steps. fast-check also shrinks every input, which takes many minutes here. */
async function shrinkViolation(scenario, error) {
  const deadlineMs = Date.now() + SHRINK_TIMEOUT_MS;
  let { steps } = scenario;
  let cause = error;
  for (const size of [32, 16, 8, 4, 2, 1, 1]) {
    for (let start = steps.length - size; start >= 0 && Date.now() < deadlineMs; start -= size) {
      const remainingSteps = steps.toSpliced(start, size);
      const violation = await findViolation({ ...scenario, steps: remainingSteps });
      if (violation) [steps, cause] = [remainingSteps, violation];
    }
  }
  return { steps, cause };
}

/** Runs the scenario of `seed` and adds to `counts`. Rejects with its shortest failing steps. */
export async function runSeed(seed, counts) {
  const [scenario] = await fc.sample(arbitraryScenario, { seed, numRuns: 1 });
  const violation = await findViolation(scenario, (kind, outcome) => counts[kind][outcome]++);
  if (!violation) return;
  const { steps, cause } = await shrinkViolation(scenario, violation);
  const lines = [scenario.setup, ...steps].map((value) => JSON.stringify(value));
  throw new Error(`Seed ${seed}: ${cause.message}\n${lines.join('\n')}`, { cause });
}

export const createCounts = () =>
  Object.fromEntries(Object.keys(ACTIONS).map((kind) => [kind, { applied: 0, refused: 0 }]));

export const sumCounts = (counts) =>
  Object.values(counts).reduce((sum, { applied, refused }) => sum + applied + refused, 0);
