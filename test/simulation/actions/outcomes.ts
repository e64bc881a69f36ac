import assert from 'node:assert/strict';

import * as fc from 'fast-check';

import { addDays } from '../../../src/diary/time/day';
import {
  confirmDose,
  editTakenTime,
  saveDoseOutcomes,
  saveTakenAmount,
  undoDose,
} from '../../../src/store/intake/intakes';
import { handleReminderResponse } from '../../../src/store/reminders/actions';
import { amount, index, recentDayOffset, selectItem, time } from '../inputs';
import { getDoseDate } from '../properties/reminders';
import { assertEqual, formatActual, formatPlanned, isAnswered, isDue } from '../snapshot';
import { createEditorQuantity } from './doses';

/** Returns one of the latest three dates that have an outcome. */
const selectAnsweredDay = ({ diary }, dayIndex) =>
  selectItem(diary.intakes.slice(-3), dayIndex)?.date;

/** Asserts that `day` got `outcome`, and still has the planned amount that the patient saw. */
function assertAnswered({ before, after }, day, outcome) {
  assert.equal(after.days.get(day).outcome, outcome);
  assertEqual(formatPlanned(after.days.get(day)), formatPlanned(before.days.get(day)), day);
}

export const outcomeActions = {
  confirmDose: {
    weight: 10,
    input: { dayOffset: recentDayOffset },
    prepare: ({ app, before, day }) => ({
      namedDays: [day],
      mayChangeAnswered: before.days.get(day)?.outcome === 'notTaken',
      run: () => confirmDose(app.store, day),
      check(step) {
        assertAnswered(step, day, 'taken');
        if (before.days.get(day).outcome === 'taken') return;
        assert.equal(step.after.days.get(day).takenAt, app.store.now().instant);
      },
    }),
  },
  confirmThenUndo: {
    weight: 3,
    input: { dayOffset: recentDayOffset },
    prepare: ({ app, before, day }) =>
      isDue(before.days.get(day)) && {
        keepsRecords: true,
        async run() {
          await confirmDose(app.store, day);
          await undoDose(app.store, day);
        },
      },
  },
  undoDose: {
    weight: 5,
    input: { index },
    prepare({ app, before }, input) {
      const day = selectAnsweredDay(before, input.index);
      if (!day) return null;
      return {
        namedDays: [day],
        mayChangeAnswered: true,
        run: () => undoDose(app.store, day),
        check: ({ after }) => assert.ok(!isAnswered(after.days.get(day)), `${day} is answered`),
      };
    },
  },
  editTakenTime: {
    weight: 2,
    input: { index, daysLater: fc.constantFrom(0, 0, 0, 1, -1), time },
    prepare({ app, before }, input) {
      const day = selectAnsweredDay(before, input.index);
      if (!day) return null;
      const at = { day: addDays(day, input.daysLater), time: input.time };
      return {
        namedDays: [day],
        mayChangeAnswered: true,
        run: () => editTakenTime(app.store, day, at),
        check(step) {
          assertAnswered(step, day, 'taken');
          assert.equal(step.after.days.get(day).takenAt.slice(0, 16), `${at.day}T${at.time}`);
        },
      };
    },
  },
  markMissedDays: {
    weight: 3,
    input: {
      dayCount: fc.integer({ min: 1, max: 4 }),
      outcome: fc.constantFrom('taken', 'notTaken'),
    },
    prepare({ app, before }, { dayCount, outcome }) {
      const days = [...before.days.keys()]
        .filter((date) => date < before.today && isDue(before.days.get(date)))
        .slice(-dayCount);
      if (days.length === 0) return null;
      return {
        namedDays: days,
        run: () => saveDoseOutcomes(app.store, days, outcome),
        check(step) {
          for (const day of days) {
            assertAnswered(step, day, outcome);
            assert.equal(step.after.days.get(day).takenAt, null);
          }
        },
      };
    },
  },
  saveTakenAmount: {
    weight: 3,
    input: { dayOffset: recentDayOffset, amount, isJustTaken: fc.boolean() },
    prepare({ app, before, day }, { isJustTaken, ...input }) {
      const taken = createEditorQuantity(before, day, input.amount);
      return {
        namedDays: [day],
        mayChangeAnswered: true,
        run: () => saveTakenAmount(app.store, day, taken, { isJustTaken }),
        check(step) {
          assertAnswered(step, day, 'taken');
          assertEqual(formatActual(step.after.days.get(day)), formatPlanned(taken), day);
        },
      };
    },
  },
  answerNotification: {
    weight: 8,
    input: {
      // Above 0, the notification may have left the tray or been answered already.
      index: fc.constantFrom(0, 0, 0, 1, 2, 5),
      action: fc.constantFrom('taken', 'taken', 'taken', 'snooze', 'open'),
    },
    prepare({ app, before }, { action, ...input }) {
      const notification = selectItem(app.device.reminders.arrived, input.index);
      if (!notification) return null;
      const day = getDoseDate(notification);
      return {
        keepsRecords: action !== 'taken' || !isDue(before.days.get(day)),
        namedDays: day ? [day] : [],
        run: () => handleReminderResponse(app.store, { ...notification, action }),
        async check({ changedDays }) {
          if (changedDays.length === 0) return;
          const title = notification.title.replaceAll('\u00a0', ' ');
          assert.ok(title.includes(await app.amountOn(day)), `"${title}" confirmed another amount`);
        },
      };
    },
  },
};
