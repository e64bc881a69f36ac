import assert from 'node:assert/strict';

import * as fc from 'fast-check';

import { editedAs } from '../../../src/diary/amounts/shownAmount';
import * as doses from '../../../src/store/plan/doses';
import { getEditorMedicine, getMedicine, getShownAmount } from '../model/amounts';
import { formatDay } from '../model/calendar';
import * as expected from '../model/doses';
import { getDose, isDue } from '../model/state';
import {
  amount,
  createRecord,
  dayOffset,
  index,
  makeOptional,
  note,
  recentDayOffset,
  selectItem,
  time,
} from './inputs';

const statedTime = createRecord({ daysLater: fc.constantFrom(0, 0, 0, 1, -1), time });

const resolveTime = (day, stated) => stated && { day: day + stated.daysLater, time: stated.time };

const formatTime = (stated) => (stated ? { ...stated, day: formatDay(stated.day) } : undefined);

/** One of the latest three days that have an outcome, or today if there is none. */
function selectAnsweredDay(model, dayIndex) {
  const days = [...model.diary.doses]
    .filter(([, dose]) => dose.outcome !== 'unconfirmed')
    .map(([day]) => day);
  return selectItem(days.sort((a, b) => a - b).slice(-3), dayIndex) ?? model.now.day;
}

/** Reads a day as its editor does, and returns the medicine in which amounts are entered. */
async function openEditor(model, store, day) {
  const { dose } = await doses.readDay(store, formatDay(day));
  const { medicine } = editedAs(dose, store.state.getState().profile, store.now().day);
  assert.deepEqual(medicine, getEditorMedicine(model, day));
  return medicine;
}

async function prepareSave(model, store, { from, day, ...input }) {
  const medicine =
    from === null ? getMedicine(model.diary.profile) : await openEditor(model, store, from);
  const planned = input.amount === null ? null : { ...medicine, amount: input.amount };
  const edit = { planned, note: input.note, wasTaken: input.wasTaken };
  return {
    run: () => doses.saveDose(store, { ...edit, from: formatDay(from), date: formatDay(day) }),
    updateModel: () => expected.saveDose(model, { ...edit, from, day }),
  };
}

const editFields = { dayOffset, amount: fc.option(amount), note, wasTaken: fc.boolean() };

export const doseActions = {
  addDose: {
    weight: 5,
    input: editFields,
    prepare: ({ model, store, day }, input) =>
      prepareSave(model, store, { ...input, from: null, day }),
  },
  editDose: {
    weight: 6,
    input: editFields,
    prepare: ({ model, store, day }, input) =>
      prepareSave(model, store, { ...input, from: day, day }),
  },
  moveDose: {
    weight: 4,
    mayRemoveTaken: true,
    input: { ...editFields, amount: makeOptional(amount), shift: fc.constantFrom(1, -1, 3, -3) },
    prepare: ({ model, store, day }, input) =>
      prepareSave(model, store, { ...input, from: day, day: day + input.shift }),
  },
  deleteDose: {
    weight: 4,
    mayRemoveTaken: true,
    input: { dayOffset },
    prepare: ({ model, store, day }) => ({
      keepsUndo: !model.diary.doses.has(day),
      run: () => doses.deleteDose(store, formatDay(day)),
      updateModel: () => model.diary.doses.delete(day),
    }),
  },
  confirmDose: {
    weight: 10,
    input: { dayOffset: recentDayOffset, at: makeOptional(statedTime) },
    prepare: ({ model, store, day }, { at }) => ({
      keepsUndo: getDose(model, day).outcome === 'taken',
      run: () => doses.confirmDose(store, formatDay(day), formatTime(resolveTime(day, at))),
      updateModel: () => expected.confirmDose(model, day, resolveTime(day, at)),
    }),
  },
  editTakenTime: {
    weight: 3,
    input: { index, at: statedTime },
    prepare({ model, store }, input) {
      const day = selectAnsweredDay(model, input.index);
      const stated = resolveTime(day, input.at);
      return {
        run: () => doses.editTakenTime(store, formatDay(day), formatTime(stated)),
        updateModel: () => expected.editTakenTime(model, day, stated),
      };
    },
  },
  undoDose: {
    weight: 4,
    mayRemoveTaken: true,
    input: { index },
    prepare({ model, store }, input) {
      const day = selectAnsweredDay(model, input.index);
      return {
        run: () => doses.undoDose(store, formatDay(day)),
        updateModel: () => expected.undoDose(model, day),
      };
    },
  },
  saveDoseOutcomes: {
    weight: 4,
    input: {
      offsets: fc.uniqueArray(fc.integer({ min: -6, max: 1 }), { minLength: 1, maxLength: 3 }),
      outcome: fc.constantFrom('taken', 'notTaken'),
    },
    prepare({ model, store, day }, { offsets, outcome }) {
      const days = offsets.map((offset) => day + offset);
      return {
        run: () => doses.saveDoseOutcomes(store, days.map(formatDay), outcome),
        updateModel: () => expected.saveDoseOutcomes(model, days, outcome),
      };
    },
  },
  saveTakenAmount: {
    weight: 4,
    input: { dayOffset: recentDayOffset, amount, isJustTaken: fc.boolean() },
    async prepare({ model, store, day }, input) {
      const dose = getDose(model, day);
      // The editor does not offer this action for a dose that has to be entered again.
      if (isDue(dose) && !getShownAmount(dose, model.diary.profile, day >= model.now.day))
        return null;
      const taken = { ...(await openEditor(model, store, day)), amount: input.amount };
      return {
        run: () => doses.saveTakenAmount(store, formatDay(day), taken, input),
        updateModel: () => expected.saveTakenAmount(model, day, taken, input.isJustTaken),
      };
    },
  },
};
