import { type OnProgress, visitInBatches } from '../../../batches';
import type { Change, DayRecords, Dose, Reading, RecordContext } from '../../../diary/model';
import { hasDose, isDue, isUpcoming } from '../../../diary/plan/dose';
import { createDayResolver } from '../../../diary/plan/resolveDay';
import { compareByDate, type Day, groupByDate } from '../../../diary/time/day';
import { findCoveringPeriod } from '../../../diary/time/period';
import type { ImportedDose, ImportedReading, ImportEntries } from '../types';
import { compareDay, type DayComparison } from './compareDay';
import { hasSameReadings, overwriteReadings } from './compareReadings';
import { createDayChange, type SavedDay } from './dayChange';
import { type DatedNote, reviewSpanningNotes, toDatedNote } from './reviewNotes';

export type ImportOptions = {
  /** Applies to past doses that have no status. */
  markPastTaken: boolean;
  includeUpcoming: boolean;
  /** For pauses from today on. Until the patient answers, the review includes them. */
  includePauses?: boolean;
  overwriteDuplicates: boolean;
};

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = {
  markPastTaken: true,
  includeUpcoming: false,
  overwriteDuplicates: false,
};

type ExistingRecords = DayRecords & { readings: Reading[] };

export type ImportRecord = Dose | Reading | DatedNote;

/** One date, as the diary has it and as the file would have it. */
export type Difference = { date: Day; old: ImportRecord[]; next: ImportRecord[] };

export type ImportReview = {
  change: Change;
  /** The days and readings that `change` saves. A day may hold only a note. */
  doses: Dose[];
  readings: Reading[];
  spanningNotes: DatedNote[];
  /** Saved only with `overwriteDuplicates`. */
  duplicates: Difference[];
  /** Unanswered days that a status in the file answers, under either choice. */
  answeredDays: Difference[];
  /** Taken or paused days that the file contradicts. They are never changed. */
  contradictions: Difference[];
  /** Unconfirmed doses from today on, whether or not `includeUpcoming` is set. */
  upcomingDoses: Dose[];
  /** The days from today on that only the file pauses, whatever `includePauses` is. */
  upcomingPauseDates: Day[];
  /** Records that the diary already contains. */
  unchangedCount: number;
  /** `markPastTaken` applies to at least one dose. */
  hasPastWithoutStatus: boolean;
};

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
function markImplicitPause(
  imported: ImportedDose,
  old: Dose | undefined,
  today: Day,
): ImportedDose {
  const isPause =
    imported.amount === 0 && !imported.isCycleSkip && imported.date >= today && old && isDue(old);
  return isPause && !imported.pause ? { ...imported, pause: { reason: null } } : imported;
}

async function reviewDoses(
  importedDoses: ImportedDose[],
  existing: DayRecords,
  options: ImportOptions,
  context: RecordContext,
  onProgress?: OnProgress,
) {
  const resolveDose = createDayResolver(existing);
  const doseContext = { now: context.now, newId: createIdSequence(context.newId()) };
  const savedDays: SavedDay[] = [];
  const upcomingDoses: Dose[] = [];
  const upcomingPauseDates: Day[] = [];
  const differences: Record<'answered' | 'differs' | 'contradicts', Difference[]> = {
    answered: [],
    differs: [],
    contradicts: [],
  };
  let unchangedCount = 0;

  function reviewDose(fileDose: ImportedDose): void {
    const { date } = fileDose;
    const old = resolveDose(date);
    const imported = markImplicitPause(fileDose, old, context.now.day);
    const incoming = createIncomingDose(imported, options.markPastTaken, doseContext);
    const { kind, next }: DayComparison = old
      ? compareDay(old, incoming, imported, !!findCoveringPeriod(existing.pauses, date))
      : { kind: 'added', next: incoming };
    if (kind === 'unchanged') {
      unchangedCount++;
      return;
    }
    if (kind !== 'contradicts' && isUpcoming(next, context.now.day) && hasDose(next)) {
      if (imported.pause) upcomingPauseDates.push(date);
      else upcomingDoses.push(next);
      if (imported.pause ? options.includePauses === false : !options.includeUpcoming) return;
    }
    if (old && kind !== 'added') differences[kind].push({ date, old: [old], next: [next] });
    if (kind === 'differs' ? options.overwriteDuplicates : kind !== 'contradicts')
      savedDays.push({ imported, old, next, isAnswer: kind === 'answered' });
  }

  await visitInBatches(importedDoses, reviewDose, onProgress);
  return { savedDays, upcomingDoses, upcomingPauseDates, differences, unchangedCount };
}

async function reviewReadings(
  imported: ImportedReading[],
  existing: Reading[],
  options: ImportOptions,
  context: RecordContext,
) {
  const existingByDate = groupByDate(existing);
  const saved: Reading[][] = [];
  const replaced: Reading[][] = [];
  const duplicates: Difference[] = [];
  let unchangedCount = 0;
  await visitInBatches([...groupByDate(imported)], ([date, dayReadings]) => {
    const old = existingByDate.get(date) ?? [];
    const next = hasSameReadings(old, dayReadings)
      ? old
      : overwriteReadings(old, dayReadings, context);
    if (next === old || hasSameReadings(old, next)) {
      unchangedCount += old.length;
      return;
    }
    if (old.length > 0) duplicates.push({ date, old, next });
    if (old.length > 0 && !options.overwriteDuplicates) return;
    saved.push(next);
    replaced.push(old);
  });
  const removedIds = replaced.flat().map(({ id }) => id);
  return { readings: saved.flat(), removedIds, duplicates, unchangedCount };
}

/** Entries to a change, for both the preview and the save. */
export async function reviewImport(
  entries: Pick<ImportEntries, 'doses' | 'readings' | 'spanningNotes'>,
  existing: ExistingRecords,
  options: ImportOptions,
  context: RecordContext,
  onProgress?: OnProgress,
): Promise<ImportReview> {
  const { savedDays, differences, ...doseReview } = await reviewDoses(
    entries.doses,
    existing,
    options,
    context,
    onProgress,
  );
  const { readings, removedIds, ...readingReview } = await reviewReadings(
    entries.readings,
    existing.readings,
    options,
    context,
  );
  const noteReview = reviewSpanningNotes(
    entries.spanningNotes,
    existing.notes,
    options.overwriteDuplicates,
    context,
  );
  const dayChange = await createDayChange(savedDays, existing, context);
  return {
    change: {
      ...dayChange,
      notes: [...(dayChange.notes ?? []), ...noteReview.notes],
      readings,
      removedReadings: removedIds,
    },
    doses: savedDays.map(({ next }) => next),
    readings,
    spanningNotes: noteReview.notes.map(toDatedNote),
    duplicates: differences.differs
      .concat(readingReview.duplicates, noteReview.duplicates)
      .sort(compareByDate),
    answeredDays: differences.answered,
    contradictions: differences.contradicts,
    upcomingDoses: doseReview.upcomingDoses,
    upcomingPauseDates: doseReview.upcomingPauseDates,
    unchangedCount:
      doseReview.unchangedCount + readingReview.unchangedCount + noteReview.unchangedCount,
    hasPastWithoutStatus: entries.doses.some(
      ({ outcome, date }) => outcome === null && date < context.now.day,
    ),
  };
}
