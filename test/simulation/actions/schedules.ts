import assert from 'node:assert/strict';

import * as fc from 'fast-check';

import { addDays, getEarlierDay, getLaterDay, listDays } from '../../../src/diary/time/day';
import { previewSchedule, previewStop, saveSchedule } from '../../../src/store/plan/schedules';
import { toStoredAmount } from '../../support/patient';
import { amount, dayOffset, duration, index, makeOptional, selectItem } from '../inputs';
import {
  ALL_DAYS,
  assertEqual,
  formatPlanned,
  formatQuantity,
  includesDay,
  isAnswered,
  isDue,
} from '../snapshot';

const scheduleFields = {
  dayOffset,
  duration: makeOptional(duration),
  cycle: fc.array(fc.option(amount, { freq: 100 }), { minLength: 1, maxLength: 7 }),
  firstAmounts: makeOptional(fc.array(amount, { maxLength: 3 })),
  keepsEditedDays: fc.constantFrom(true, true, false, false, undefined),
  pastTaken: fc.boolean(),
};

/** The days on which, by its review, the draft will not apply. */
const listKeptDays = (review, { existing, keepsEditedDays }) => [
  ...review.unappliedPeriods,
  ...review.keptPauses,
  ...review.keptSkips,
  ...review.keptIntakes,
  ...(existing === 'keep' || keepsEditedDays ? review.editedDays : []),
];

/** Each day of the draft has the draft's amount, or its old one if the review said so. */
function assertDraftApplied(draft, keptDays, { before, after }) {
  const span = { from: draft.startDate, to: draft.endDate ?? after.lastDay };
  const { firstAmounts, cycle } = draft;
  for (const [dayIndex, date] of listDays(span).entries()) {
    const expected = includesDay(keptDays, date)
      ? formatPlanned(before.days.get(date))
      : formatQuantity(
          firstAmounts[dayIndex] ?? cycle[(dayIndex - firstAmounts.length) % cycle.length],
          draft,
        );
    assertEqual(formatPlanned(after.days.get(date)), expected, date);
  }
}

function assertReviewListsChanges(review, { before, after, changedDays }) {
  const listedDays = [
    ...review.replacedSchedules,
    ...review.filledPeriods,
    ...review.editedDays,
    ...review.pastDays,
  ];
  for (const date of changedDays) {
    const dose = after.days.get(date);
    assert.ok(includesDay(listedDays, date), `The review does not list ${date}`);
    assertEqual(dose?.note ?? null, before.days.get(date)?.note ?? null, `The note of ${date}`);
    if (formatPlanned(dose) === 'none') {
      assert.ok(includesDay(review.emptiedPeriods, date), `${date} is emptied but not listed`);
    }
    if (isAnswered(dose)) {
      assert.ok(review.pastDays.includes(date), `${date} is marked as taken but not listed`);
    }
  }
}

/** A replaced plan never resumes, and an edited plan that had not begun keeps none of its days. */
function assertOldPlansEnded(draft, { before, after }) {
  const listSegments = ({ diary }, planId) =>
    diary.schedules.filter((schedule) => schedule.planId === planId);
  if (listSegments(before, draft.editedPlanId).every(({ startDate }) => startDate > before.today)) {
    assertEqual(listSegments(after, draft.editedPlanId).length, 0, 'Segments of the edited plan');
  }
  const replaced = before.diary.schedules.find((schedule) =>
    includesDay([schedule], draft.startDate),
  );
  if (!replaced || (draft.endDate !== null && draft.endDate < before.today)) return;
  for (const { endDate } of listSegments(after, replaced.planId)) {
    assert.ok(endDate !== null && endDate < draft.startDate, 'The replaced plan resumes');
  }
}

function prepareSchedule({ app, day }, input, existing, editedPlanId) {
  const endDate = input.duration === null ? null : addDays(day, input.duration);
  const draft = {
    ...app.createDraft(input.cycle, day, endDate),
    firstAmounts: input.firstAmounts?.map(toStoredAmount) ?? [],
    editedPlanId,
  };
  const answers = { existing, keepsEditedDays: input.keepsEditedDays, pastTaken: input.pastTaken };
  return {
    // `assertReviewListsChanges` is the stricter check.
    namedDays: [ALL_DAYS],
    async run() {
      const review = await previewSchedule(app.store, draft, answers);
      await saveSchedule(app.store, draft, answers);
      return review;
    },
    check(step) {
      assertDraftApplied(draft, listKeptDays(step.result, answers), step);
      assertReviewListsChanges(step.result, step);
      if (existing === 'replace') assertOldPlansEnded(draft, step);
    },
  };
}

export const scheduleActions = {
  addScheduleReplacing: {
    weight: 8,
    input: scheduleFields,
    prepare: (context, input) => prepareSchedule(context, input, 'replace'),
  },
  addScheduleKeeping: {
    weight: 4,
    input: scheduleFields,
    prepare: (context, input) => prepareSchedule(context, input, 'keep'),
  },
  editSchedule: {
    weight: 3,
    input: { ...scheduleFields, index },
    prepare(context, input) {
      const schedule = selectItem(context.before.overview.schedules, input.index);
      return schedule && prepareSchedule(context, input, 'replace', schedule.planId);
    },
  },
  stopSchedule: {
    weight: 2,
    input: { index, delayDays: fc.nat(5), removesManualDoses: fc.boolean() },
    async prepare({ app, before }, { removesManualDoses, ...input }) {
      const schedule = selectItem(before.overview.schedules, input.index);
      if (!schedule) return null;
      const lastDay = schedule.endDate ?? before.lastDay;
      const firstDay = getLaterDay(before.today, schedule.startDate);
      const from = getEarlierDay(addDays(firstDay, input.delayDays), lastDay);
      const review = await previewStop(app.store, { scheduleId: schedule.id, from });
      return {
        namedDays: [...review.stoppedSchedules, ...(removesManualDoses ? review.manualDoses : [])],
        run: () => app.stopPlan(from, { scheduleId: schedule.id, removesManualDoses }),
        check({ after }) {
          for (const date of listDays({ from, to: lastDay })) {
            const isKept = !removesManualDoses && includesDay(review.manualDoses, date);
            assert.ok(isKept || !isDue(after.days.get(date)), `${date} is still due`);
          }
        },
      };
    },
  },
};
