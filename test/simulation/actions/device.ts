import * as fc from 'fast-check';

import { convertWallTime, DAY_MS, MINUTE_MS } from '../model/calendar';
import { HORIZON_DAY } from '../model/state';
import { chooseWeighted, time, zone } from './inputs';

/** Leaves room for the farthest day that an action can generate. */
const MAX_EPOCH_MS = (HORIZON_DAY - 400) * DAY_MS;

export function setClock({ model, app }, epochMs, clockZone = model.zone) {
  Object.assign(model, { epochMs, zone: clockZone });
  Object.assign(app.device.time, { epochMs, zone: clockZone });
  app.device.reminders.deliverDue();
}

async function restartApp({ model, app }) {
  model.testReminderMs = null;
  await app.restart();
}

const defineEvent = (weight, input, runEvent) => ({
  weight,
  input,
  runsBeforeSetup: true,
  prepare: (context, values) => ({ keepsUndo: true, run: () => runEvent(context, values) }),
});

/** The clock moves by whole minutes while the app is closed, and then the patient opens it. */
async function returnAfter(context, durationMs, isColdStart) {
  const epochMs = context.model.epochMs + Math.ceil(durationMs / MINUTE_MS) * MINUTE_MS;
  if (epochMs < MAX_EPOCH_MS) setClock(context, epochMs);
  await (isColdStart ? restartApp(context) : context.app.store.refreshState());
}

const defineClockChange = (weight, input, getDurationMs) =>
  defineEvent(weight, { ...input, isColdStart: fc.boolean() }, (context, values) =>
    returnAfter(context, getDurationMs(values, context), values.isColdStart),
  );

const createCount = (max) => fc.integer({ min: 1, max });

export const deviceActions = {
  passMinutes: defineClockChange(
    4,
    { minutes: createCount(800) },
    ({ minutes }) => minutes * MINUTE_MS,
  ),
  passNextReminder: defineClockChange(8, { minutes: fc.nat(20) }, ({ minutes }, { model, app }) => {
    const triggerTimes = [...app.device.reminders.pending.values()].map(({ at }) => at.epochMs);
    return Math.min(...triggerTimes, model.epochMs + DAY_MS) - model.epochMs + minutes * MINUTE_MS;
  }),
  passDays: defineClockChange(
    4,
    { days: createCount(3), time },
    (input, { model }) =>
      convertWallTime(model.now.day + input.days, input.time, model.zone).epochMs - model.epochMs,
  ),
  stayAway: defineClockChange(
    1,
    { days: fc.integer({ min: 25, max: 120 }) },
    ({ days }) => days * DAY_MS,
  ),
  setClockBack: defineClockChange(
    2,
    { minutes: chooseWeighted([1, createCount(180)], [1, createCount(6000)]) },
    ({ minutes }) => -minutes * MINUTE_MS,
  ),
  setClockAheadAndBack: defineEvent(1, { days: createCount(200) }, async (context, { days }) => {
    const { epochMs } = context.model;
    await returnAfter(context, days * DAY_MS);
    await returnAfter(context, epochMs - context.model.epochMs);
  }),
  changeZone: defineEvent(3, { zone }, async (context, input) => {
    setClock(context, context.model.epochMs, input.zone);
    await context.store.refreshState();
  }),
  restart: defineEvent(1, {}, restartApp),
  forceStop: defineEvent(1, {}, async (context) => {
    context.app.device.reminders.forceStop();
    await restartApp(context);
  }),
};
