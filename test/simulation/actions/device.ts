import * as fc from 'fast-check';

import { addDays } from '../../../src/diary/time/day';
import { getEpochMs, HOUR_MS, MINUTE_MS, resolveInstant } from '../../../src/diary/time/instant';
import { readMissed } from '../../../src/store/intake/intakes';
import { readMonth } from '../../../src/store/plan/doses';
import { readTrends } from '../../../src/store/trends';
import { chooseWeighted, time, zone } from '../inputs';

const DAY_MS = 24 * HOUR_MS;

const createCount = (max) => fc.integer({ min: 1, max });

const defineEvent = (weight, input, runEvent) => ({
  weight,
  input,
  prepare: (context, values) => ({ keepsRecords: true, run: () => runEvent(context, values) }),
});

/** The clock moves by whole minutes while the app is closed, and then the patient opens it. */
async function returnAfter(app, durationMs, isColdStart) {
  const epochMs = app.device.time.epochMs + Math.ceil(durationMs / MINUTE_MS) * MINUTE_MS;
  await app.advanceClockTo(new Date(epochMs).toISOString());
  await (isColdStart ? app.restart() : app.store.refreshState());
}

const defineClockChange = (weight, input, getDurationMs) =>
  defineEvent(weight, { ...input, isColdStart: fc.boolean() }, ({ app }, values) =>
    returnAfter(app, getDurationMs(values, app), values.isColdStart),
  );

export const deviceActions = {
  passMinutes: defineClockChange(
    4,
    { minutes: createCount(800) },
    ({ minutes }) => minutes * MINUTE_MS,
  ),
  passNextReminder: defineClockChange(8, { minutes: fc.nat(20) }, ({ minutes }, { device }) => {
    const delaysMs = [...device.reminders.pending.values()].map(({ at }) =>
      Math.max(0, at.epochMs - device.time.epochMs),
    );
    return Math.min(...delaysMs, DAY_MS) + minutes * MINUTE_MS;
  }),
  passDays: defineClockChange(5, { days: createCount(3), time }, (input, app) => {
    const now = app.store.now();
    const wallTime = { day: addDays(now.day, input.days), time: input.time };
    return getEpochMs(resolveInstant(wallTime, now.zone)) - now.epochMs;
  }),
  passWeeks: defineClockChange(
    1,
    { days: fc.integer({ min: 25, max: 70 }) },
    ({ days }) => days * DAY_MS,
  ),
  setClockBack: defineClockChange(
    2,
    { minutes: chooseWeighted([1, createCount(180)], [1, createCount(6000)]) },
    ({ minutes }) => -minutes * MINUTE_MS,
  ),
  setClockAheadAndBack: defineEvent(1, { days: createCount(4000) }, async ({ app }, { days }) => {
    await returnAfter(app, days * DAY_MS);
    await returnAfter(app, -days * DAY_MS);
  }),
  changeZone: defineEvent(3, { zone, flightHours: fc.nat(22) }, ({ app }, input) => {
    const arrival = new Date(app.device.time.epochMs + input.flightHours * HOUR_MS);
    return app.returnAt(arrival.toISOString(), input.zone);
  }),
  restartApp: defineEvent(1, {}, ({ app }) => app.restart()),
  forceStopApp: defineEvent(1, {}, ({ app }) => {
    app.device.reminders.forceStop();
    return app.restart();
  }),
  viewDiary: defineEvent(
    1,
    { dayOffset: fc.integer({ min: -40, max: 800 }) },
    async ({ app, day }) => {
      await readMonth(app.store, day);
      await readTrends(app.store, null);
      await readMissed(app.store);
    },
  ),
};
