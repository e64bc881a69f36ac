import { isSameQuantity } from '../../diary/amounts/amount';
import { getReadingKey } from '../../diary/inr/reading';
import type { Change, DayRecords, Dose, Reading, RecordContext } from '../../diary/model';
import { setDayNote } from '../../diary/notes/dayNote';
import {
  getActualQuantity,
  hasDose,
  hasImplicitOverride,
  hasSameContent,
  isComing,
  toIntake,
  toOverride,
  updateDose,
} from '../../diary/plan/dose';
import { createDayResolver } from '../../diary/plan/resolveDay';
import { isSameSubstance } from '../../diary/tablets/drugs';
import { appendText } from '../../diary/text';
import { compareByDate, type Day, groupByDate } from '../../diary/time/day';
import type { ImportedDose, ImportedReading, ImportEntries } from './types';

export type ImportOptions = {
  /** Applies to past doses that have no status. */
  markPastTaken: boolean;
  includeUpcoming: boolean;
  overwriteDuplicates: boolean;
};

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = {
  markPastTaken: true,
  includeUpcoming: false,
  overwriteDuplicates: false,
};

/** The diary's records within the file's date range. */
export type ExistingRecords = DayRecords & { readings: Reading[] };

/** A date on which the file and the diary differ. `next` is the result of overwriting. */
export type Duplicate =
  | { kind: 'dose'; date: Day; old: Dose; next: Dose }
  | { kind: 'readings'; date: Day; old: Reading[]; next: Reading[] };

export type ImportPlan = {
  change: Change;
  /** The days and readings that `change` saves. */
  doses: Dose[];
  readings: Reading[];
  duplicates: Duplicate[];
  /** Unconfirmed doses from today on, whether or not `includeUpcoming` is set. */
  upcomingDoses: Dose[];
  /** Records that the diary already contains. */
  unchangedCount: number;
  /** Doses to which `markPastTaken` applies. */
  pastWithoutStatusCount: number;
};

const ID_COUNTER_START = 0x100000;

/** Replaces the last six digits of one UUID with a counter, which saves a native call per dose. */
function createIdSequence(uuid: string): () => string {
  const prefix = uuid.slice(0, -6);
  let counter = ID_COUNTER_START;
  return () => prefix + (counter++).toString(16);
}

function createDose(
  imported: ImportedDose,
  markPastTaken: boolean,
  { now, newId }: RecordContext,
): Dose {
  const defaultOutcome = markPastTaken && imported.date < now.day ? 'taken' : 'unconfirmed';
  const outcome = imported.outcome ?? defaultOutcome;
  return {
    id: newId(),
    date: imported.date,
    amount: imported.amount,
    drug: imported.drug,
    unit: imported.unit,
    strength: imported.strength,
    scheduleId: null,
    source: 'override',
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

/** A blank cell erases nothing, and a taken dose stays taken. */
function overwriteDose(old: Dose, incoming: Dose, hasStatus: boolean): Dose {
  const { updatedAt } = incoming;
  const note = incoming.note ?? old.note;
  if (old.outcome === 'taken' && getActualQuantity(incoming)?.amount === 0)
    return { ...old, note, updatedAt };

  const oldQuantity = getActualQuantity(old);
  // The strength stored with a Skip was never entered for an amount.
  const inheritsStrength =
    incoming.strength === null && !!oldQuantity?.amount && isSameSubstance(incoming.drug, old.drug);
  const next = { ...incoming, strength: inheritsStrength ? old.strength : incoming.strength };
  const nextQuantity = getActualQuantity(next);
  const keepsAmounts =
    next.takenAmount === null &&
    oldQuantity &&
    nextQuantity &&
    isSameQuantity(oldQuantity, nextQuantity);
  const keepsOutcome = old.outcome === 'taken' || (old.outcome === 'notTaken' && !hasStatus);
  const outcome = keepsOutcome ? old.outcome : incoming.outcome;
  const timeSource = keepsOutcome && !(outcome === 'taken' && incoming.takenAt) ? old : incoming;
  return {
    ...(keepsAmounts ? old : next),
    id: old.id,
    outcome,
    takenAt: timeSource.takenAt,
    earlierTimes: timeSource.earlierTimes,
    late: timeSource.late,
    note,
    createdAt: old.createdAt,
    updatedAt,
  };
}

function planDoses(
  importedDoses: ImportedDose[],
  existing: DayRecords,
  options: ImportOptions,
  context: RecordContext,
) {
  const { now } = context;
  const resolve = createDayResolver(existing);
  const doses: Dose[] = [];
  const duplicates: Duplicate[] = [];
  const upcomingDoses: Dose[] = [];
  let unchangedCount = 0;
  for (const imported of importedDoses) {
    const old = resolve(imported.date);
    let next = createDose(imported, options.markPastTaken, context);
    const isDuplicate = old && hasDose(old) && hasDose(next);
    if (isDuplicate) {
      next = overwriteDose(old, next, imported.outcome !== null);
    } else if (old) {
      next = updateDose(hasDose(next) ? next : old, { note: appendText(old.note, next.note) }, now);
    }
    if (old && hasSameContent(old, next)) {
      unchangedCount++;
      continue;
    }
    if (isComing(next, now.day) && hasDose(imported)) {
      upcomingDoses.push(next);
      if (!options.includeUpcoming) continue;
    }
    if (isDuplicate) duplicates.push({ kind: 'dose', date: old.date, old, next });
    if (!isDuplicate || options.overwriteDuplicates) doses.push(next);
  }
  return { doses, duplicates, upcomingDoses, unchangedCount };
}

function createDoseChange(doses: Dose[], existing: DayRecords, context: RecordContext): Change {
  const noteChanges = doses
    .filter(({ note }) => note !== null)
    .map(({ date, note }) => setDayNote(existing.notes, date, note, context));
  const needsOverride = (dose: Dose) =>
    dose.source === 'override' &&
    dose.amount !== null &&
    !hasImplicitOverride(dose, context.now.day);
  return {
    removedIntakes: doses
      .filter(({ outcome }) => outcome === 'unconfirmed')
      .map(({ date }) => date),
    intakes: doses.filter(({ outcome }) => outcome !== 'unconfirmed').map(toIntake),
    overrides: doses.filter(needsOverride).map(toOverride),
    removedNotes: noteChanges.flatMap(({ removedNotes }) => removedNotes ?? []),
    notes: noteChanges.flatMap(({ notes }) => notes ?? []),
  };
}

/** Pairs each imported reading of one day with an old one, whose fields fill its blank cells. */
function overwriteReadings(
  old: Reading[],
  imported: ImportedReading[],
  { now, newId }: RecordContext,
) {
  const unpaired = [...old];
  function takeUnpaired(isMatch: (reading: Reading) => boolean) {
    const index = unpaired.findIndex(isMatch);
    return index < 0 ? undefined : unpaired.splice(index, 1)[0];
  }
  const sameValuePairs = imported.map(({ value, sign }) =>
    takeUnpaired((reading) => reading.value === value && reading.sign === sign),
  );
  return imported.map((reading, index): Reading => {
    const pair = sameValuePairs[index] ?? unpaired.shift();
    return {
      ...reading,
      id: pair?.id ?? newId(),
      source: pair?.source ?? null,
      measuredAt: reading.measuredAt ?? pair?.measuredAt ?? null,
      comment: reading.comment ?? pair?.comment ?? null,
      createdAt: pair?.createdAt ?? now.instant,
    };
  });
}

function hasSameReadings(a: ImportedReading[], b: ImportedReading[]): boolean {
  const joinKeys = (readings: ImportedReading[]) => readings.map(getReadingKey).sort().join();
  return joinKeys(a) === joinKeys(b);
}

function planReadings(
  imported: ImportedReading[],
  existing: Reading[],
  options: ImportOptions,
  context: RecordContext,
) {
  const existingByDate = groupByDate(existing);
  const readings: Reading[][] = [];
  const replaced: Reading[][] = [];
  const duplicates: Duplicate[] = [];
  let unchangedCount = 0;
  for (const [date, dayReadings] of groupByDate(imported)) {
    const old = existingByDate.get(date) ?? [];
    const next = overwriteReadings(old, dayReadings, context);
    if (old.length === 0) {
      readings.push(next);
    } else if (hasSameReadings(old, next) || hasSameReadings(old, dayReadings)) {
      unchangedCount += old.length;
    } else {
      duplicates.push({ kind: 'readings', date, old, next });
      if (!options.overwriteDuplicates) continue;
      readings.push(next);
      replaced.push(old);
    }
  }
  const removedIds = replaced.flat().map(({ id }) => id);
  return { readings: readings.flat(), removedIds, duplicates, unchangedCount };
}

/** Used for both the preview and the save. */
export function planImport(
  entries: Pick<ImportEntries, 'doses' | 'readings'>,
  existing: ExistingRecords,
  options: ImportOptions,
  context: RecordContext,
): ImportPlan {
  const dosePlan = planDoses(entries.doses, existing, options, {
    now: context.now,
    newId: createIdSequence(context.newId()),
  });
  const readingPlan = planReadings(entries.readings, existing.readings, options, context);
  const isPastWithoutStatus = ({ outcome, date }: ImportedDose) =>
    outcome === null && date < context.now.day;
  return {
    change: {
      ...createDoseChange(dosePlan.doses, existing, context),
      readings: readingPlan.readings,
      removedReadings: readingPlan.removedIds,
    },
    doses: dosePlan.doses,
    readings: readingPlan.readings,
    duplicates: [...dosePlan.duplicates, ...readingPlan.duplicates].sort(compareByDate),
    upcomingDoses: dosePlan.upcomingDoses,
    unchangedCount: dosePlan.unchangedCount + readingPlan.unchangedCount,
    pastWithoutStatusCount: entries.doses.filter(isPastWithoutStatus).length,
  };
}
