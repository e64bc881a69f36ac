import assert from 'node:assert/strict';

import * as fc from 'fast-check';

import { getEditableAmount } from '../../../src/diary/amounts/shownAmount';
import { addDays } from '../../../src/diary/time/day';
import { deleteDose, reviewDoseEdit, saveDose } from '../../../src/store/plan/doses';
import { answerQuestions } from '../../support/intakeQuestions';
import { toStoredAmount } from '../../support/patient';
import { amount, dayOffset, makeOptional, note } from '../inputs';
import { assertEqual, formatActual, formatPlanned, includesDay, isAnswered } from '../snapshot';

/** Returns `plainAmount` in the medicine that the editor of `day` takes amounts in. */
export function createEditorQuantity({ days, profile, today }, day, plainAmount) {
  return {
    ...getEditableAmount(days.get(day), profile, today).medicine,
    amount: toStoredAmount(plainAmount),
  };
}

/** Asserts that `to` has the quantity `expectedTaken` beside its own plan, and `from` no outcome. */
export function assertIntakeMoved({ before, after }, from, to, expectedTaken) {
  assert.ok(!isAnswered(after.days.get(from)), `${from} is answered`);
  assertEqual(formatActual(after.days.get(to)), expectedTaken, to);
  assertEqual(formatPlanned(after.days.get(to)), formatPlanned(before.days.get(to)), to);
}

/** `from` is the day that the editor was opened on, or null for a new dose. */
function prepareEdit({ app, before }, from, date, input) {
  const planned = input.amount === null ? null : createEditorQuantity(before, from, input.amount);
  const { wasTaken, amountMeaning, movesNote } = input;
  const edit = { from, date, planned, note: input.note, wasTaken, amountMeaning, movesNote };
  const original = before.days.get(from);
  return {
    namedDays: [from ?? date, date],
    mayChangeAnswered: planned !== null || from !== date,
    async run() {
      const { questions } = await reviewDoseEdit(app.store, edit);
      await answerQuestions((answers) => saveDose(app.store, edit, answers));
      return questions;
    },
    check({ after, result: questions }) {
      const dose = after.days.get(date);
      const entered = planned ?? original;
      const isAmbiguous = questions.includes('planOrIntake');
      if (isAmbiguous) {
        const taken = amountMeaning === 'plan' ? original : planned;
        assertEqual(formatActual(dose), formatActual(taken), date);
      }
      if (questions.includes('moveIntake')) {
        assertIntakeMoved({ before, after }, from, date, formatActual(entered));
      } else if (isAmbiguous && amountMeaning === 'intake') {
        assertEqual(formatPlanned(dose), formatPlanned(original), date);
      } else if (typeof entered?.amount === 'number') {
        assertEqual(formatPlanned(dose), formatPlanned(entered), date);
      }
      const noteDate = questions.includes('noteDay') && !movesNote ? from : date;
      if (input.note) {
        assert.ok(after.days.get(noteDate).note.includes(input.note), `${noteDate} lacks the note`);
      }
      if (planned && original?.outcome === 'taken') {
        assert.ok(questions.length > 0, 'A taken dose was changed without a question');
      }
      if (before.days.get(date)?.outcome === 'taken') assert.equal(dose.outcome, 'taken');
    },
  };
}

const editFields = {
  dayOffset,
  amount: fc.option(amount),
  note,
  wasTaken: fc.boolean(),
  movesNote: fc.boolean(),
  amountMeaning: fc.constantFrom('plan', 'intake', 'both'),
};

export const doseActions = {
  addDose: {
    weight: 4,
    input: editFields,
    prepare: (context, input) => prepareEdit(context, null, context.day, input),
  },
  editDose: {
    weight: 6,
    input: editFields,
    prepare: (context, input) => prepareEdit(context, context.day, context.day, input),
  },
  moveDose: {
    weight: 3,
    input: { ...editFields, amount: makeOptional(amount), shift: fc.constantFrom(1, -1, 3, -3) },
    prepare: (context, input) =>
      prepareEdit(context, context.day, addDays(context.day, input.shift), input),
  },
  deleteDose: {
    weight: 4,
    input: { dayOffset },
    prepare: ({ app, day }) => ({
      namedDays: [day],
      mayChangeAnswered: true,
      run: () => deleteDose(app.store, day),
      check({ before, after }) {
        if (formatActual(before.days.get(day)) !== 'none') {
          assert.deepEqual(after.diary.notes, before.diary.notes);
        }
        const expected = includesDay(after.diary.pauses, day) ? 'skip' : 'none';
        assertEqual(formatPlanned(after.days.get(day)), expected, day);
      },
    }),
  },
};
