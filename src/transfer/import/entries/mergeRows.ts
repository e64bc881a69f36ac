import { visitInBatches } from '../../../batches';
import { compareByDate, type Day } from '../../../diary/time/day';
import { createExcerpt } from '../cells/parseCells';
import type { ImportedDose, ImportedReading, SkippedRow } from '../types';
import type { RowContext } from './dateRows';
import { type DayPart, isDosePart, mergeDay } from './mergeDay';
import type { ParsedRow } from './parseRow';

async function mergeOnce(parsedRows: readonly ParsedRow[], context: RowContext) {
  const partsByDate = new Map<Day, [DayPart, ...DayPart[]]>();
  const readings: ImportedReading[] = [];
  await visitInBatches(parsedRows, (parsedRow) => {
    if (parsedRow.readings.length > 0) readings.push(...parsedRow.readings);
    for (const dose of parsedRow.doses) {
      const parts = partsByDate.get(dose.date);
      if (parts) parts.push({ parsedRow, dose });
      else partsByDate.set(dose.date, [{ parsedRow, dose }]);
    }
  });

  const doses: ImportedDose[] = [];
  const summedDates: Day[] = [];
  const conflicts = new Map<ParsedRow, SkippedRow>();
  await visitInBatches([...partsByDate.values()], (parts) => {
    const merged =
      parts.length === 1 ? { dose: parts[0].dose, isSum: false } : mergeDay(parts, context);
    if (typeof merged !== 'string') {
      doses.push(merged.dose);
      if (merged.isSum) summedDates.push(merged.dose.date);
      return;
    }
    for (const { parsedRow, dose } of parts.filter(isDosePart)) {
      conflicts.set(parsedRow, {
        ...createExcerpt(parsedRow.datedRow.row, dose.date),
        reason: merged,
      });
    }
  });
  return {
    doses: doses.sort(compareByDate),
    readings: readings.sort(compareByDate),
    summedDates,
    conflicts,
  };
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
  return { doses, readings, summedDates, conflictingRows: [...merged.conflicts.values()] };
}
