import * as fc from 'fast-check';

import { arbitraryScenario, runScenario } from './scenario';

/** Below Jest's timeout, which would hide the violation. */
const SHRINK_TIMEOUT_MS = 60_000;

/** Returns the error that `scenario` fails with, or undefined if it passes. */
const findViolation = (scenario) => runScenario(scenario, () => {}).catch((error) => error);

/** Only removes steps. fast-check also shrinks every input, which takes many minutes here. */
async function shrinkFailure(scenario, error) {
  const deadlineMs = Date.now() + SHRINK_TIMEOUT_MS;
  let { steps } = scenario;
  let cause = error;
  for (let size = Math.floor(steps.length / 2); size > 0; size = Math.floor(size / 2)) {
    for (let start = steps.length - size; start >= 0 && Date.now() < deadlineMs; start -= size) {
      const remainingSteps = steps.toSpliced(start, size);
      const violation = await findViolation({ ...scenario, steps: remainingSteps });
      if (violation) [steps, cause] = [remainingSteps, violation];
    }
  }
  const lines = [{ ...scenario, steps: undefined }, ...steps].map((value) => JSON.stringify(value));
  return new Error(`Violation in this scenario:\n${lines.join('\n')}`, { cause });
}

/** Calls `onAction(kind, outcome)` for each action. Rejects with the shrunk scenario on a violation. */
export async function runSimulation({ seed, numRuns }, onAction) {
  for (const scenario of await fc.sample(arbitraryScenario, { seed, numRuns })) {
    try {
      await runScenario(scenario, onAction);
    } catch (error) {
      throw await shrinkFailure(scenario, error);
    }
  }
}
