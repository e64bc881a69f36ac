import { getMedicine, hasSameTablets } from '../../diary/amounts/amount';
import { amountIn } from '../../diary/amounts/shownAmount';
import type { Medicine, Period, Schedule } from '../../diary/model';
import { rotateCycle, WEEK } from '../../diary/plan/schedule';
import type { ScheduleDraft } from '../../diary/plan/scheduleDraft';
import {
  addDays,
  type Day,
  daysBetween,
  later,
  listDays,
  weekdayOf,
  weekOf,
} from '../../diary/time/day';

/**
 * A schedule as it is being entered. A seven-day sheet has a cell for each weekday, Monday first,
 * as the clinic's has. Any other has a cell for each day from its start.
 */
export type ScheduleFormState = Medicine & Period & { length: number; cells: (number | null)[] };

/** The cell for each day of the first cycle. */
function cellDays({ startDate, length }: ScheduleFormState): { day: Day; cell: number }[] {
  return listDays({ from: startDate, to: addDays(startDate, length - 1) }).map((day, index) => ({
    day,
    cell: length === WEEK ? weekdayOf(day) - 1 : index,
  }));
}

/** The cells in the order that they are shown in. */
export const sheetRows = (sheet: ScheduleFormState, firstWeekday: number) =>
  cellDays(
    sheet.length === WEEK
      ? { ...sheet, startDate: weekOf(sheet.startDate, firstWeekday).from }
      : sheet,
  );

export const draftOf = (sheet: ScheduleFormState): ScheduleDraft => ({
  ...getMedicine(sheet),
  startDate: sheet.startDate,
  endDate: sheet.endDate,
  cycle: cellDays(sheet).map(({ cell }) => sheet.cells[cell] ?? null),
});

function withCycle(sheet: ScheduleFormState, cycle: ScheduleDraft['cycle']): ScheduleFormState {
  const cells = new Array<number | null>(sheet.length);
  cellDays(sheet).forEach(({ cell }, index) => (cells[cell] = cycle[index] ?? null));
  return { ...sheet, cells };
}

/** Each amount stays on the date that it was on. */
export const withLength = (sheet: ScheduleFormState, length: number): ScheduleFormState =>
  withCycle({ ...sheet, length }, draftOf(sheet).cycle);

/** Rotates the cycle, so that each amount stays on its dates. */
export function moveStartDate(sheet: ScheduleFormState, startDate: Day): ScheduleFormState {
  const { cycle } = draftOf(sheet);
  const offset = daysBetween(sheet.startDate, startDate) % cycle.length;
  return withCycle({ ...sheet, startDate }, [...cycle.slice(offset), ...cycle.slice(0, offset)]);
}

/** Empty, or continuing a plan, as long as that was made for the tablets now in use. */
export function newSheet(current: Medicine, today: Day, plan?: Schedule): ScheduleFormState {
  const empty = {
    ...getMedicine(current),
    startDate: today,
    endDate: null,
    length: WEEK,
    cells: [],
  };
  if (!plan || !hasSameTablets(plan, current)) return withCycle(empty, []);
  const startDate = later(today, plan.startDate);
  const cycle = rotateCycle(plan, startDate);
  const converted = cycle.map((amount) => amountIn({ ...getMedicine(plan), amount }, current));
  // An end that is still ahead is kept, so that a short course does not become open-ended.
  const endDate = plan.endDate && plan.endDate > today ? plan.endDate : null;
  const sheet = { ...empty, startDate, endDate, length: cycle.length };
  return converted.includes(null)
    ? withCycle({ ...sheet, unit: plan.unit }, cycle)
    : withCycle(sheet, converted);
}
