import { medicineOf, sameTablets } from './amount';
import { addDays, type Day, daysBetween, daysIn, later, weekdayOf, weekOf } from './day';
import type { Medicine, Schedule } from './model';
import type { ScheduleDraft } from './newSchedule';
import { cycleFrom, type Period, WEEK } from './schedule';
import { amountIn } from './shownAmount';

/**
 * A schedule as it is being entered. A seven-day sheet has a cell for each weekday, Monday first,
 * as the clinic's has. Any other has a cell for each day from its start.
 */
export type Sheet = Medicine & Period & { length: number; cells: (number | null)[] };

/** The cell for each day of the first cycle. */
function cellDays({ startDate, length }: Sheet): { day: Day; cell: number }[] {
  return daysIn({ from: startDate, to: addDays(startDate, length - 1) }).map((day, index) => ({
    day,
    cell: length === WEEK ? weekdayOf(day) - 1 : index,
  }));
}

/** The cells in the order that they are shown in. */
export const sheetRows = (sheet: Sheet, firstWeekday: number) =>
  cellDays(
    sheet.length === WEEK
      ? { ...sheet, startDate: weekOf(sheet.startDate, firstWeekday).from }
      : sheet,
  );

export const draftOf = (sheet: Sheet): ScheduleDraft => ({
  ...medicineOf(sheet),
  startDate: sheet.startDate,
  endDate: sheet.endDate,
  cycle: cellDays(sheet).map(({ cell }) => sheet.cells[cell] ?? null),
});

function withCycle(sheet: Sheet, cycle: ScheduleDraft['cycle']): Sheet {
  const cells = new Array<number | null>(sheet.length);
  cellDays(sheet).forEach(({ cell }, index) => (cells[cell] = cycle[index] ?? null));
  return { ...sheet, cells };
}

/** Each amount stays on the date that it was on. */
export const withLength = (sheet: Sheet, length: number): Sheet =>
  withCycle({ ...sheet, length }, draftOf(sheet).cycle);

/** Rotates the cycle, so that each amount stays on its dates. */
export function moveStartDate(sheet: Sheet, startDate: Day): Sheet {
  const { cycle } = draftOf(sheet);
  const offset = daysBetween(sheet.startDate, startDate) % cycle.length;
  return withCycle({ ...sheet, startDate }, [...cycle.slice(offset), ...cycle.slice(0, offset)]);
}

/** Empty, or continuing a plan, as long as that was made for the tablets now in use. */
export function newSheet(current: Medicine, today: Day, plan?: Schedule): Sheet {
  const empty = {
    ...medicineOf(current),
    startDate: today,
    endDate: null,
    length: WEEK,
    cells: [],
  };
  if (!plan || !sameTablets(plan, current)) return withCycle(empty, []);
  const startDate = later(today, plan.startDate);
  const cycle = cycleFrom(plan, startDate);
  const converted = cycle.map((amount) => amountIn({ ...medicineOf(plan), amount }, current));
  // An end that is still ahead is kept, so that a short course does not become open-ended.
  const endDate = plan.endDate && plan.endDate > today ? plan.endDate : null;
  const sheet = { ...empty, startDate, endDate, length: cycle.length };
  return converted.includes(null)
    ? withCycle({ ...sheet, unit: plan.unit }, cycle)
    : withCycle(sheet, converted);
}
