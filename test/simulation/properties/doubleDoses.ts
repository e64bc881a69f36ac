import assert from 'node:assert/strict';

import { HOUR_MS } from '../../../src/diary/time/instant';
import { getDoseDate } from './reminders';

/** These actions move the clock although no real time passes. */
const CLOCK_JUMP_KINDS = ['setClockBack', 'setClockAhead', 'correctClock'];

const hasTime = ({ takenAt, earlierTimes }, instant) =>
  takenAt === instant || earlierTimes?.includes(instant);

export const doubleDoseProperties = {
  'no two doses are just taken within 12 real hours without a question': {
    check({ app, kind, result, before, after, memory }) {
      memory.clockErrorMs ??= 0;
      memory.justTaken ??= [];
      const { instant, epochMs } = app.store.now();
      if (CLOCK_JUMP_KINDS.includes(kind)) {
        // Whole minutes, which leaves out the milliseconds that each step takes.
        const jumpMs = Math.round((epochMs - before.now.epochMs) / 60_000) * 60_000;
        memory.clockErrorMs += jumpMs;
        // The app cannot tell a jump forward from time passing.
        if (jumpMs > 0) memory.justTaken = [];
      }

      const intake = after.diary.intakes.find((candidate) => hasTime(candidate, instant));
      if (!intake) return;
      const realMs = epochMs - memory.clockErrorMs;
      // An intake that the patient has undone or given another time no longer counts.
      const previous = memory.justTaken.find(
        (entry) =>
          realMs - entry.realMs < 12 * HOUR_MS &&
          after.diary.intakes.some((other) => other !== intake && hasTime(other, entry.instant)),
      );
      memory.justTaken.push({ instant, realMs });
      const wasAsked = ['recentDose', 'futureDose'].some((name) => result.includes?.(name));
      assert.ok(!previous || wasAsked, `${instant} followed ${previous?.instant} unasked`);
    },
  },
  'no day is reminded twice without saying so': {
    check({ app, memory }) {
      const { arrived } = app.device.reminders;
      memory.remindedDates ??= new Set();
      for (const notification of arrived.slice(memory.arrivedCount).filter(getDoseDate)) {
        const date = getDoseDate(notification);
        if (memory.remindedDates.has(date) && notification.id.startsWith('dose_')) {
          assert.match(notification.body, /was already due|had this reminder before/, date);
        }
        memory.remindedDates.add(date);
      }
      memory.arrivedCount = arrived.length;
    },
  },
};
