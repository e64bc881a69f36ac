import { getMedicine, hasSameTablets, isSameQuantity } from '../amounts/amount';
import { assertValidAmount } from '../amounts/limits';
import type { Change, Dose, Medicine, Quantity, RuleContext, Schedule } from '../model';
import { addDays, type Day, indexByDate, later, listDays } from '../time/day';
import { assertSupportedDay, assertValid } from '../validation';
import { getPlannedQuantity, hasDose, isManualSkip, unplanDoses } from './dose';
import {
  covers,
  DAYS_AHEAD,
  endSchedules,
  MAX_CYCLE_LENGTH,
  overlap,
  type Period,
  type PlanAhead,
  scheduledDose,
  unconfirmedOf,
} from './schedule';

/** A cell that was never filled in is null. */
export type ScheduleDraft = Medicine &
  Period & {
    cycle: readonly (number | null)[];
    /** Makes `startDate` a manual Skip: "none today, then this plan". */
    skipsFirstDay?: boolean;
  };

export type ScheduleAnswers = {
  existing: 'replace' | 'keep';
  /** Whether the doses that it enters on past days were taken. */
  pastTaken: boolean;
};

/** `next` is null where the day loses its dose. */
export type Difference = { old: Dose; next: Quantity | null };

export type ScheduleOutcome = {
  change: Change;
  /** False when "keep existing" leaves the new plan no day. */
  applied: boolean;
  differences: Difference[];
  /** Entered by hand, perhaps as a pause before surgery, so they stay. */
  keptSkips: Dose[];
  endedPlans: Schedule[];
  /** The past days that get a dose to take. */
  pastDays: Day[];
  /** The first dose that is left after the new plan's end. */
  follows: Dose | undefined;
};

/** The draft's cycle, once all of the draft is sound. */
export function checkDraft(draft: ScheduleDraft, { profile, now }: RuleContext): number[] {
  const { startDate, endDate, cycle } = draft;
  assertValid(cycle.length >= 1 && cycle.length <= MAX_CYCLE_LENGTH, 'cycleLength');
  assertValid(endDate === null || endDate >= startDate, 'endBeforeStart');
  assertSupportedDay(startDate, now.day);
  assertSupportedDay(endDate ?? startDate, now.day);
  assertValid(hasSameTablets(draft, profile), 'medicineChanged');
  return cycle.map((amount) => {
    assertValid(amount !== null, 'cycleIncomplete');
    assertValidAmount({ ...getMedicine(draft), amount }, profile);
    return amount;
  });
}

/**
 * The last day that a new schedule has to be compared on. Older schedules must be generated
 * that far first, or the new one would take days that are theirs.
 */
export function comparedThrough(draft: Period, { schedules, doses }: PlanAhead, today: Day): Day {
  const ownReach = draft.endDate
    ? addDays(draft.endDate, 1)
    : addDays(later(draft.startDate, today), DAYS_AHEAD);
  return schedules
    .map(({ endDate, generatedThrough }) => (endDate ? addDays(endDate, 1) : generatedThrough))
    .reduce(later, later(ownReach, doses.at(-1)?.date ?? ownReach));
}

/**
 * Beside an older schedule with no end, `schedule` ends with the last gap that it fills. Left open,
 * it would take over beyond `generatedThrough` if the older one ended.
 */
function limitToGaps(
  schedule: Schedule,
  olderOpenEnded: Schedule | undefined,
  doses: readonly Dose[],
): Schedule {
  const lastDose = doses.at(-1);
  if (schedule.endDate !== null || !olderOpenEnded || !lastDose) return schedule;
  const endDate = later(lastDose.date, addDays(olderOpenEnded.startDate, -1));
  return { ...schedule, endDate, generatedThrough: endDate };
}

export function applySchedule(
  draft: ScheduleDraft,
  answers: ScheduleAnswers,
  ahead: PlanAhead,
  context: RuleContext,
): ScheduleOutcome {
  const { now } = context;
  const { startDate, endDate } = draft;
  const schedule: Schedule = {
    ...getMedicine(draft),
    id: context.newId(),
    startDate,
    endDate,
    cycle: checkDraft(draft, context),
    generatedThrough: endDate ?? comparedThrough(draft, ahead, now.day),
    createdAt: now.instant,
  };
  const replacing = answers.existing === 'replace';

  const existing = indexByDate(ahead.doses);
  const doses: Dose[] = [];
  const differences: Difference[] = [];
  const keptSkips: Dose[] = [];
  const pastDays: Day[] = [];
  for (const day of listDays({ from: startDate, to: schedule.generatedThrough })) {
    const old = existing.get(day);
    if (old && old.outcome !== 'unconfirmed') continue;
    if (old && isManualSkip(old)) {
      keptSkips.push(old);
      continue;
    }
    const was = old && getPlannedQuantity(old);
    // "None today" is an instruction about this day, so "keep existing" does not override it.
    const isSkipped = draft.skipsFirstDay && day === startDate;
    if (was && !replacing && !isSkipped) continue;
    let dose = scheduledDose(schedule, day, old, context);
    if (isSkipped) dose = { ...dose, amount: 0, scheduleId: null };
    const next = getPlannedQuantity(dose);
    if (was && next && !isSameQuantity(was, next)) differences.push({ old, next });
    if (day < now.day && dose.amount) {
      pastDays.push(day);
      if (answers.pastTaken) dose.outcome = 'taken';
    }
    doses.push(dose);
  }

  const olderOpenEnded = ahead.schedules.find((older) => older.endDate === null);
  const endsOthers = replacing && (endDate === null || endDate >= now.day);
  const endedPlans = endsOthers ? ahead.schedules.filter((older) => overlap(older, schedule)) : [];
  const afterEnd = ahead.doses.filter((dose) => hasDose(dose) && !covers(schedule, dose.date));
  const dropped = new Set(unconfirmedOf(endedPlans, afterEnd));
  const ended = endSchedules(endedPlans, startDate);
  const unplanned = unplanDoses([...dropped], now);
  return {
    change: {
      removedSchedules: ended.removedSchedules,
      removedDoses: unplanned.removedDoses,
      schedules: [
        ...ended.schedules,
        replacing ? schedule : limitToGaps(schedule, olderOpenEnded, doses),
      ],
      doses: [...doses, ...unplanned.doses],
    },
    applied: replacing || doses.length > 0 || (endDate === null && !olderOpenEnded),
    differences: [...differences, ...[...dropped].map((old) => ({ old, next: null }))],
    keptSkips,
    endedPlans,
    pastDays,
    follows: afterEnd.find((dose) => !dropped.has(dose)),
  };
}
