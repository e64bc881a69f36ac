import { addDays, type Day, daysBetween, listDays, toDayIndex } from '../../../diary/time/day';
import { FileError, MAX_ROW_COUNT } from '../../inputFile';
import { createExcerpt } from '../cells/parseCells';
import type { ImportQuestion } from '../types';
import type { DatedRow } from './dateRows';
import type { DayPart } from './rowEntries';

const MIN_DOSE_COUNT = 3;

/** Doses that are never on consecutive days may be a dose per visit, or weekly totals. */
export function findDoseMeaningQuestion(datedRows: readonly DatedRow[]): ImportQuestion | null {
  const dayNumbers = new Set<number>();
  let firstRow;
  for (const datedRow of datedRows) {
    if (!datedRow.fields.dose) continue;
    const number = toDayIndex(datedRow.date.day);
    if (dayNumbers.has(number - 1) || dayNumbers.has(number + 1)) return null;
    dayNumbers.add(number);
    firstRow ??= datedRow;
  }
  if (!firstRow || dayNumbers.size < MIN_DOSE_COUNT) return null;
  return { kind: 'doseMeaning', ...createExcerpt(firstRow.row, firstRow.fields.dose) };
}

export const convertToWeeklyTotal = ({ fields, ...datedRow }: DatedRow): DatedRow => ({
  ...datedRow,
  fields: { ...fields, dose: '', plannedDose: '', weeklyTotal: fields.dose || fields.weeklyTotal },
});

/**
 * The returned function repeats a row's dose on each day before the next of `datedRows`. An undated
 * row between the two may have changed the dose on any day, so the dose is then not repeated.
 */
export function createDoseRepeater(datedRows: readonly DatedRow[]) {
  const rowsByDay = new Map(datedRows.map((datedRow) => [datedRow.date.day, datedRow]));
  const days = [...rowsByDay.keys()].sort();
  const nextDays = new Map<Day, Day | undefined>(days.map((day, index) => [day, days[index + 1]]));
  let repeatCount = 0;

  return function repeatDose(part: DayPart): DayPart[] {
    const { datedRow, dose } = part;
    const nextDay = nextDays.get(dose.date);
    if (dose.amount === null || !nextDay || datedRow.fields.weekdayDoses) return [part];
    if (rowsByDay.get(nextDay)?.undatedRowCount !== datedRow.undatedRowCount) return [part];
    // Many rows on one day would each fill the same gap.
    repeatCount += daysBetween(dose.date, nextDay);
    if (repeatCount > MAX_ROW_COUNT) throw new FileError('tooManyRows');
    const outcome = dose.outcome === 'notTaken' ? null : dose.outcome;
    const repeats = listDays({ from: addDays(dose.date, 1), to: addDays(nextDay, -1) }).map(
      (date) => ({
        datedRow,
        dose: { ...dose, date, outcome, takenAt: null, late: false, note: null },
      }),
    );
    return [part, ...repeats];
  };
}
