import assert from 'node:assert/strict';

import * as fc from 'fast-check';

import { listIntakeTimes } from '../../../src/diary/plan/dose';
import { addDays } from '../../../src/diary/time/day';
import {
  editTakenTime,
  saveDoseOutcomes,
  saveIntakeMove,
  saveTakenAmount,
  undoDose,
  undoDoses,
} from '../../../src/store/intake/intakes';
import { handleReminderResponse } from '../../../src/store/reminders/actions';
import { subscribeToResponses } from '../../../src/store/reminders/deferredResponses';
import { answerQuestions, confirmWithAnswers } from '../../support/intakeQuestions';
import { amount, index, recentDayOffset, selectItem, time } from '../inputs';
import { assertShowsDaysAmount, getDoseDate } from '../properties/reminders';
import { assertEqual, formatActual, formatPlanned, isAnswered, isDue } from '../snapshot';
import { assertIntakeMoved, createEditorQuantity } from './doses';

/** Returns one of the latest three dates that have an outcome. */
const selectAnsweredDay = ({ diary }, dayIndex) =>
  selectItem(diary.intakes.slice(-3), dayIndex)?.date;

/** Asserts that `day` got `outcome`, and still has the planned amount that the patient saw. */
function assertAnswered({ before, after }, day, outcome) {
  assert.equal(after.days.get(day).outcome, outcome);
  assertEqual(formatPlanned(after.days.get(day)), formatPlanned(before.days.get(day)), day);
}

const listMissedDays = ({ days, today }) =>
  [...days.keys()].filter((date) => date < today && isDue(days.get(date)));

/** Answers `notification` on a locked app. Returns the response that the unlock then emits. */
async function respondWhileLocked({ store, device }, notification, action) {
  const { promise, resolve, reject } = Promise.withResolvers();
  store.state.setState({ isLocked: true });
  const unsubscribe = subscribeToResponses(store, resolve, reject);
  device.reminders.answer(notification, action);
  store.state.setState({ isLocked: false });
  return promise.finally(unsubscribe);
}

export const outcomeActions = {
  confirmDose: {
    weight: 10,
    input: { dayOffset: recentDayOffset },
    prepare: ({ app, before, day }) => ({
      namedDays: [day],
      mayChangeAnswered: before.days.get(day)?.outcome === 'notTaken',
      run: () => confirmWithAnswers(app, day),
      check(step) {
        assertAnswered(step, day, 'taken');
        if (before.days.get(day).outcome === 'taken') return;
        assert.equal(step.after.days.get(day).takenAt, app.store.now().instant);
      },
    }),
  },
  confirmAtStatedTime: {
    weight: 2,
    input: { dayOffset: recentDayOffset, time },
    prepare: ({ app, before, day }, input) =>
      isDue(before.days.get(day)) && {
        namedDays: [day],
        run: () => confirmWithAnswers(app, day, { day, time: input.time }),
        check: ({ after }) =>
          assertEqual(after.days.get(day).takenAt.slice(0, 16), `${day}T${input.time}`, day),
      },
  },
  markTodayNotTaken: {
    weight: 2,
    prepare: ({ app, before, day }) =>
      isDue(before.days.get(day)) && {
        namedDays: [day],
        run: () => saveDoseOutcomes(app.store, [day], 'notTaken'),
        check: (step) => assertAnswered(step, day, 'notTaken'),
      },
  },
  markThenUndo: {
    weight: 1,
    prepare({ app, before }) {
      const days = listMissedDays(before);
      return (
        days.length > 0 && {
          keepsRecords: true,
          async run() {
            await saveDoseOutcomes(app.store, days, 'notTaken');
            await undoDoses(app.store, days);
          },
        }
      );
    },
  },
  confirmThenUndo: {
    weight: 3,
    input: { dayOffset: recentDayOffset },
    prepare: ({ app, before, day }) =>
      isDue(before.days.get(day)) && {
        keepsRecords: true,
        async run() {
          await confirmWithAnswers(app, day);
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
          const times = listIntakeTimes(step.after.days.get(day));
          assert.ok(times.some((takenAt) => takenAt.startsWith(`${at.day}T${at.time}`)));
        },
      };
    },
  },
  moveIntake: {
    weight: 3,
    input: { index },
    prepare({ app, before }, input) {
      const from = selectAnsweredDay(before, input.index);
      if (!from) return null;
      const to = addDays(from, -1);
      return {
        namedDays: [from, to],
        mayChangeAnswered: true,
        run: () => saveIntakeMove(app.store, { from, to }),
        check: (step) => assertIntakeMoved(step, from, to, formatActual(before.days.get(from))),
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
      const days = listMissedDays(before).slice(-dayCount);
      if (days.length === 0) return null;
      return {
        namedDays: days,
        run: () =>
          answerQuestions((answers) => saveDoseOutcomes(app.store, days, outcome, answers)),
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
        run: () =>
          answerQuestions((answers) =>
            saveTakenAmount(app.store, day, taken, { ...answers, isJustTaken }),
          ),
        check(step) {
          assertAnswered(step, day, 'taken');
          assertEqual(formatActual(step.after.days.get(day)), formatPlanned(taken), day);
          for (const takenAt of listIntakeTimes(before.days.get(day) ?? {})) {
            assert.ok(listIntakeTimes(step.after.days.get(day)).includes(takenAt), takenAt);
          }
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
      isLocked: fc.boolean(),
    },
    prepare({ app, before }, { action, ...input }) {
      const notification = selectItem(app.device.reminders.arrived, input.index);
      if (!notification) return null;
      const day = getDoseDate(notification);
      return {
        keepsRecords: action !== 'taken' || !isDue(before.days.get(day)),
        namedDays: day ? [day] : [],
        async run() {
          const response = input.isLocked
            ? await respondWhileLocked(app, notification, action)
            : { ...notification, action };
          return handleReminderResponse(app.store, response);
        },
        check(step) {
          if (step.changedDays.length > 0) assertShowsDaysAmount(notification, step);
        },
      };
    },
  },
};
