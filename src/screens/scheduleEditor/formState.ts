import { getMedicine } from '../../diary/amounts/amount';
import type { Medicine, Period } from '../../diary/model';
import { DAYS_PER_WEEK } from '../../diary/plan/schedule';
import { MAX_FIRST_AMOUNT_COUNT, type ScheduleDraft } from '../../diary/plan/scheduleDraft';
import {
  addDays,
  type Day,
  daysBetween,
  getWeekday,
  getWeekSpan,
  listDays,
} from '../../diary/time/day';
import { reachesDay } from '../../diary/time/period';

/** 'dated' has an amount for each date, and does not repeat. */
export const PATTERN_KINDS = ['daily', 'weekly', 'dated', 'cycle'] as const;
export type PatternKind = (typeof PATTERN_KINDS)[number];

export type CellId = 'daily' | `${'weekly' | 'dated' | 'cycle'} ${number}`;

export type Cell = { id: CellId; day: Day };

export type ScheduleFormState = Medicine &
  Period & {
    kind: PatternKind;
    /** Also holds the cells that are not shown now, so a shorter cycle or period clears nothing. */
    amounts: Partial<Record<CellId, number>>;
    /** The number of dated cells before the repeating pattern. */
    firstDayCount: number;
    cycleLength: number;
    /** If set, dated cells are indexed from this date, so they do not move with `startDate`. */
    anchorDate: Day | null;
    /** True while the cycle is an unedited copy of a plan that has begun. */
    isCycleAnchored: boolean;
    editedPlanId?: string;
  };

export const createEmptyForm = (
  kind: PatternKind,
  medicine: Medicine,
  startDate: Day,
): ScheduleFormState => ({
  ...getMedicine(medicine),
  kind,
  startDate,
  endDate: null,
  amounts: {},
  firstDayCount: 0,
  cycleLength: 2,
  anchorDate: null,
  isCycleAnchored: false,
});

export const getPatternStart = (form: ScheduleFormState): Day =>
  addDays(form.startDate, form.firstDayCount);

const listDaysFrom = (from: Day, dayCount: number) =>
  listDays({ from, to: addDays(from, dayCount - 1) });

export function listDatedCells(form: ScheduleFormState): Cell[] {
  const { kind, startDate, anchorDate, firstDayCount } = form;
  const firstIndex = daysBetween(anchorDate ?? startDate, startDate);
  return listDaysFrom(startDate, kind === 'dated' ? MAX_FIRST_AMOUNT_COUNT : firstDayCount).map(
    (day, index) => ({ id: `dated ${firstIndex + index}`, day }),
  );
}

/** One repetition of the pattern. A week begins on `firstWeekday` if given, else on its first date. */
export function listPatternCells(form: ScheduleFormState, firstWeekday?: number): Cell[] {
  const patternStart = getPatternStart(form);
  if (form.kind === 'dated') return [];
  if (form.kind === 'cycle') {
    const days = listDaysFrom(patternStart, form.cycleLength);
    return days.map((day, index) => ({ id: `cycle ${index}`, day }));
  }
  const week = getWeekSpan(patternStart, firstWeekday ?? getWeekday(patternStart));
  return listDays(week).map((day) => ({ id: `weekly ${getWeekday(day)}`, day }));
}

/** A weekday with no amount of its own has that of the 'daily' cell. */
export const getCellAmount = ({ amounts }: ScheduleFormState, cellId: CellId): number | null =>
  amounts[cellId] ?? (cellId.startsWith('weekly') ? amounts.daily : null) ?? null;

/** True for a weekday of a 'daily' form whose amount differs from that of the other days. */
export const isWeekdayException = (form: ScheduleFormState, cellId: CellId): boolean =>
  form.kind === 'daily' &&
  cellId.startsWith('weekly') &&
  getCellAmount(form, cellId) !== getCellAmount(form, 'daily');

/** The dated cells that the plan consists of. A 'dated' plan ends on its last filled cell. */
export function listPlannedDatedCells(form: ScheduleFormState): Cell[] {
  const cells = listDatedCells(form);
  if (form.kind !== 'dated') return cells;
  const lastFilledIndex = cells.findLastIndex(({ id }) => form.amounts[id] !== undefined);
  return cells.slice(0, Math.max(lastFilledIndex, 0) + 1);
}

export function createDraft(form: ScheduleFormState): ScheduleDraft {
  const getAmount = ({ id }: Cell) => getCellAmount(form, id);
  const patternCells = listPatternCells(form);
  // A course that is shorter than its cycle needs only the amounts of its own days.
  const courseCells = patternCells.filter(({ day }, index) => index === 0 || reachesDay(form, day));
  const isPatternFilled = patternCells.every((cell) => getAmount(cell) !== null);
  const cycle = (isPatternFilled ? patternCells : courseCells).map(getAmount);
  return {
    ...getMedicine(form),
    startDate: form.startDate,
    endDate: form.endDate,
    editedPlanId: form.editedPlanId,
    firstAmounts: listPlannedDatedCells(form).map(getAmount),
    cycle: new Set(cycle).size === 1 ? cycle.slice(0, 1) : cycle,
  };
}

/** An undefined `amount` empties the cell. */
export const setCellAmount = (
  form: ScheduleFormState,
  cellId: CellId,
  amount: number | undefined,
): ScheduleFormState => ({
  ...form,
  amounts: { ...form.amounts, [cellId]: amount },
  isCycleAnchored: form.isCycleAnchored && !cellId.startsWith('cycle'),
});

/**
 * Typed amounts keep their order when the pattern's start moves. A seven-day or anchored cycle
 * is rotated instead, so that each amount keeps its weekday or its dates.
 */
function alignCycle(previous: ScheduleFormState, next: ScheduleFormState): ScheduleFormState {
  const { kind, cycleLength, isCycleAnchored } = previous;
  if (kind !== 'cycle' || !(isCycleAnchored || cycleLength === DAYS_PER_WEEK)) return next;
  const cycle = listPatternCells(previous).map(({ id }) => previous.amounts[id]);
  const amounts = { ...next.amounts };
  for (const { id, day } of listPatternCells(next)) {
    amounts[id] = cycle.at(daysBetween(getPatternStart(previous), day) % cycleLength);
  }
  return { ...next, amounts };
}

export function setStartDate(form: ScheduleFormState, startDate: Day): ScheduleFormState {
  const hasAnchoredFirstDays = form.anchorDate !== null && form.firstDayCount > 0;
  const firstDayCount = hasAnchoredFirstDays
    ? Math.min(Math.max(daysBetween(startDate, getPatternStart(form)), 0), MAX_FIRST_AMOUNT_COUNT)
    : form.firstDayCount;
  return alignCycle(form, { ...form, startDate, firstDayCount });
}

export const setFirstDayCount = (form: ScheduleFormState, firstDayCount: number) =>
  alignCycle(form, { ...form, firstDayCount });

export const setCycleLength = (form: ScheduleFormState, cycleLength: number) => ({
  ...form,
  cycleLength,
  isCycleAnchored: false,
});
