import { visitInBatches } from '../../../batches';
import { getReadingKey } from '../../../diary/inr/reading';
import type { NoteContent } from '../../../diary/notes/note';
import { compareByDate, type Day } from '../../../diary/time/day';
import type { ImportedDose, ImportedReading, RowLocation, SkippedRow } from '../types';
import type { RowContext } from './dateRows';
import { createImportedDose } from './doseTemplate';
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

/** Returns the entries of `parsedRows`, with doses and readings sorted by date. */
async function collectEntries(parsedRows: readonly ParsedRow[]) {
  const doses: ImportedDose[] = [];
  const readings: ImportedReading[] = [];
  const spanningNotes: NoteContent[] = [];
  const isCopiedReading = createCopyDetector();
  function addReadings({ datedRow, readings: rowReadings }: ParsedRow) {
    readings.push(...rowReadings.filter((reading) => !isCopiedReading(reading, datedRow.row)));
  }
  await visitInBatches(parsedRows, (parsedRow) => {
    for (const dose of parsedRow.doses) doses.push(dose);
    if (parsedRow.readings.length > 0) addReadings(parsedRow);
    if (parsedRow.spanningNote) spanningNotes.push(parsedRow.spanningNote);
  });
  return {
    doses: doses.sort(compareByDate),
    readings: readings.sort(compareByDate),
    spanningNotes,
  };
}

const findRepeatedDates = (sortedDoses: ImportedDose[]) =>
  new Set(
    sortedDoses
      .filter(({ date }, index) => date === sortedDoses[index + 1]?.date)
      .map(({ date }) => date),
  );

async function groupParts(parsedRows: readonly ParsedRow[], dates: Set<Day>) {
  const partsByDate = new Map<Day, [DayPart, ...DayPart[]]>();
  await visitInBatches(parsedRows, (parsedRow) => {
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
  const entries = await collectEntries(parsedRows);
  const repeatedDates = findRepeatedDates(entries.doses);
  const summedDates: Day[] = [];
  const conflicts = new Map<ParsedRow, Conflict>();
  if (repeatedDates.size === 0) return { ...entries, summedDates, conflicts };

  const doses = entries.doses.filter(({ date }) => !repeatedDates.has(date));
  await visitInBatches(await groupParts(parsedRows, repeatedDates), ([date, parts]) => {
    const merged = mergeDay(parts, context);
    if (typeof merged === 'string') {
      for (const { parsedRow } of parts.filter(isDosePart)) {
        const dates = [...(conflicts.get(parsedRow)?.dates ?? []), date];
        conflicts.set(parsedRow, { dates, reason: merged });
      }
      return;
    }
    doses.push(merged.dose);
    if (merged.isSum) summedDates.push(date);
  });
  return { ...entries, doses: doses.sort(compareByDate), summedDates, conflicts };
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
  const { doses, readings, spanningNotes, summedDates } =
    validRows === parsedRows ? merged : await mergeOnce(validRows, context);
  return { doses, readings, spanningNotes, summedDates, skippedWeekdays, conflictingRows };
}
