import * as fc from 'fast-check';

import { addDays } from '../../src/diary/time/day';
import { ValidationError } from '../../src/diary/validation';
import { createPatient } from '../support/patient';
import { ACTIONS } from './actions';
import { chooseWeighted, createRecord, unit, zone } from './inputs';
import { PROPERTIES } from './properties';
import { listChangedDays, takeSnapshot } from './snapshot';

const STEP_COUNT = 100;

/** Gives each step its own instant. */
const STEP_DURATION_MS = 5;

const arbitraryStep = chooseWeighted(
  ...Object.entries(ACTIONS).map(([kind, { weight, input = {} }]) => [
    weight,
    fc.tuple(fc.constant(kind), createRecord(input)),
  ]),
);

export const arbitraryScenario = fc.noBias(
  createRecord({
    setup: createRecord({
      // Each is shortly before a daylight saving transition or a leap day.
      now: fc
        .constantFrom('2027-03-12', '2027-03-26', '2027-09-03', '2027-10-29', '2028-02-26')
        .map((date) => `${date}T12:00:07Z`),
      zone,
      unit,
      strength: fc.constantFrom(5, 5, 1, null),
      settings: createRecord({
        followUpMinutes: fc.constantFrom(null, 30, 120),
        reminderShowsAmount: fc.boolean(),
      }),
    }),
    steps: fc.array(arbitraryStep, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
  }),
);

async function runAction(action) {
  try {
    return { result: await action.run(), rejectionReason: null };
  } catch (error) {
    if (error instanceof ValidationError) return { rejectionReason: error.reason };
    throw error;
  }
}

async function runCheck(name, check, step) {
  try {
    await check(step);
  } catch (cause) {
    throw new Error(`"${name}" is violated after ${step.kind}: ${cause.message}`, { cause });
  }
}

/** Runs `[kind, input]` steps on `app`, and calls `onAction(kind, outcome)` for each that acts. */
export async function runSteps(app, steps, onAction = () => {}) {
  const memory = {};
  let before = await takeSnapshot(app);
  for (const [stepIndex, [kind, input]] of steps.entries()) {
    app.device.time.epochMs += STEP_DURATION_MS;
    const day = addDays(before.today, input.dayOffset ?? 0);
    const action = await ACTIONS[kind].prepare({ app, before, day, memory }, input);
    if (!action) continue;

    const { result, rejectionReason } = await runAction(action);
    await app.store.reminders.waitUntilIdle();
    const after = await takeSnapshot(app, before);
    const changedDays = listChangedDays(before, after);
    const step = { app, kind, action, result, rejectionReason, before, after, changedDays, memory };
    onAction(kind, rejectionReason ? 'refused' : 'applied');

    if (!rejectionReason && action.check)
      await runCheck('a save shows what was entered', action.check, step);
    // Counted from the end, so that a shrunk scenario still checks everything after its last step.
    const remainingCount = steps.length - 1 - stepIndex;
    for (const [name, { interval = 1, check }] of Object.entries(PROPERTIES)) {
      if (remainingCount % interval === 0) await runCheck(name, check, step);
    }
    before = after;
  }
}

export const runScenario = async ({ setup, steps }, onAction) =>
  runSteps(await createPatient(setup), steps, onAction);
