import { isSameQuantity } from '../amounts/amount';
import { applyChange, mergeChanges } from '../change';
import { setDoseOutcomes } from '../intake/confirming';
import type {
  Change,
  DayOverride,
  DayRecords,
  Dose,
  Intake,
  Pause,
  Period,
  RuleContext,
  Schedule,
} from '../model';
import { addDays, type Day, getEarlierDay, indexByDate } from '../time/day';
import {
  compareByStartDate,
  findCoveringPeriod,
  hasOverlap,
  reachesDay,
  subtractPeriods,
  toSpan,
} from '../time/period';
import { isDue } from './dose';
import { findScheduledQuantity } from './plan';
import { isFollowedByEmptyDay } from './planEnd';
import { findNextDueDose, resolveSpan } from './resolveDay';
import { removePeriod, subtractFromSchedule } from './schedule';
import { compareSchedules } from './scheduleComparison';
import { createSchedules, type ScheduleDraft } from './scheduleDraft';

export type ScheduleAnswers = {
  existing: 'replace' | 'keep';
  /** Whether the review's `editedDays` stay. With 'keep' they always do. */
  keepsEditedDays?: boolean;
  /** Whether the doses that the draft enters on past days were taken. */
  pastTaken: boolean;
};

/** Each day that `change` alters lies in `replacedSchedules` or `filledPeriods`. */
export type ScheduleReview = {
  change: Change;
  /** The records with `change` applied, from which a preview resolves its days. */
  nextRecords: DayRecords;
  /** The parts of the draft that are stored. Empty if "keep existing" leaves it no day. */
  addedSchedules: Schedule[];
  /** The parts of older schedules that are removed, in date order. */
  replacedSchedules: Schedule[];
  /** The `replacedSchedules` of plans that begin after the draft does. */
  replacedLaterSchedules: Schedule[];
  comparison: ReturnType<typeof compareSchedules>;
  /** True if a plan that began by the draft's start ends there and never resumes. */
  endsOlderPlan: boolean;
  /** Had no schedule, and get one. */
  filledPeriods: Period[];
  /** Had a schedule, and are left with none. */
  emptiedPeriods: Period[];
  /** The parts of the draft that "keep existing" leaves out. */
  unappliedPeriods: Period[];
  keptPauses: Pause[];
  keptSkips: DayOverride[];
  /** Answered days, which keep a planned amount that differs from the draft's. */
  keptIntakes: Intake[];
  /** Unanswered days that were changed or deleted by hand, and differ from the draft. */
  editedDays: DayOverride[];
  /** The past days that get a dose to confirm. */
  pastDays: Day[];
  /** Null if the last added schedule has no end. */
  end: {
    lastDay: Day;
    isFollowedByEmptyDay: boolean;
    followingPause: Pause | undefined;
    nextDose: Dose | undefined;
  } | null;
};

/** An overlapped plan ends where `period` starts and never resumes, unless `period` is all past. */
function removeReplacedSchedules(
  period: Period,
  editedPlanId: string | undefined,
  schedules: readonly Schedule[],
  today: Day,
) {
  const editedSchedules = schedules.filter(({ planId }) => planId === editedPlanId);
  const hasBegun = editedSchedules.some(({ startDate }) => startDate <= today);
  const unstartedSchedules = hasBegun ? [] : editedSchedules;
  const otherSchedules = schedules.filter((schedule) => !unstartedSchedules.includes(schedule));
  const overlappedPlanIds = new Set(
    otherSchedules.filter((schedule) => hasOverlap(schedule, period)).map(({ planId }) => planId),
  );
  const { change, removedParts } = removePeriod(
    otherSchedules.filter(({ planId }) => overlappedPlanIds.has(planId)),
    reachesDay(period, today) ? { ...period, endDate: null } : period,
  );
  return {
    change: mergeChanges([change, { removedSchedules: unstartedSchedules.map(({ id }) => id) }]),
    removedParts: [...unstartedSchedules, ...removedParts].sort(compareByStartDate),
  };
}

/** Returns the dated records that take precedence over `schedules` and give another amount. */
function listExceptions(schedules: readonly Schedule[], records: DayRecords) {
  function differsFromSchedule(record: DayOverride) {
    const scheduled = findScheduledQuantity(schedules, record.date);
    if (!scheduled) return false;
    return (
      record.amount === null || !isSameQuantity({ ...record, amount: record.amount }, scheduled)
    );
  }
  const intakesByDate = indexByDate(records.intakes);
  const overrides = records.overrides.filter(
    (override) => !intakesByDate.has(override.date) && differsFromSchedule(override),
  );
  return {
    keptPauses: records.pauses.filter((pause) =>
      schedules.some((other) => hasOverlap(pause, other)),
    ),
    keptSkips: overrides.filter(({ amount }) => amount === 0),
    keptIntakes: records.intakes.filter(differsFromSchedule),
    editedDays: overrides.filter(({ amount }) => amount !== 0),
  };
}

function describeEnd(schedules: readonly Schedule[], records: DayRecords): ScheduleReview['end'] {
  const lastDay = schedules.at(-1)?.endDate;
  if (!lastDay) return null;
  return {
    lastDay,
    isFollowedByEmptyDay: isFollowedByEmptyDay(records, lastDay),
    followingPause: findCoveringPeriod(records.pauses, addDays(lastDay, 1)),
    nextDose: findNextDueDose(records, lastDay),
  };
}

function listLaterPlanSegments(schedules: readonly Schedule[], day: Day): Schedule[] {
  const begunPlanIds = schedules
    .filter(({ startDate }) => startDate <= day)
    .map(({ planId }) => planId);
  return schedules.filter(({ planId }) => !begunPlanIds.includes(planId));
}

/** True if "replace unconfirmed" and "keep existing" can have different results. */
export const replacesDoses = ({ replacedSchedules, editedDays }: ScheduleReview): boolean =>
  replacedSchedules.length > 0 || editedDays.length > 0;

/** False if the draft only fills empty days and applies exactly as it was entered. */
export function needsReview(review: ScheduleReview): boolean {
  const { keptPauses, keptSkips, keptIntakes, end } = review;
  const hasExceptions = [keptPauses, keptSkips, keptIntakes].some(({ length }) => length > 0);
  const endsBeforePause = !!end?.followingPause && end.isFollowedByEmptyDay;
  return replacesDoses(review) || hasExceptions || endsBeforePause;
}

/** For both the preview and the save. `records` must start by today and by `draft.startDate`. */
export function reviewSchedule(
  draft: ScheduleDraft,
  answers: ScheduleAnswers,
  records: DayRecords,
  context: RuleContext,
): ScheduleReview {
  const { now } = context;
  const draftSchedules = createSchedules(draft, context);
  const period = { startDate: draft.startDate, endDate: draftSchedules.at(-1)?.endDate ?? null };
  const isReplacing = answers.existing === 'replace';
  const removal = isReplacing
    ? removeReplacedSchedules(period, draft.editedPlanId, records.schedules, now.day)
    : { change: {}, removedParts: [] };
  const addedSchedules = isReplacing
    ? draftSchedules
    : draftSchedules.flatMap((schedule) => subtractFromSchedule(schedule, records.schedules));

  const exceptions = listExceptions(addedSchedules, records);
  const removesEditedDays = isReplacing && answers.keepsEditedDays === false;
  const removedOverrides = removesEditedDays ? exceptions.editedDays.map(({ date }) => date) : [];
  const change = mergeChanges([removal.change, { schedules: addedSchedules, removedOverrides }]);

  const addedIds = new Set<string | null>(addedSchedules.map(({ id }) => id));
  const pastSpan = {
    from: draft.startDate,
    to: getEarlierDay(toSpan(period).to, addDays(now.day, -1)),
  };
  const pastDoses = resolveSpan(applyChange(records, change), pastSpan).filter(
    (dose) => isDue(dose) && addedIds.has(dose.scheduleId),
  );
  if (answers.pastTaken) change.intakes = setDoseOutcomes(pastDoses, 'taken', now).intakes;

  const nextRecords = applyChange(records, change);
  return {
    ...exceptions,
    change,
    nextRecords,
    addedSchedules,
    replacedSchedules: removal.removedParts,
    replacedLaterSchedules: listLaterPlanSegments(removal.removedParts, draft.startDate),
    comparison: compareSchedules(draftSchedules, records.schedules),
    endsOlderPlan:
      reachesDay(period, now.day) && !!findCoveringPeriod(removal.removedParts, draft.startDate),
    filledPeriods: subtractPeriods(period, records.schedules),
    emptiedPeriods: removal.removedParts.flatMap((part) =>
      subtractPeriods(part, nextRecords.schedules),
    ),
    unappliedPeriods: subtractPeriods(period, addedSchedules),
    pastDays: pastDoses.map(({ date }) => date),
    end: describeEnd(addedSchedules, nextRecords),
  };
}
