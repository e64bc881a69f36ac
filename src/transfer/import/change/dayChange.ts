import { visitInBatches } from '../../../batches';
import type {
  Change,
  DayOverride,
  DayRecords,
  Dose,
  Intake,
  Note,
  RecordContext,
} from '../../../diary/model';
import { isDayNote, setDayNote } from '../../../diary/notes/dayNote';
import { hasDose, hasImplicitOverride, toIntake, toOverride } from '../../../diary/plan/dose';
import { type Day, groupByDate, indexByDate } from '../../../diary/time/day';
import { findCoveringPeriod } from '../../../diary/time/period';
import type { ImportedDose } from '../types';
import { createPauses, createSchedules, isRepeatingCycle, type PauseDay } from './periods';

/** A day to save. `next` is how it must read afterwards. */
export type SavedDay = {
  imported: ImportedDose;
  old: Dose | undefined;
  next: Dose;
  isAnswer: boolean;
};

/** True if the records beneath the day's intake must change for it to have its planned amount. */
function needsPlannedAmount({ old, next, isAnswer }: SavedDay, today: Day): boolean {
  if (isAnswer || next.amount === null) return false;
  if (!old || !hasDose(old)) return !hasImplicitOverride(next, today);
  const hasSameAmount =
    next.amount === old.amount &&
    next.unit === old.unit &&
    next.strength === old.strength &&
    next.drug === old.drug;
  return !hasSameAmount || (old.source === 'intake' && next.outcome === 'unconfirmed');
}

/** Returns the records that make each of `days` read as its `next`. */
export async function createDayChange(
  days: readonly SavedDay[],
  existing: DayRecords,
  context: RecordContext,
): Promise<Change> {
  const today = context.now.day;
  const notesByDate = groupByDate(
    existing.notes.filter(isDayNote).map((note) => ({ ...note, date: note.startDate })),
  );
  const overridesByDate = indexByDate(existing.overrides);
  const intakes: Intake[] = [];
  const removedIntakes: Day[] = [];
  const overrides: DayOverride[] = [];
  const notes: Note[] = [];
  const removedNotes: string[] = [];
  const pauseDays: PauseDay[] = [];
  const scheduledDoses: Dose[] = [];
  const scheduledSkips: Dose[] = [];

  /** Coming doses outside every plan become a plan, which warns before it ends and can be replaced. */
  function addPlannedAmount({ imported, next }: SavedDay) {
    const isScheduled =
      next.date >= today &&
      !overridesByDate.has(next.date) &&
      !findCoveringPeriod(existing.schedules, next.date);
    if (isScheduled) scheduledDoses.push(next);
    else overrides.push(toOverride(next));
    if (isScheduled && next.amount === 0 && !imported.isCycleSkip) scheduledSkips.push(next);
  }

  await visitInBatches(days, (day) => {
    const { imported, old, next } = day;
    if (next.note !== null) {
      const noteChange = setDayNote(
        notesByDate.get(next.date) ?? [],
        next.date,
        next.note,
        context,
      );
      notes.push(...(noteChange.notes ?? []));
      removedNotes.push(...(noteChange.removedNotes ?? []));
    }
    if (!hasDose(next)) return;
    if (next.outcome !== 'unconfirmed') intakes.push(toIntake(next));
    else if (old?.source === 'intake') removedIntakes.push(next.date);
    if (!imported.pause) {
      if (needsPlannedAmount(day, today)) addPlannedAmount(day);
    } else if (!findCoveringPeriod(existing.pauses, next.date)) {
      pauseDays.push({ ...next, ...imported.pause });
    }
  });

  const pauses = createPauses(pauseDays, context);
  const schedules = createSchedules(scheduledDoses, context);
  // A Skip that does not recur may be a pause, so it must outlast a change of plan.
  for (const skip of scheduledSkips)
    if (!isRepeatingCycle(findCoveringPeriod(schedules, skip.date)))
      overrides.push(toOverride(skip));
  return { intakes, removedIntakes, overrides, notes, removedNotes, pauses, schedules };
}
