import { byDate, daysBetween, daysIn, runsOf, type Span } from './day';
import { isManualSkip, newDose, unplanDoses, updated } from './dose';
import type { Change, Dose, RuleContext, Stamp } from './model';
import { refuseFarDay, refuseUnless } from './refusal';
import { covers, type PlanAhead, scheduledDose } from './schedule';
import { withAddition } from './text';

export const MAX_PAUSE_DAYS = 366;

export type Pause = Span & { reason: string | null };

/** Returns the runs of manual Skips in `doses`, which must be sorted by date. */
export const listPauses = (doses: readonly Dose[]): Span[] =>
  runsOf(doses.filter(isManualSkip).map(({ date }) => date));

export function validatePause({ from, to }: Span, { now }: Stamp): void {
  refuseUnless(from <= to, 'endBeforeStart');
  refuseUnless(daysBetween(from, to) < MAX_PAUSE_DAYS, 'pauseTooLong');
  refuseFarDay(from, now.day);
  refuseFarDay(to, now.day);
}

/**
 * Returns a manual Skip for each day of `pause`, so that a later plan leaves it in place. A day
 * recorded as taken or not taken is left unchanged.
 */
export function planPause(pause: Pause, existing: readonly Dose[], context: RuleContext): Dose[] {
  const existingByDate = byDate(existing);
  return daysIn(pause)
    .map((day) => existingByDate.get(day) ?? newDose(day, context.profile, 0, context))
    .filter(({ outcome }) => outcome === 'unconfirmed')
    .map((dose) =>
      updated(
        dose,
        { amount: 0, scheduleId: null, note: withAddition(dose.note, pause.reason) },
        context.now,
      ),
    );
}

/** Gives each manual Skip in `doses` the amount of the schedule that covers it, or no dose. */
export function planResume(
  { doses, schedules }: PlanAhead,
  stamp: Stamp,
): Required<Pick<Change, 'doses' | 'removedDoses'>> {
  const resumedDoses = [];
  const uncoveredDoses = [];
  for (const dose of doses.filter(isManualSkip)) {
    const schedule = schedules.find((candidate) => covers(candidate, dose.date));
    if (schedule) resumedDoses.push(scheduledDose(schedule, dose.date, dose, stamp));
    else uncoveredDoses.push(dose);
  }
  const unplanned = unplanDoses(uncoveredDoses, stamp.now);
  return { removedDoses: unplanned.removedDoses, doses: [...resumedDoses, ...unplanned.doses] };
}
