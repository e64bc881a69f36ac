import { type OnProgress, visitInBatches } from '../../../batches';
import { mergeChanges } from '../../../diary/change';
import type { DayRecords, Dose, Intake, RecordContext } from '../../../diary/model';
import { hasDose, hasImplicitOverride, isDue, isUpcoming } from '../../../diary/plan/dose';
import { createDayResolver, getFirstRecordDate } from '../../../diary/plan/resolveDay';
import type { Day } from '../../../diary/time/day';
import { findCoveringPeriod } from '../../../diary/time/period';
import type { ImportedDose } from '../types';
import { compareDay, type DayComparison } from './compareDay';
import { createDayChange, type SavedDay } from './dayChange';
import type { Difference } from './difference';
import type { ImportOptions } from './options';

const ID_COUNTER_START = 100_000;

/** Replaces the last six digits of one UUID with a counter, which saves a native call per dose. */
function createIdSequence(uuid: string): () => string {
  const prefix = uuid.slice(0, -6);
  let counter = ID_COUNTER_START;
  return () => prefix + counter++;
}

function createIncomingDose(
  imported: ImportedDose,
  markPastTaken: boolean,
  { now, newId }: RecordContext,
): Dose {
  const defaultOutcome = markPastTaken && imported.date < now.day ? 'taken' : 'unconfirmed';
  const outcome = hasDose(imported) ? (imported.outcome ?? defaultOutcome) : 'unconfirmed';
  return {
    id: newId(),
    date: imported.date,
    amount: imported.amount,
    drug: imported.drug,
    unit: imported.unit,
    strength: imported.strength,
    scheduleId: null,
    source: imported.pause ? 'pause' : 'override',
    outcome,
    takenAt: outcome === 'taken' ? imported.takenAt : null,
    earlierTimes: outcome === 'taken' ? imported.earlierTimes : null,
    takenAmount: imported.takenAmount,
    late: outcome === 'taken' && imported.late,
    note: imported.note,
    createdAt: now.instant,
    updatedAt: now.instant,
  };
}

/** A spreadsheet, like the first release's export, writes a coming pause as plain Skips. */
function markImplicitPause(imported: ImportedDose, old: Dose, today: Day): ImportedDose {
  const isPause =
    imported.amount === 0 && !imported.isCycleSkip && imported.date >= today && isDue(old);
  return isPause && !imported.pause ? { ...imported, pause: { reason: null } } : imported;
}

export async function reviewDoses(
  importedDoses: ImportedDose[],
  existing: DayRecords,
  options: ImportOptions,
  context: RecordContext,
  onProgress?: OnProgress,
) {
  const today = context.now.day;
  const resolveDose = createDayResolver(existing);
  const firstRecordDate = getFirstRecordDate(existing);
  const doseContext = { now: context.now, newId: createIdSequence(context.newId()) };
  const doses: Dose[] = [];
  const historyIntakes: Intake[] = [];
  const savedDays: SavedDay[] = [];
  const upcomingDoses: Dose[] = [];
  const upcomingPauseDates: Day[] = [];
  const differences: Record<'answered' | 'differs' | 'contradicts', Difference[]> = {
    answered: [],
    differs: [],
    contradicts: [],
  };
  let unchangedCount = 0;

  function reviewDay(imported: ImportedDose, incoming: Dose, old: Dose | undefined): void {
    const { date } = imported;
    const { kind, next }: DayComparison = old
      ? compareDay(old, incoming, imported, !!findCoveringPeriod(existing.pauses, date))
      : { kind: 'added', next: incoming };
    if (kind === 'unchanged') {
      unchangedCount++;
      return;
    }
    if (kind !== 'contradicts' && isUpcoming(next, today) && hasDose(next)) {
      if (imported.pause) upcomingPauseDates.push(date);
      else upcomingDoses.push(next);
      if (imported.pause ? options.includePauses === false : !options.includeUpcoming) return;
    }
    if (old && kind !== 'added') differences[kind].push({ date, old: [old], next: [next] });
    const isSaved = kind === 'differs' ? options.overwriteDuplicates : kind !== 'contradicts';
    if (!isSaved) return;
    doses.push(next);
    savedDays.push({ imported, old, next, isAnswer: kind === 'answered' });
  }

  function reviewDose(fileDose: ImportedDose): void {
    const old = fileDose.date < firstRecordDate ? undefined : resolveDose(fileDose.date);
    const imported = old ? markImplicitPause(fileDose, old, today) : fileDose;
    const incoming = createIncomingDose(imported, options.markPastTaken, doseContext);
    // Most days of an archive are new to the diary, and need an intake and no other record.
    if (!old && incoming.note === null && hasImplicitOverride(incoming, today)) {
      doses.push(incoming);
      historyIntakes.push(incoming as Intake);
    } else {
      reviewDay(imported, incoming, old);
    }
  }

  await visitInBatches(importedDoses, reviewDose, onProgress);
  const dayChange = await createDayChange(savedDays, existing, context);
  const change = mergeChanges([{ intakes: historyIntakes }, dayChange]);
  return { change, doses, upcomingDoses, upcomingPauseDates, differences, unchangedCount };
}
