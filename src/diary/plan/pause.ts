import type { Change, Dose, RecordContext, RuleContext } from '../model';
import { appendText } from '../text';
import { daysBetween, groupConsecutiveDays, indexByDate, listDays, type Span } from '../time/day';
import { assertSupportedDay, assertValid } from '../validation';
import { isManualSkip, newDose, unplanDoses, updated } from './dose';
import { covers, type PlanAhead, scheduledDose } from './schedule';

export const MAX_PAUSE_DAYS = 366;

export type Pause = Span & { reason: string | null };

/** Returns the runs of manual Skips in `doses`, which must be sorted by date. */
export const listPauses = (doses: readonly Dose[]): Span[] =>
  groupConsecutiveDays(doses.filter(isManualSkip).map(({ date }) => date));

export function validatePause({ from, to }: Span, { now }: RecordContext): void {
  assertValid(from <= to, 'endBeforeStart');
  assertValid(daysBetween(from, to) < MAX_PAUSE_DAYS, 'pauseTooLong');
  assertSupportedDay(from, now.day);
  assertSupportedDay(to, now.day);
}

/**
 * Returns a manual Skip for each day of `pause`, so that a later plan leaves it in place. A day
 * recorded as taken or not taken is left unchanged.
 */
export function planPause(pause: Pause, existing: readonly Dose[], context: RuleContext): Dose[] {
  const existingByDate = indexByDate(existing);
  return listDays(pause)
    .map((day) => existingByDate.get(day) ?? newDose(day, context.profile, 0, context))
    .filter(({ outcome }) => outcome === 'unconfirmed')
    .map((dose) =>
      updated(
        dose,
        { amount: 0, scheduleId: null, note: appendText(dose.note, pause.reason) },
        context.now,
      ),
    );
}

/** Gives each manual Skip in `doses` the amount of the schedule that covers it, or no dose. */
export function planResume(
  { doses, schedules }: PlanAhead,
  context: RecordContext,
): Required<Pick<Change, 'doses' | 'removedDoses'>> {
  const resumedDoses = [];
  const uncoveredDoses = [];
  for (const dose of doses.filter(isManualSkip)) {
    const schedule = schedules.find((candidate) => covers(candidate, dose.date));
    if (schedule) resumedDoses.push(scheduledDose(schedule, dose.date, dose, context));
    else uncoveredDoses.push(dose);
  }
  const unplanned = unplanDoses(uncoveredDoses, context.now);
  return { removedDoses: unplanned.removedDoses, doses: [...resumedDoses, ...unplanned.doses] };
}
