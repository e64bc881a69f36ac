import { visitInBatches } from '../../../batches';
import { compareByDate, type Day } from '../../../diary/time/day';
import { createExcerpt } from '../cells/parseCells';
import type { ImportedDose, ImportedReading, SkippedRow } from '../types';
import type { RowContext } from './dateRows';
import { type DayPart, isDosePart, mergeDay } from './mergeDay';
import type { ParsedRow } from './parseRow';

async function collectEntries(parsedRows: readonly ParsedRow[]) {
  const dosesByDate = new Map<Day, ImportedDose>();
  const repeatedDates = new Set<Day>();
  const readings: ImportedReading[] = [];
  function addDose(dose: ImportedDose) {
    if (dosesByDate.has(dose.date)) repeatedDates.add(dose.date);
    else dosesByDate.set(dose.date, dose);
  }
  await visitInBatches(parsedRows, (parsedRow) => {
    if (parsedRow.readings.length > 0) readings.push(...parsedRow.readings);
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

async function mergeOnce(parsedRows: readonly ParsedRow[], context: RowContext) {
  const { dosesByDate, repeatedDates, readings } = await collectEntries(parsedRows);
  const summedDates: Day[] = [];
  const conflicts = new Map<ParsedRow, SkippedRow>();
  await visitInBatches(await groupParts(parsedRows, repeatedDates), ([date, parts]) => {
    const merged = mergeDay(parts, context);
    if (typeof merged === 'string') {
      for (const { parsedRow } of parts.filter(isDosePart))
        conflicts.set(parsedRow, {
          ...createExcerpt(parsedRow.datedRow.row, date),
          reason: merged,
        });
      return;
    }
    dosesByDate.set(date, merged.dose);
    if (merged.isSum) summedDates.push(date);
  });
  const doses = [...dosesByDate.values()].sort(compareByDate);
  return { doses, readings: readings.sort(compareByDate), summedDates, conflicts };
}

/** Gives one dose per date. Rows whose doses disagree are skipped whole, with their other entries. */
export async function mergeRows(parsedRows: readonly ParsedRow[], context: RowContext) {
  const merged = await mergeOnce(parsedRows, context);
  const { doses, readings, summedDates } =
    merged.conflicts.size === 0
      ? merged
      : await mergeOnce(
          parsedRows.filter((row) => !merged.conflicts.has(row)),
          context,
        );
  const spanningNotes = parsedRows.flatMap((row) =>
    row.spanningNote && !merged.conflicts.has(row) ? row.spanningNote : [],
  );
  return {
    doses,
    readings,
    spanningNotes,
    summedDates,
    conflictingRows: [...merged.conflicts.values()],
  };
}
