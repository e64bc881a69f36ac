import assert from 'node:assert/strict';

import * as fc from 'fast-check';

import { ValidationError } from '../../src/diary/validation';
import { openApp } from '../support/patient';
import { ACTIONS } from './actions';
import { setClock } from './actions/device';
import { chooseWeighted, createRecord, zone } from './actions/inputs';
import { setupAnswers } from './actions/profile';
import { checkBackupRoundTrip } from './invariants/backup';
import { checkDiary } from './invariants/diary';
import { checkReminders } from './invariants/reminders';
import { createModel, ModelRefusal } from './model/state';

const MAX_STEP_COUNT = 450;
const BACKUP_INTERVAL_STEPS = 200;

/** Gives each step its own instant. The sum is under 5 s, so no trigger passes between steps. */
const STEP_DURATION_MS = 5;

const step = chooseWeighted(
  ...Object.entries(ACTIONS).map(([kind, { weight, input = {} }]) => [
    weight,
    fc.tuple(fc.constant(kind), createRecord(input)),
  ]),
);

export const arbitraryScenario = fc.noBias(
  createRecord({
    // Each is shortly before a daylight saving transition or a leap day.
    startDate: fc.constantFrom(
      '2027-03-12',
      '2027-03-26',
      '2027-09-03',
      '2027-10-29',
      '2028-02-26',
    ),
    zone,
    setupAnswers,
    steps: fc.array(step, { maxLength: MAX_STEP_COUNT, size: 'max' }),
  }),
);

async function catchRefusal(RefusalClass, action) {
  try {
    return { result: await action() };
  } catch (error) {
    if (error instanceof RefusalClass) return { refusal: error.message };
    throw error;
  }
}

/** Returns 'applied', 'refused', or null if the action had nothing to act on. */
async function runAction(model, app, kind, input) {
  setClock({ model, app }, model.epochMs + STEP_DURATION_MS);
  const context = { model, app, store: app.store, day: model.now.day + (input.dayOffset ?? 0) };
  const action = await ACTIONS[kind].prepare(context, input);
  if (!action) return null;

  const actual = await catchRefusal(ValidationError, action.run);
  await app.store.reminders.waitUntilIdle();
  const expected = await catchRefusal(ModelRefusal, () => action.updateModel?.(actual.result));
  if (expected.refusal) {
    assert.ok(actual.refusal, `${kind} was accepted, but requires that ${expected.refusal}`);
    return 'refused';
  }
  assert.ok(!actual.refusal, `${kind} is valid, but was refused as ${actual.refusal}`);
  if (!action.keepsUndo) model.undoDiary = null;
  return 'applied';
}

export async function runScenario({ startDate, steps, ...options }, onAction) {
  const app = await openApp({ now: `${startDate}T12:00:07Z`, zone: options.zone });
  const model = createModel(app.device.time.epochMs, options.zone);
  let takenDates = [];
  let actionCount = 0;

  async function runStep(kind, input) {
    const outcome = await runAction(model, app, kind, input);
    if (!outcome) return;
    onAction(kind, outcome);
    const previousTakenDates = takenDates;
    takenDates = checkDiary(model, app);
    if (!ACTIONS[kind].mayRemoveTaken) {
      const lostDates = previousTakenDates.filter((date) => !takenDates.includes(date));
      assert.equal(lostDates.length, 0, `${kind} lost the Taken doses of ${lostDates}`);
    }
    checkReminders(model, app);
    if (++actionCount % BACKUP_INTERVAL_STEPS === 0) await checkBackupRoundTrip(model, app);
  }

  for (const [kind, input] of steps) {
    if (!model.diary.profile && !ACTIONS[kind].runsBeforeSetup) {
      await runStep('completeSetup', options.setupAnswers);
    }
    await runStep(kind, input);
  }
  await checkBackupRoundTrip(model, app);
}
