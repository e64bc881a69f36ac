import * as fc from 'fast-check';

import { getEpochMs, HOUR_MS, resolveInstant } from '../../../src/diary/time/instant';
import { chooseWeighted, zone } from '../inputs';

const passHours = (app, hours, newZone) =>
  app.advanceClockTo(new Date(app.device.time.epochMs + hours * HOUR_MS).toISOString(), newZone);

/** As on iOS, each trigger follows local time, and one whose time was skipped never fires. */
function moveTriggersToLocalTime({ reminders: { pending }, time }) {
  for (const [id, notification] of pending) {
    const epochMs = getEpochMs(resolveInstant(notification.at, time.zone));
    if (epochMs <= time.epochMs) pending.delete(id);
    else pending.set(id, { ...notification, at: { ...notification.at, epochMs } });
  }
}

export const travelActions = {
  flyWithAppClosed: {
    weight: 3,
    input: { zone, flightHours: fc.nat(22), closedHours: fc.nat(20), isIos: fc.boolean() },
    prepare: ({ app }, input) => ({
      keepsRecords: true,
      async run() {
        await passHours(app, input.flightHours, input.zone);
        if (input.isIos) moveTriggersToLocalTime(app.device);
        await passHours(app, input.closedHours);
        await app.restart();
      },
    }),
  },
  setClockAhead: {
    weight: 2,
    input: { hours: chooseWeighted([1, fc.constant(24)], [1, fc.integer({ min: 1, max: 100 })]) },
    prepare: ({ app }, { hours }) => ({
      keepsRecords: true,
      async run() {
        await passHours(app, hours);
        await app.store.refreshState();
      },
    }),
  },
  correctClock: {
    weight: 3,
    prepare: ({ app, memory: { clockErrorMs } }) =>
      clockErrorMs && {
        keepsRecords: true,
        run: () => app.returnAt(new Date(app.device.time.epochMs - clockErrorMs).toISOString()),
      },
  },
  clearTray: {
    weight: 2,
    // With no dose reminder pending either, nothing on the phone tells that one has fired.
    prepare: ({ app: { device } }) =>
      [...device.reminders.pending.keys()].some((id) => id.startsWith('dose_')) && {
        keepsRecords: true,
        run: () => device.reminders.tray.clear(),
      },
  },
};
