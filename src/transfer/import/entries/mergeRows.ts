import { visitInBatches } from '../../../batches';
import { getReadingKey } from '../../../diary/inr/reading';
import { compareByDate, type Day } from '../../../diary/time/day';
import type { ImportedDose, ImportedReading, RowLocation, SkippedRow } from '../types';
import type { RowContext } from './dateRows';
import { createImportedDose } from './doseParser';
import { type DayPart, isDosePart, mergeDay } from './mergeDay';
import type { ParsedRow } from './parseRow';

/** A year's sheet may start with the last rows of the one before. Within a sheet, equal readings are two tests. */
function createCopyDetector() {
  const sheetsByKey = new Map<string, string>();
  return function isCopiedReading(reading: ImportedReading, { sheet }: RowLocation): boolean {
    if (sheet === undefined) return false;
    const key = getReadingKey(reading);
    if (!sheetsByKey.has(key)) sheetsByKey.set(key, sheet);
    return sheetsByKey.get(key) !== sheet;
  };
}

async function collectEntries(parsedRows: readonly ParsedRow[]) {
  const dosesByDate = new Map<Day, ImportedDose>();
  const repeatedDates = new Set<Day>();
  const readings: ImportedReading[] = [];
  function addDose(dose: ImportedDose) {
    if (dosesByDate.has(dose.date)) repeatedDates.add(dose.date);
    else dosesByDate.set(dose.date, dose);
  }
  const isCopiedReading = createCopyDetector();
  await visitInBatches(parsedRows, (parsedRow) => {
    for (const reading of parsedRow.readings)
      if (!isCopiedReading(reading, parsedRow.datedRow.row)) readings.push(reading);
    parsedRow.doses.forEach(addDose);
  });
  return { dosesByDate, repeatedDates, readings };
}

async function groupParts(parsedRows: readonly ParsedRow[], dates: Set<Day>) {
  const partsByDate = new Map<Day, [DayPart, ...DayPart[]]>();
  await visitInBatches(dates.size > 0 ? parsedRows : [], (parsedRow) => {
    for (const dose of parsedRow.doses) {
      const parts = partsByDate.get(dose.date);
      if (parts) parts.push({ parsedRow, dose });
      else if (dates.has(dose.date)) partsByDate.set(dose.date, [{ parsedRow, dose }]);
    }
  });
  return [...partsByDate];
}

type Conflict = { dates: Day[]; reason: SkippedRow['reason'] };

async function mergeOnce(parsedRows: readonly ParsedRow[], context: RowContext) {
  const { dosesByDate, repeatedDates, readings } = await collectEntries(parsedRows);
  const summedDates: Day[] = [];
  const conflicts = new Map<ParsedRow, Conflict>();
  await visitInBatches(await groupParts(parsedRows, repeatedDates), ([date, parts]) => {
    const merged = mergeDay(parts, context);
    if (typeof merged === 'string') {
      for (const { parsedRow } of parts.filter(isDosePart)) {
        const dates = [...(conflicts.get(parsedRow)?.dates ?? []), date];
        conflicts.set(parsedRow, { dates, reason: merged });
      }
      return;
    }
    dosesByDate.set(date, merged.dose);
    if (merged.isSum) summedDates.push(date);
  });
  const doses = [...dosesByDate.values()].sort(compareByDate);
  return { doses, readings: readings.sort(compareByDate), summedDates, conflicts };
}

const isWeekRow = ({ datedRow }: ParsedRow) => datedRow.fields.weekdayDoses !== null;

/** A note on one of `dates` stays. */
function removeDoses(row: ParsedRow, dates: Day[]): ParsedRow {
  const doses = row.doses.flatMap((dose) => {
    if (!dates.includes(dose.date)) return dose;
    return dose.note ? { ...createImportedDose(dose.date, dose, null), note: dose.note } : [];
  });
  return { ...row, doses };
}

/**
 * Gives one dose per date. Rows whose doses disagree are skipped whole, except that a row with
 * weekday columns loses only the days in question.
 */
export async function mergeRows(parsedRows: readonly ParsedRow[], context: RowContext) {
  const merged = await mergeOnce(parsedRows, context);
  const conflictingRows: SkippedRow[] = [];
  const skippedWeekdays: SkippedRow[] = [];

  function resolveConflict(parsedRow: ParsedRow): ParsedRow[] {
    const conflict = merged.conflicts.get(parsedRow);
    if (!conflict) return [parsedRow];
    const { line, sheet } = parsedRow.datedRow.row;
    const skipped = {
      line,
      sheet,
      value: conflict.dates.sort().join(', '),
      reason: conflict.reason,
    };
    (isWeekRow(parsedRow) ? skippedWeekdays : conflictingRows).push(skipped);
    return isWeekRow(parsedRow) ? [removeDoses(parsedRow, conflict.dates)] : [];
  }

  const validRows = merged.conflicts.size === 0 ? parsedRows : parsedRows.flatMap(resolveConflict);
  const { doses, readings, summedDates } =
    validRows === parsedRows ? merged : await mergeOnce(validRows, context);
  const spanningNotes = validRows.flatMap(({ spanningNote }) => spanningNote ?? []);
  return { doses, readings, spanningNotes, summedDates, skippedWeekdays, conflictingRows };
}
