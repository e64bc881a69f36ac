import * as fc from 'fast-check';

import { readUpcomingPauses, savePause, saveResume } from '../../../src/store/plan/pause';
import { saveSchedule, stopPlan } from '../../../src/store/plan/schedules';
import { getMedicine } from '../model/amounts';
import { formatDay, parseDate } from '../model/calendar';
import * as expected from '../model/plans';
import { HORIZON_DAY } from '../model/state';
import {
  amount,
  chooseWeighted,
  dayOffset,
  index,
  makeOptional,
  medicine,
  note,
  selectItem,
} from './inputs';

/** Days from the first day to the last. -1 is invalid. */
const duration = chooseWeighted(
  [8, fc.integer({ min: -1, max: 12 })],
  [1, fc.integer({ min: 25, max: 120 })],
);

const planFields = {
  dayOffset,
  duration: makeOptional(duration),
  cycle: fc.array(fc.option(amount, { freq: 100 }), { minLength: 1, maxLength: 7 }),
  pastTaken: fc.boolean(),
  /** Set for a draft that was begun before the medicine changed. */
  staleMedicine: chooseWeighted([20, fc.constant(null)], [1, medicine]),
};

function preparePlan({ model, store, day }, input) {
  const { cycle, existing, pastTaken, skipsFirstDay } = input;
  const planMedicine = input.staleMedicine ?? getMedicine(model.diary.profile);
  const end = input.duration === null ? null : day + input.duration;
  const draft = {
    ...planMedicine,
    cycle,
    skipsFirstDay,
    startDate: formatDay(day),
    endDate: formatDay(end),
  };
  const plan = { start: day, end: end ?? HORIZON_DAY, cycle, medicine: planMedicine };
  return {
    run: () => saveSchedule(store, draft, { existing, pastTaken }),
    updateModel: (change) =>
      expected.savePlan(model, { ...plan, id: change?.schedules.at(-1).id }, input),
  };
}

export const planActions = {
  savePlanReplacing: {
    weight: 8,
    input: planFields,
    prepare: (context, input) => preparePlan(context, { ...input, existing: 'replace' }),
  },
  savePlanKeeping: {
    weight: 6,
    input: planFields,
    prepare: (context, input) => preparePlan(context, { ...input, existing: 'keep' }),
  },
  savePlanWithNoneToday: {
    weight: 2,
    input: {
      ...planFields,
      dayOffset: fc.constant(0),
      existing: fc.constantFrom('replace', 'keep'),
    },
    prepare: (context, input) => preparePlan(context, { ...input, skipsFirstDay: true }),
  },
  stopPlan: {
    weight: 2,
    input: { index, delay: fc.nat(10), removesManualDoses: fc.boolean() },
    prepare({ model, store, day }, input) {
      const plan = selectItem(
        model.diary.plans.filter(({ end }) => end >= day),
        input.index,
      );
      if (!plan) return null;
      const from = Math.min(Math.max(day, plan.start) + input.delay, plan.end);
      return {
        run: () => stopPlan(store, plan.id, formatDay(from), input),
        updateModel: () => expected.stopPlan(model, plan, from, input.removesManualDoses),
      };
    },
  },
  savePause: {
    weight: 2,
    input: { dayOffset, duration, reason: note },
    prepare({ model, store, day }, { reason, ...input }) {
      const lastDay = day + input.duration;
      return {
        run: () => savePause(store, { from: formatDay(day), to: formatDay(lastDay), reason }),
        updateModel: () => expected.savePause(model, day, lastDay, reason),
      };
    },
  },
  removePause: {
    weight: 4,
    input: { index, elapsedDayCount: fc.nat(2) },
    async prepare({ model, store }, input) {
      const span = selectItem(await readUpcomingPauses(store), input.index);
      if (!span) return null;
      // A list that was drawn before midnight starts on a day that has since passed.
      const from = parseDate(span.from) - input.elapsedDayCount;
      return {
        run: () => saveResume(store, { ...span, from: formatDay(from) }),
        updateModel: () => expected.removePause(model, from, parseDate(span.to)),
      };
    },
  },
};
