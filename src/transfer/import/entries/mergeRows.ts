import { visitInBatches } from '../../../batches';
import { getReadingKey } from '../../../diary/inr/reading';
import { compareByDate, type Day, MIN_DAY } from '../../../diary/time/day';
import type { ImportedReading, SkippedRow } from '../types';
import type { DatedRow, RowContext } from './dateRows';
import { createImportedDose } from './doseTemplate';
import { isDosePart, mergeDay } from './mergeDay';
import { type DayPart, removeRows, type RowEntries } from './rowEntries';

/** A year's sheet may start with the last rows of the one before. Within a sheet, equal readings are two tests. */
function mergeReadings(readings: RowEntries['readings']): ImportedReading[] {
  const sheetsByKey = new Map<string, string>();
  return readings
    .filter(({ reading, datedRow: { row } }) => {
      if (row.sheet === undefined) return true;
      const key = getReadingKey(reading);
      if (!sheetsByKey.has(key)) sheetsByKey.set(key, row.sheet);
      return sheetsByKey.get(key) === row.sheet;
    })
    .map(({ reading }) => reading)
    .sort(compareByDate);
}

/** Returns the doses of `dayParts` sorted by date, and the dates that have several. */
function sortDoses(dayParts: readonly DayPart[]) {
  let previousDate = MIN_DAY;
  let isAscending = true;
  const doses = dayParts.map(({ dose }) => {
    isAscending &&= dose.date > previousDate;
    previousDate = dose.date;
    return dose;
  });
  if (isAscending) return { sortedDoses: doses, repeatedDates: new Set<Day>() };
  doses.sort(compareByDate);
  const repeats = doses.filter(({ date }, index) => date === doses[index + 1]?.date);
  return { sortedDoses: doses, repeatedDates: new Set(repeats.map(({ date }) => date)) };
}

async function groupParts(dayParts: readonly DayPart[], dates: Set<Day>) {
  const partsByDate = new Map<Day, [DayPart, ...DayPart[]]>();
  await visitInBatches(dayParts, (part) => {
    const parts = partsByDate.get(part.dose.date);
    if (parts) parts.push(part);
    else if (dates.has(part.dose.date)) partsByDate.set(part.dose.date, [part]);
  });
  return [...partsByDate];
}

type Conflict = { dates: Day[]; reason: SkippedRow['reason'] };

/** `doses` is sorted by date, and lacks the dates of `conflicts`. */
async function mergeDoses(dayParts: readonly DayPart[], context: RowContext) {
  const { sortedDoses, repeatedDates } = sortDoses(dayParts);
  const summedDates: Day[] = [];
  const conflicts = new Map<DatedRow, Conflict>();
  if (repeatedDates.size === 0) return { doses: sortedDoses, summedDates, conflicts };

  const doses = sortedDoses.filter(({ date }) => !repeatedDates.has(date));
  await visitInBatches(await groupParts(dayParts, repeatedDates), ([date, parts]) => {
    const merged = mergeDay(parts, context);
    if (typeof merged === 'string') {
      for (const { datedRow } of parts.filter(isDosePart)) {
        const dates = [...(conflicts.get(datedRow)?.dates ?? []), date];
        conflicts.set(datedRow, { dates, reason: merged });
      }
      return;
    }
    doses.push(merged.dose);
    if (merged.isSum) summedDates.push(date);
  });
  return { doses: doses.sort(compareByDate), summedDates, conflicts };
}

const isWeekRow = ({ fields }: DatedRow) => fields.weekdayDoses !== null;

/** A row with weekday columns loses only the doses in question, and keeps its note. */
function removeConflicts(entries: RowEntries, conflicts: Map<DatedRow, Conflict>): RowEntries {
  const dayParts = entries.dayParts.flatMap((part) => {
    const { datedRow, dose } = part;
    if (!conflicts.get(datedRow)?.dates.includes(dose.date)) return part;
    if (!dose.note) return [];
    return { datedRow, dose: { ...createImportedDose(dose.date, dose, null), note: dose.note } };
  });
  const removedRows = [...conflicts.keys()].filter((datedRow) => !isWeekRow(datedRow));
  return removeRows({ ...entries, dayParts }, new Set(removedRows));
}

/** Gives one dose per date. Rows whose doses disagree are skipped. */
export async function mergeRows(entries: RowEntries, context: RowContext) {
  const merged = await mergeDoses(entries.dayParts, context);
  const conflictingRows: SkippedRow[] = [];
  const skippedWeekdays: SkippedRow[] = [];
  for (const [datedRow, { dates, reason }] of merged.conflicts) {
    const { line, sheet } = datedRow.row;
    const skipped = { line, sheet, value: dates.sort().join(', '), reason };
    (isWeekRow(datedRow) ? skippedWeekdays : conflictingRows).push(skipped);
  }

  const hasConflicts = merged.conflicts.size > 0;
  const valid = hasConflicts ? removeConflicts(entries, merged.conflicts) : entries;
  const { doses, summedDates } = hasConflicts ? await mergeDoses(valid.dayParts, context) : merged;
  return {
    doses,
    readings: mergeReadings(valid.readings),
    spanningNotes: valid.spanningNotes.map(({ note }) => note),
    summedDates,
    validRowCount: valid.rowCount,
    skippedWeekdays,
    conflictingRows,
  };
}
